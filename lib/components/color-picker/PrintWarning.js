import {View} from 'react-native';
import {Icon} from 'react-native-paper';

import {findPrintableColor, getInkCoverage} from '../../color';
import Label from '../Label';
import Row from '../Row';
import Touchable from '../Touchable';
import {CORNER_RADIUS, TOUCH_TARGET_SIZE, useColors} from '../theme';

const styles = {
  // The row keeps its height, so that the sliders below do not move during a drag.
  row: {minHeight: TOUCH_TARGET_SIZE},
  message: {flex: 1},
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 10,
  },
  chip: {width: 24, height: 24, borderRadius: CORNER_RADIUS},
};

function describeProblem(problem, color, isSpot) {
  if (!problem) return isSpot ? 'Prints with its own ink' : 'Can be printed';
  return problem.cause === 'gamut'
    ? 'Out of gamut for print'
    : `Too much ink: ${getInkCoverage(color.components)}%`;
}

/** Says whether the press can print a process color, and offers the nearest one that it can. */
export default function PrintWarning({
  color,
  isSpot,
  colorTransforms,
  getHex,
  onSelect,
}) {
  const colors = useColors();
  const problem = isSpot ? null : findPrintableColor(color, colorTransforms);
  const colorName = problem ? 'error' : 'secondaryText';
  return (
    <Row style={styles.row}>
      <Icon
        source={problem ? 'alert-outline' : 'printer-check'}
        size={20}
        color={colors[colorName]}
      />
      <Label color={colorName} aria-live="polite" style={styles.message}>
        {describeProblem(problem, color, isSpot)}
      </Label>
      {problem && (
        <Touchable
          aria-label="Use nearest printable color"
          onPress={() => onSelect(problem.color)}
          style={[styles.button, {backgroundColor: colors.workspace}]}>
          <View
            style={[styles.chip, {backgroundColor: getHex(problem.color)}]}
          />
          <Label>Use nearest</Label>
        </Touchable>
      )}
    </Row>
  );
}
