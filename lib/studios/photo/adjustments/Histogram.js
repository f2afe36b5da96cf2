import {View} from 'react-native';
import Svg, {Path} from 'react-native-svg';

import {CHANNEL_COLORS, useColors} from '../../../components';

const HEIGHT = 44;

const styles = {
  histogram: {flexGrow: 1, height: HEIGHT},
};

/** `histogram` is a result of useHistogram. */
export default function Histogram({histogram}) {
  const colors = useColors();
  const channelColors = {...CHANNEL_COLORS, rgb: colors.secondaryText};
  return (
    <View
      role="img"
      aria-label="Histogram"
      style={[styles.histogram, {backgroundColor: colors.workspace}]}>
      {histogram && (
        <Svg
          width="100%"
          height={HEIGHT}
          viewBox={`0 0 ${histogram.rgb.length - 1} 100`}
          preserveAspectRatio="none">
          {Object.entries(histogram).map(([name, heights]) => (
            <Path
              key={name}
              d={`M0,100${heights.map((height, index) => `L${index},${100 - 100 * height}`).join('')}V100`}
              fill={channelColors[name]}
              opacity={name === 'rgb' ? 0.55 : 0.3}
            />
          ))}
        </Svg>
      )}
    </View>
  );
}
