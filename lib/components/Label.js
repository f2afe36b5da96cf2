import {Text} from 'react-native';

import {MONOSPACE_FONT, useColors} from './theme';

const styles = {
  title: {fontSize: 17, fontWeight: '500'},
  body: {fontSize: 14},
  strong: {fontSize: 14, fontWeight: '500'},
  caption: {fontSize: 13},
  heading: {fontSize: 13, textTransform: 'uppercase'},
  numeric: {fontSize: 14, fontFamily: MONOSPACE_FONT},
};

const SECONDARY_VARIANTS = ['caption', 'heading'];

/** `color` is the name of a theme color. */
export default function Label({variant = 'body', color, style, ...props}) {
  const colors = useColors();
  const colorName =
    color ?? (SECONDARY_VARIANTS.includes(variant) ? 'secondaryText' : 'text');
  return (
    <Text
      maxFontSizeMultiplier={1.6}
      style={[styles[variant], {color: colors[colorName]}, style]}
      {...props}
    />
  );
}
