import parseSvgPath from 'svgpath';

import {SubpathBuilder} from '../../../geometry';

/** SVG draws invalid path data up to the command that holds the error. */
function parseValidPrefix(text) {
  const path = parseSvgPath(text);
  const errorIndex = path.err?.match(/pos (\d+)/)?.[1];
  if (!errorIndex) return path;
  const prefix = text.slice(0, Number(errorIndex));
  const prefixPath = parseSvgPath(prefix);
  return prefixPath.err
    ? parseSvgPath(prefix.replace(/[a-df-z][^a-df-z]*$/i, ''))
    : prefixPath;
}

export function parsePathData(text) {
  const builder = new SubpathBuilder();
  const path = parseValidPrefix(text).abs();
  if (/[st]/i.test(text)) path.unshort();
  if (/a/i.test(text)) path.unarc();
  path.iterate((values, index, x, y) => {
    const command = values[0];
    if (command === 'C')
      builder.curveTo(
        values[1],
        values[2],
        values[3],
        values[4],
        values[5],
        values[6],
      );
    else if (command === 'L') builder.lineTo(values[1], values[2]);
    else if (command === 'M') builder.moveTo(values[1], values[2]);
    else if (command === 'H') builder.lineTo(values[1], y);
    else if (command === 'V') builder.lineTo(x, values[1]);
    else if (command === 'Q')
      builder.quadraticTo(values[1], values[2], values[3], values[4]);
    else builder.close();
  });
  return builder.getSubpaths();
}
