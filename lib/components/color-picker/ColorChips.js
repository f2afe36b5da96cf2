import Row from '../Row';
import Touchable from '../Touchable';
import {useColors} from '../theme';

const styles = {
  row: {gap: 12},
  chip: {width: 56, height: 56, borderWidth: 1},
};

/** `chips` are `{key, label, hex, color}`. */
export default function ColorChips({chips, onSelect, children}) {
  const colors = useColors();
  return (
    <Row wraps style={styles.row}>
      {chips.map(({key, label, hex, color}) => (
        <Touchable
          key={key}
          aria-label={label}
          onPress={() => onSelect(color)}
          style={[
            styles.chip,
            {backgroundColor: hex, borderColor: colors.divider},
          ]}
        />
      ))}
      {children}
    </Row>
  );
}
