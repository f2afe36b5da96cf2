import Row from '../Row';
import Touchable from '../Touchable';
import {useColors} from '../theme';

const styles = {
  row: {gap: 12},
  chip: {width: 56, height: 56, borderWidth: 1},
};

/** `chips` are `{key, label, hex, color, isSelected}`. */
export default function ColorChips({chips, onSelect, children}) {
  const colors = useColors();
  return (
    <Row wraps style={styles.row}>
      {chips.map(({key, label, hex, color, isSelected}) => (
        <Touchable
          key={key}
          aria-label={label}
          aria-selected={isSelected}
          onPress={() => onSelect(color)}
          style={[
            styles.chip,
            {backgroundColor: hex, borderColor: colors.divider},
            isSelected && {borderWidth: 4, borderColor: colors.text},
          ]}
        />
      ))}
      {children}
    </Row>
  );
}
