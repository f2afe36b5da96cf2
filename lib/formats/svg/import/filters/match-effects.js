import {createColor, encodeSrgb} from '../../../../color';
import {createEffect} from '../../../../document';
import {clampNumber} from '../../../../geometry';
import {areArraysEqual} from '../../../../runtime';
import {findChild, findChildren} from '../../../common/xml';
import {getStyleColor, parseFirstNumber, parseNumberList} from '../values';
import {evaluateFilter, parseScaledPair} from './read-filters';

/**
 * Editors write a shadow as many different chains of primitives. To recognize them all, a filter
 * is evaluated over terms in place of pixels. A result is a stack of terms from bottom to top, or
 * null if terms cannot describe it. A silhouette is the alpha of the source in one color, and an
 * inset is the part of the source outside a silhouette.
 * @typedef {{kind: 'source' | 'silhouette' | 'inset' | 'flood', x: number, y: number, sigmaX: number, sigmaY: number, color?: Color}} Term
 */

const SOURCE = {kind: 'source', x: 0, y: 0, sigmaX: 0, sigmaY: 0};
const SILHOUETTE = {
  ...SOURCE,
  kind: 'silhouette',
  color: createColor('rgb', [0, 0, 0]),
};
const MAX_TERM_COUNT = 16;

function tintTerm(term, color) {
  return {
    ...term,
    kind: term.kind === 'inset' ? 'inset' : 'silhouette',
    color: {
      ...color,
      alpha: clampNumber(color.alpha * (term.color?.alpha ?? 1), 0, 1),
    },
  };
}

function isSingleShape(terms) {
  return terms.length === 1 && terms[0].kind !== 'flood';
}

/** Returns whether a term covers exactly the shape of the source. */
function isInPlace({x, y, sigmaX, sigmaY}) {
  return x === 0 && y === 0 && sigmaX === 0 && sigmaY === 0;
}

/** Returns `minuend` outside `subtrahend`. */
function subtractTerm(minuend, subtrahend) {
  if (!isInPlace(minuend)) {
    // The source covers the part of a shadow that this removes.
    return minuend.kind === 'silhouette' && isInPlace(subtrahend)
      ? [minuend]
      : null;
  }
  return [{...subtrahend, kind: 'inset', color: minuend.color}];
}

function hasInset(terms) {
  return terms.some(({kind}) => kind === 'inset');
}

const TERM_EVALUATORS = {
  feFlood({style}) {
    const color = getStyleColor(style, 'flood');
    return color.alpha === 0 ? [] : [{...SOURCE, kind: 'flood', color}];
  },
  feOffset({attributes: {dx = 0, dy = 0}}, {input, matrix}) {
    const offset = parseScaledPair(`${dx} ${dy}`, matrix);
    if (hasInset(input)) return null;
    return input.map((term) => ({
      ...term,
      x: term.x + offset.x,
      y: term.y + offset.y,
    }));
  },
  feGaussianBlur({attributes}, {input, matrix}) {
    const {x, y} = parseScaledPair(attributes.stdDeviation, matrix);
    if (x < 0 || y < 0 || hasInset(input)) return null;
    return input.map((term) => ({
      ...term,
      sigmaX: Math.hypot(term.sigmaX, x),
      sigmaY: Math.hypot(term.sigmaY, y),
    }));
  },
  feDropShadow(
    {attributes: {dx = 2, dy = 2, stdDeviation = '2'}, style},
    {input, matrix},
  ) {
    if (!isSingleShape(input) || hasInset(input)) return null;
    const tinted = [tintTerm(input[0], getStyleColor(style, 'flood'))];
    const moved = TERM_EVALUATORS.feOffset(
      {attributes: {dx, dy}},
      {input: tinted, matrix},
    );
    return TERM_EVALUATORS.feGaussianBlur(
      {attributes: {stdDeviation}},
      {input: moved, matrix},
    )?.concat(input);
  },
  feColorMatrix({attributes, style}, {input}) {
    const values = parseNumberList(attributes.values);
    const setsConstantColor =
      values.length === 20 &&
      values.every(
        (value, index) => value === 0 || [4, 9, 14, 18].includes(index),
      );
    if (
      !setsConstantColor ||
      !isSingleShape(input) ||
      (values[18] > 1 && input[0].sigmaX > 0)
    )
      return null;
    const components = [values[4], values[9], values[14]].map((value) =>
      clampNumber(value, 0, 1),
    );
    const isSrgb = style['color-interpolation-filters'] === 'sRGB';
    return [
      tintTerm(
        input[0],
        createColor(
          'rgb',
          isSrgb ? components : components.map(encodeSrgb),
          values[18],
        ),
      ),
    ];
  },
  feComponentTransfer(primitive, {input}) {
    const {type, slope, intercept} =
      findChild(primitive, 'feFuncA')?.attributes ?? {};
    const alpha = parseFirstNumber(slope, 1);
    const onlyFades =
      primitive.children.length === 1 &&
      type === 'linear' &&
      alpha <= 1 &&
      parseFirstNumber(intercept) === 0;
    return onlyFades && input.length === 1 && input[0].kind === 'silhouette'
      ? [tintTerm(input[0], {...input[0].color, alpha})]
      : null;
  },
  feComposite(
    {attributes: {operator = 'over', in2, k1, k2, k3, k4}},
    {input, getInput},
  ) {
    const backdrop = getInput(in2);
    if (operator === 'over') return [...backdrop, ...input];
    if (input.length !== 1 || !isSingleShape(backdrop)) return null;
    if (operator === 'in' && input[0].kind === 'flood')
      return [tintTerm(backdrop[0], input[0].color)];
    if (!isSingleShape(input) || hasInset([...input, ...backdrop])) return null;
    if (operator === 'out') return subtractTerm(input[0], backdrop[0]);
    const isDifference =
      operator === 'arithmetic' &&
      areArraysEqual(
        [k1, k2, k3, k4].map((text) => parseFirstNumber(text)),
        [0, -1, 1, 0],
      );
    return isDifference ? subtractTerm(backdrop[0], input[0]) : null;
  },
  feBlend: ({attributes: {mode = 'normal', in2}}, {input, getInput}) =>
    mode === 'normal' ? [...getInput(in2), ...input] : null,
  feMerge: (primitive, {getInput}) =>
    findChildren(primitive, 'feMergeNode').flatMap(({attributes}) =>
      getInput(attributes.in),
    ),
};

function createShadowEffect(type, {x, y, sigmaX, sigmaY, color}) {
  return (
    color &&
    sigmaX === sigmaY &&
    createEffect(type, {
      offsetX: x,
      offsetY: y,
      blur: sigmaX,
      color: {...color, alpha: 1},
      opacity: color.alpha,
    })
  );
}

/** Returns the layer effects that equal a filter which only blurs or adds shadows, or else null. */
export function* matchEffects(filter) {
  const terms = yield* evaluateFilter(filter, {
    getSource: (name) => [name === 'SourceGraphic' ? SOURCE : SILHOUETTE],
    evaluatePrimitive(primitive, getInput) {
      const {name, attributes} = primitive;
      if (['x', 'y', 'width', 'height'].some((key) => key in attributes))
        return null;
      const result = TERM_EVALUATORS[name]?.(primitive, {
        input: getInput(attributes.in),
        getInput,
        matrix: filter.units.matrix,
      });
      return result?.length <= MAX_TERM_COUNT ? result : null;
    },
  });
  const source = terms?.find(({kind}) => kind === 'source');
  if (!source || source.x !== 0 || source.y !== 0) return null;
  if (!isInPlace(source))
    return terms.length === 1
      ? [createEffect('blur', {sigmaX: source.sigmaX, sigmaY: source.sigmaY})]
      : null;
  const sourceIndex = terms.indexOf(source);
  const effects = [
    ...terms
      .slice(0, sourceIndex)
      .map(
        (term) =>
          term.kind === 'silhouette' && createShadowEffect('dropShadow', term),
      ),
    ...terms
      .slice(sourceIndex + 1)
      .map(
        (term) =>
          term.kind === 'inset' && createShadowEffect('innerShadow', term),
      ),
  ];
  return effects.every(Boolean) ? effects : null;
}
