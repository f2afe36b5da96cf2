import {formatLength, parseLength} from '../geometry';
import NumberField from './NumberField';

/** A NumberField whose value is in document pixels. It shows `unit`, and accepts any unit. */
export default function LengthField({unit, dpi, ...props}) {
  return (
    <NumberField
      formatValue={(pixels) => formatLength(pixels, {unit, dpi})}
      parseValue={(text) => parseLength(text, {unit, dpi})}
      {...props}
    />
  );
}
