import {passesConditions} from '../read-structure';
import {getHref} from '../svg-source';
import {parseNumberList, resolveLength, splitDimensions} from '../values';
import {getTextContent} from '../../../common/xml';

/**
 * A text, tspan or textPath element, with what it takes from those around it.
 * @typedef {{scope: ImportScope, baselineShift: number, decoration: string, pathElement: XmlElement | null}} TextSpan
 *
 * One character. It has an `x` or `y` only where the file positions it absolutely.
 * @typedef {{text: string, span: TextSpan, x?: number, y?: number, dx?: number, dy?: number, rotate?: number}} TextCharacter
 */

const SPAN_NAMES = ['tspan', 'textPath', 'a', 'tref'];
const POSITION_DIMENSIONS = {
  x: 'width',
  dx: 'width',
  y: 'height',
  dy: 'height',
};
const BASELINE_SHIFTS = new Map([
  ['super', '0.35em'],
  ['sub', '-0.2em'],
]);

function createSpan(element, scope, parent) {
  const {style} = scope;
  const shiftText =
    BASELINE_SHIFTS.get(style['baseline-shift']) ?? style['baseline-shift'];
  const shift =
    resolveLength(
      shiftText,
      {style, viewport: {height: style['font-size']}},
      'height',
    ) ?? 0;
  const outerDecoration =
    parent?.decoration ??
    scope.ancestors
      .map((ancestor) => scope.source.getTreeStyle(ancestor)['text-decoration'])
      .join(' ');
  return {
    scope,
    baselineShift: parent ? parent.baselineShift + shift : 0,
    decoration: `${outerDecoration} ${style['text-decoration'] ?? ''} ${style['text-decoration-line'] ?? ''}`,
    pathElement:
      element.name === 'textPath' ? element : (parent?.pathElement ?? null),
  };
}

function preservesSpaces({scope: {style}}) {
  return (
    style['xml:space'] === 'preserve' ||
    /^pre(-wrap)?$/.test(style['white-space'])
  );
}

function appendText(characters, text, span) {
  for (const character of text.replace(/[\t\n\r]/g, ' ')) {
    const isCollapsed =
      character === ' ' &&
      (characters.at(-1)?.text ?? ' ') === ' ' &&
      !preservesSpaces(span);
    if (!isCollapsed) characters.push({text: character, span});
  }
}

/** Appends to `characters`, and adds `{element, span, start, end}` to `ranges`, inner elements first. */
function collectCharacters(element, span, {characters, ranges}) {
  const {source, style: parentStyle} = span.scope;
  const start = characters.length;
  const referenced =
    element.name === 'tref' && source.findByAddress(getHref(element));
  (referenced ? [getTextContent(referenced)] : element.content).forEach(
    (node) => {
      if (typeof node === 'string') {
        appendText(characters, node, span);
      } else if (SPAN_NAMES.includes(node.name) && passesConditions(node)) {
        const style = source.computeStyle(node, parentStyle);
        if (style.display !== 'none')
          collectCharacters(
            node,
            createSpan(node, {...span.scope, style}, span),
            {characters, ranges},
          );
      }
    },
  );
  ranges.push({element, span, start, end: characters.length});
}

function assignPositions(characters, {attributes}, {scope}) {
  Object.entries(POSITION_DIMENSIONS).forEach(([name, dimension]) =>
    splitDimensions(attributes[name])
      .slice(0, characters.length)
      .forEach((text, index) => {
        const character = characters[index];
        character[name] ??= resolveLength(text, scope, dimension);
      }),
  );
  const angles = parseNumberList(attributes.rotate);
  characters.forEach((character, index) => {
    character.rotate ??= angles[Math.min(index, angles.length - 1)];
  });
}

/** Returns the TextCharacters of a text element, and `stretches` of `{characters, length, scalesGlyphs}` for each textLength. */
export function readTextCharacters(textElement, scope) {
  const characters = [];
  const ranges = [];
  collectCharacters(textElement, createSpan(textElement, scope, null), {
    characters,
    ranges,
  });
  if (
    characters.at(-1)?.text === ' ' &&
    !preservesSpaces(characters.at(-1).span)
  )
    characters.pop();
  const stretches = [];
  ranges.forEach(({element, span, start, end}) => {
    const ownCharacters = characters.slice(start, end);
    assignPositions(ownCharacters, element, span);
    const length = resolveLength(
      element.attributes.textLength,
      span.scope,
      'width',
    );
    if (length > 0)
      stretches.push({
        characters: ownCharacters,
        length,
        scalesGlyphs: element.attributes.lengthAdjust === 'spacingAndGlyphs',
      });
  });
  return {characters, stretches};
}
