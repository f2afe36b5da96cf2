import {createElement, formatColor, formatNumber, formatRect} from './markup';

const SUPPORTED_TYPES = ['blur', 'dropShadow', 'innerShadow'];

function getEnabledEffects({effects}) {
  return effects.filter(({isEnabled}) => isEnabled);
}

export function supportsEffects(layer) {
  return getEnabledEffects(layer).every(
    ({type, blendMode, spread}) =>
      SUPPORTED_TYPES.includes(type) &&
      blendMode === 'normal' &&
      !spread &&
      layer.fillOpacity === 1,
  );
}

export function defineFilter(exporter, bounds, primitives) {
  return exporter.addDefinition(
    'filter',
    {
      filterUnits: 'userSpaceOnUse',
      ...formatRect(bounds),
      'color-interpolation-filters': 'sRGB',
    },
    primitives,
  );
}

function createShadowPrimitives(effect, {context, source, result}) {
  const shape = `${result}-shape`;
  return [
    createElement('feGaussianBlur', {
      in: source,
      stdDeviation: formatNumber(effect.blur),
    }),
    createElement('feOffset', {
      dx: formatNumber(effect.offsetX),
      dy: formatNumber(effect.offsetY),
      result: shape,
    }),
    effect.type === 'innerShadow' &&
      createElement('feComposite', {
        in: source,
        in2: shape,
        operator: 'out',
        result: shape,
      }),
    createElement(
      'feFlood',
      formatColor(context, effect.color, {
        colorName: 'flood-color',
        opacityName: 'flood-opacity',
        opacity: effect.opacity,
      }),
    ),
    createElement('feComposite', {in2: shape, operator: 'in', result}),
  ].filter(Boolean);
}

/** Returns the value of the `filter` attribute for the effects of a layer, or null if it has none. */
export function writeEffects(layer, exporter) {
  const effects = getEnabledEffects(layer);
  if (effects.length === 0) return null;
  const {context} = exporter;
  const [blurs, dropShadows, innerShadows] = SUPPORTED_TYPES.map((type) =>
    effects.filter((effect) => effect.type === type),
  );
  const source = blurs.length > 0 ? 'blurred' : 'SourceGraphic';
  const getResultName = (effect) => `shadow${effects.indexOf(effect)}`;
  return defineFilter(exporter, context.scene.getBounds(layer.id), [
    ...blurs.map(({sigmaX, sigmaY}) =>
      createElement('feGaussianBlur', {
        stdDeviation: `${formatNumber(sigmaX)} ${formatNumber(sigmaY)}`,
        result: source,
      }),
    ),
    ...[...dropShadows, ...innerShadows].flatMap((effect) =>
      createShadowPrimitives(effect, {
        context,
        source,
        result: getResultName(effect),
      }),
    ),
    createElement(
      'feMerge',
      {},
      [
        ...dropShadows.map(getResultName),
        source,
        ...innerShadows.map(getResultName),
      ].map((name) => createElement('feMergeNode', {in: name})),
    ),
  ]);
}
