import {useId} from 'react';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';

/** A slider track through evenly spaced CSS `colors`. */
export default function GradientTrack({colors, height = 6}) {
  const gradientId = useId();
  const stops = colors.map((color, index) => ({
    color,
    offset: index / (colors.length - 1),
  }));
  return (
    <Svg width="100%" height={height}>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="0">
          {stops.map(({color, offset}) => (
            <Stop key={offset} offset={offset} stopColor={color} />
          ))}
        </LinearGradient>
      </Defs>
      <Rect width="100%" height={height} rx={3} fill={`url(#${gradientId})`} />
    </Svg>
  );
}
