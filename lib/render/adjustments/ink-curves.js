import {createChannelCurves, createCurveParameters} from './curves';
import {INK_LABELS} from './parameters';

const GROUPS = {cmyk: 'All inks', ...INK_LABELS};

/** Curves over the inks that the press profile gives for a color. */
export const inkCurves = {
  label: 'Ink curves',
  icon: 'chart-bell-curve-cumulative',
  groups: GROUPS,
  parameters: createCurveParameters(GROUPS),
  gridSize: 17,
  source: 'float3 adjustColor(float3 color) { return lookUp3(color).rgb; }',
  createTable(values, {colorTransforms: {rgb, cmyk}}) {
    const channelCurves = createChannelCurves(values, GROUPS);
    return (color) =>
      cmyk.rgb(rgb.cmyk(color).map((ink, index) => channelCurves[index](ink)));
  },
};
