import {LINEAR_CURVE_POINTS, createToneCurve} from '../../geometry';
import {
  CHANNEL_GROUPS,
  createGroupedParameters,
  createParameter,
} from './parameters';

export function createCurveParameters(groups) {
  return createGroupedParameters(groups, () => [
    createParameter('points', 'Curve', {
      type: 'curve',
      defaultValue: LINEAR_CURVE_POINTS,
    }),
  ]);
}

/** Returns the function of each channel. The first of `groups` is the composite curve, which applies last. */
export function createChannelCurves(values, groups) {
  const [mapComposite, ...channelCurves] = Object.keys(groups).map((group) =>
    createToneCurve(values[group].points),
  );
  return channelCurves.map(
    (mapChannel) => (value) => mapComposite(mapChannel(value)),
  );
}

export const curves = {
  label: 'Curves',
  icon: 'chart-bell-curve-cumulative',
  groups: CHANNEL_GROUPS,
  parameters: createCurveParameters(CHANNEL_GROUPS),
  source: 'float3 adjustColor(float3 color) { return lookUpChannels(color); }',
  createTable(values) {
    const channelCurves = createChannelCurves(values, CHANNEL_GROUPS);
    return (value) => channelCurves.map((mapChannel) => mapChannel(value));
  },
};
