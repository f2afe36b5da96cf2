import {View} from 'react-native';

import {createRange} from '../../runtime';
import Slider from '../Slider';
import SliderField from '../SliderField';
import GradientTrack from './GradientTrack';

const STOP_COUNT = 7;
const HUE_COLORS = [
  '#ff0000',
  '#ffff00',
  '#00ff00',
  '#00ffff',
  '#0000ff',
  '#ff00ff',
  '#ff0000',
];

/** One gradient slider per channel of `model`. `getHex(color)` gives the color on screen. */
export default function ChannelSliders({
  model,
  values,
  showsValues,
  getHex,
  onChange,
}) {
  const replaceValue = (index, value) =>
    values.map((current, currentIndex) =>
      currentIndex === index ? value : current,
    );
  const thumbColor = getHex(model.createColor(values));
  return (
    <View>
      {model.channels.map(({label, max}, index) => {
        const trackColors =
          label === 'Hue'
            ? HUE_COLORS
            : createRange(0, STOP_COUNT).map((stop) =>
                getHex(
                  model.createColor(
                    replaceValue(index, (max * stop) / (STOP_COUNT - 1)),
                  ),
                ),
              );
        const changeValue = (value) => onChange(replaceValue(index, value));
        const props = {
          label,
          min: 0,
          max,
          value: values[index],
          thumbColor,
          track: <GradientTrack colors={trackColors} />,
          onCommit: changeValue,
        };
        return showsValues ? (
          <SliderField key={label} {...props} onPreview={changeValue} />
        ) : (
          <Slider key={label} {...props} onChange={changeValue} />
        );
      })}
    </View>
  );
}
