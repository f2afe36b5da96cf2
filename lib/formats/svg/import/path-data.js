import parseSvgPath from 'svgpath';

import {SubpathBuilder} from '../../../geometry';

// Without a JIT, regular expressions split path data over twice as fast as svgpath's scanner.
const COMMAND_PATTERN = /[mlhvcsqtaz][^mlhvcsqtaz]*/gi;
const NUMBER_PATTERN = /[-+]?(?:\d+\.?\d*|\.\d+)(?:e[-+]?\d+)?/gi;
const VALID_PREFIX_PATTERN = /^\s*m[mlhvcsqtaze\d\s,.+-]*/i;
// The flags of an arc need no separator.
const ARC_PATTERN = new RegExp(
  'N N N ([01]) ([01]) N N'
    .replace(/ /g, '[\\s,]*')
    .replace(/N/g, `(${NUMBER_PATTERN.source})(?!\\d)`),
  'gi',
);
// The axis of each value of a command. A dash is not a coordinate.
const VALUE_AXES = {
  M: 'xy',
  L: 'xy',
  H: 'x',
  V: 'y',
  C: 'xyxyxy',
  S: 'xyxy',
  Q: 'xyxy',
  T: 'xy',
  A: '-----xy',
};
const BUILDER_METHODS = {
  M: 'moveTo',
  L: 'lineTo',
  C: 'curveTo',
  Q: 'quadraticTo',
};

/** Returns the first control point of a smooth curve, which mirrors the last one of a preceding `curveCommand`. */
function reflectControl({x, y, command, values}, curveCommand) {
  return command === curveCommand
    ? [2 * x - values[values.length - 4], 2 * y - values[values.length - 3]]
    : [x, y];
}

function addArc(builder, {x, y}, values) {
  parseSvgPath(`M${x} ${y}A${values.join(' ')}`)
    .unarc()
    .iterate(([command, ...coordinates]) => {
      if (command === 'C') builder.curveTo(...coordinates);
      if (command === 'L') builder.lineTo(...coordinates);
    });
}

/** Draws one command with absolute `values`, and moves `cursor` to its end. */
function addSegment(builder, cursor, command, values) {
  if (command === 'H') addSegment(builder, cursor, 'L', [values[0], cursor.y]);
  else if (command === 'V')
    addSegment(builder, cursor, 'L', [cursor.x, values[0]]);
  else if (command === 'S')
    addSegment(
      builder,
      cursor,
      'C',
      reflectControl(cursor, 'C').concat(values),
    );
  else if (command === 'T')
    addSegment(
      builder,
      cursor,
      'Q',
      reflectControl(cursor, 'Q').concat(values),
    );
  else {
    if (command === 'A') addArc(builder, cursor, values);
    else builder[BUILDER_METHODS[command]](...values);
    const {length} = values;
    cursor.command = command;
    cursor.x = values[length - 2];
    cursor.y = values[length - 1];
    cursor.values = values;
  }
}

function splitValues(command, text) {
  return command === 'A'
    ? [...text.matchAll(ARC_PATTERN)].flatMap((match) => match.slice(1))
    : (text.match(NUMBER_PATTERN) ?? []);
}

/** Draws a command letter and its values. Returns whether the values were complete. */
function addCommand(builder, cursor, text) {
  const command = text[0].toUpperCase();
  if (command === 'Z') {
    const {x, y} = builder.close().subpath.nodes[0];
    Object.assign(cursor, {x, y, command});
    return true;
  }
  const axes = VALUE_AXES[command];
  const isRelative = command !== text[0];
  const numbers = splitValues(command, text).map(Number);
  for (
    let start = 0;
    start + axes.length <= numbers.length;
    start += axes.length
  ) {
    const values = numbers.slice(start, start + axes.length);
    for (let index = 0; isRelative && index < axes.length; index += 1) {
      if (axes[index] === 'x') values[index] += cursor.x;
      else if (axes[index] === 'y') values[index] += cursor.y;
    }
    addSegment(
      builder,
      cursor,
      command === 'M' && start > 0 ? 'L' : command,
      values,
    );
  }
  return numbers.length > 0 && numbers.length % axes.length === 0;
}

/** Returns subpaths. SVG draws invalid path data up to the segment that holds the error. */
export function parsePathData(text) {
  const builder = new SubpathBuilder();
  const cursor = {x: 0, y: 0, command: 'M', values: []};
  text
    .match(VALID_PREFIX_PATTERN)?.[0]
    .match(COMMAND_PATTERN)
    .every((commandText) => addCommand(builder, cursor, commandText));
  return builder.getSubpaths();
}
