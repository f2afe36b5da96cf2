import {Icon} from 'react-native-paper';

import Label from './Label';
import Touchable from './Touchable';
import {useColors} from './theme';
import {usePopupMenu} from './use-popup-menu';

const styles = {
  select: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 4,
    paddingLeft: 12,
    paddingRight: 6,
  },
  label: {flexShrink: 1},
};

/** A compact choice among `{value, label}` options, for toolbars and panels. */
export default function Select({label, value, options, onChange, style}) {
  const colors = useColors();
  const {openMenu, menu} = usePopupMenu(() =>
    options.map((option) => ({
      ...option,
      key: String(option.value),
      isSelected: option.value === value,
      onPress: () => onChange(option.value),
    })),
  );
  const valueLabel =
    options.find((option) => option.value === value)?.label ?? label;
  return (
    <>
      <Touchable
        aria-label={label}
        aria-valuetext={valueLabel}
        onPress={openMenu}
        style={[styles.select, {backgroundColor: colors.workspace}, style]}>
        <Label style={styles.label} numberOfLines={1}>
          {valueLabel}
        </Label>
        <Icon source="menu-down" size={22} color={colors.text} />
      </Touchable>
      {menu}
    </>
  );
}
