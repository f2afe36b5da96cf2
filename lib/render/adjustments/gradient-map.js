import {parseColor} from '../../color';
import {interpolateNumber} from '../../geometry';
import {createParameter} from './parameters';

const DEFAULT_STOPS = [
  {offset: 0, color: parseColor('#10233f')},
  {offset: 1, color: parseColor('#ffe9c7')},
];

export const gradientMap = {
  label: 'Gradient map',
  icon: 'gradient-horizontal',
  parameters: [
    createParameter('stops', 'Gradient', {
      type: 'gradient',
      defaultValue: DEFAULT_STOPS,
    }),
  ],
  source:
    'float3 adjustColor(float3 color) { return lookUpValue(getLuminosity(color)); }',
  createTable(values, context) {
    const stops = values.stops
      .map(({offset, color}) => ({
        offset,
        components: context.getDisplayColor(color).components,
      }))
      .sort((first, second) => first.offset - second.offset);
    return (value) => {
      const index = stops.findIndex(({offset}) => offset > value);
      if (index <= 0)
        return stops[index === 0 ? 0 : stops.length - 1].components;
      const [start, end] = stops.slice(index - 1);
      const ratio = (value - start.offset) / (end.offset - start.offset);
      return start.components.map((component, channel) =>
        interpolateNumber(component, end.components[channel], ratio),
      );
    };
  },
};
