import {LINEAR_CURVE_POINTS, createToneCurve} from '../../geometry';
import {
  CHANNEL_GROUPS,
  createGroupedParameters,
  createParameter,
} from './parameters';

export const curves = {
  label: 'Curves',
  icon: 'chart-bell-curve-cumulative',
  groups: CHANNEL_GROUPS,
  parameters: createGroupedParameters(CHANNEL_GROUPS, () => [
    createParameter('points', 'Curve', {
      type: 'curve',
      defaultValue: LINEAR_CURVE_POINTS,
    }),
  ]),
  source: 'float3 adjustColor(float3 color) { return lookUpChannels(color); }',
  createTable({rgb, red, green, blue}) {
    const [mapComposite, ...channelCurves] = [rgb, red, green, blue].map(
      ({points}) => createToneCurve(points),
    );
    return (value) =>
      channelCurves.map((mapChannel) => mapComposite(mapChannel(value)));
  },
};
