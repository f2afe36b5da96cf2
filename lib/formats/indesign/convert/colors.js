import {
  LAB_PROFILE,
  SRGB_PROFILE,
  createColor,
  createColorTransform,
  resolveColor,
} from '../../../color';
import {createSolidPaint} from '../../../document';
import {
  clampNumber,
  getBoundsCenter,
  getMatrixScale,
  interpolateNumber,
  toRadians,
  toRect,
  transformPoint,
  translatePoint,
} from '../../../geometry';
import {createId} from '../../../runtime';
import {MESSAGES} from '../messages';

export const BLACK = createColor('cmyk', [0, 0, 0, 1]);
export const PAPER = createColor('cmyk', [0, 0, 0, 0]);

const COMPONENT_COUNTS = {cmyk: 4, rgb: 3, lab: 3};
const PROCESS_INK_NAMES = [
  'Process Cyan',
  'Process Magenta',
  'Process Yellow',
  'Process Black',
];
const MIDPOINT_TOLERANCE = 0.01;

/** A conversion resource: the document's Color for each solid swatch of the file, by its id. */
function createColorTable() {
  return new Map();
}

function convertColorValue({space, components}) {
  if (components.length !== COMPONENT_COUNTS[space]) return null;
  const isLab = space === 'lab';
  const values = isLab
    ? createColorTransform(LAB_PROFILE, SRGB_PROFILE)(components)
    : components;
  return createColor(
    isLab ? 'rgb' : space,
    values.map((value) => clampNumber(value, 0, 1)),
  );
}

function mixInks(swatches, inks) {
  const spotColors = [...swatches.values()].filter(
    ({isSpot, space}) => isSpot && space === 'cmyk',
  );
  const getComponent = ({name, coverage}, channel) =>
    coverage *
    (spotColors.find((color) => color.name === name)?.components[channel] ??
      Number(name === PROCESS_INK_NAMES[channel]));
  return createColor(
    'cmyk',
    PROCESS_INK_NAMES.map(
      (name, channel) =>
        1 -
        inks.reduce(
          (product, ink) => product * (1 - getComponent(ink, channel)),
          1,
        ),
    ),
  );
}

function applyTint(color, percent) {
  const tint = clampNumber(percent / 100, 0, 1);
  if (color.swatchId) return {...color, tint};
  return tint === 1
    ? color
    : resolveColor(
        {swatchId: 'base', tint, alpha: 1},
        new Map([['base', {color}]]),
      );
}

/** Adds the named colors and tints to the document's swatches. */
export function addSwatches(conversion) {
  const {document, publication} = conversion;
  const colors = conversion.getResource(createColorTable);
  function addSwatch(name, color, isSpot = false) {
    const id = createId();
    document.swatches.set(id, {id, name, color, isSpot});
    return {swatchId: id, tint: 1, alpha: 1};
  }
  publication.swatches.forEach((swatch, id) => {
    const {kind, name, isListed, isSpot, space} = swatch;
    if (kind === 'mixedInk') {
      colors.set(
        id,
        addSwatch(name, mixInks(publication.swatches, swatch.inks)),
      );
      conversion.addReportEntry(MESSAGES.mixedInk(name));
    }
    const color = kind === 'color' && convertColorValue(swatch);
    if (!color) return;
    colors.set(id, name && isListed ? addSwatch(name, color, isSpot) : color);
    if (space === 'lab' && name)
      conversion.addReportEntry(MESSAGES.labColor(name));
  });
  publication.swatches.forEach(({kind, baseId, percent}, id) => {
    if (kind !== 'tint' || !colors.has(baseId)) return;
    const {name, isSpot} = publication.swatches.get(baseId);
    colors.set(id, applyTint(colors.get(baseId), percent));
    // A further swatch for the tint of a spot color would be a further ink.
    if (!isSpot)
      addSwatch(
        `${name} ${percent}%`,
        resolveColor(colors.get(id), document.swatches),
      );
  });
}

/** Returns the Color of a swatch, or null. A negative `tintPercent` is the swatch's own. A gradient gives its first color. */
export function convertSwatchColor(conversion, swatchId, tintPercent = -1) {
  const swatch = conversion.publication.swatches.get(swatchId);
  if (swatchId && !swatch) conversion.addReportEntry(MESSAGES.unknownColor);
  const color = conversion
    .getResource(createColorTable)
    .get(swatch?.stops?.[0]?.colorId ?? swatchId);
  if (!color) return null;
  return tintPercent < 0 ? color : applyTint(color, tintPercent);
}

function mixColors(swatches, colors) {
  const [first, second] = colors.map((color) => resolveColor(color, swatches));
  if (first.space !== second.space) return null;
  return createColor(
    first.space,
    first.components.map(
      (value, index) => (value + second.components[index]) / 2,
    ),
    (first.alpha + second.alpha) / 2,
  );
}

/** A midpoint that is off center becomes a further stop. */
function expandMidpoints({swatches}, stops) {
  return stops.flatMap(({offset, midpoint, color}, index) => {
    const previous = stops[index - 1];
    const middleColor =
      previous &&
      Math.abs(midpoint - 0.5) > MIDPOINT_TOLERANCE &&
      mixColors(swatches, [previous.color, color]);
    return middleColor
      ? [
          {
            offset: interpolateNumber(previous.offset, offset, midpoint),
            color: middleColor,
          },
          {offset, color},
        ]
      : [{offset, color}];
  });
}

/** Returns a gradient Paint for an Outline. Without a `length`, the gradient spans the outline. */
export function createGradientPaint(
  {document},
  {bounds, toLayer},
  {isRadial, stops, start, length, angleDeg = 0},
) {
  const direction = {
    x: Math.cos(toRadians(angleDeg)),
    y: -Math.sin(toRadians(angleDeg)),
  };
  const {width, height} = toRect(bounds);
  const center = getBoundsCenter(bounds);
  const hasExtent = start && length > 0;
  const paint = {stops: expandMidpoints(document, stops), spread: 'pad'};
  if (isRadial) {
    return {
      ...paint,
      type: 'radial',
      center: transformPoint(toLayer, hasExtent ? start : center),
      radius:
        (hasExtent ? length : Math.hypot(width, height) / 2) *
        getMatrixScale(toLayer),
    };
  }
  const span = hasExtent
    ? length
    : Math.abs(width * direction.x) + Math.abs(height * direction.y);
  const origin = hasExtent
    ? start
    : translatePoint(center, direction, -span / 2);
  return {
    ...paint,
    type: 'linear',
    start: transformPoint(toLayer, origin),
    end: transformPoint(toLayer, translatePoint(origin, direction, span)),
  };
}

/** Returns the Paint of an item, or null. `target` is 'Fill' or 'Stroke'. */
export function convertPaint(conversion, attributes, target, outline) {
  const swatchId = attributes[`${target}Color`];
  const swatch = conversion.publication.swatches.get(swatchId);
  const alpha = (attributes[`${target}BlendingSetting.Opacity`] ?? 100) / 100;
  if (!(swatch?.stops?.length > 1)) {
    const color = convertSwatchColor(
      conversion,
      swatchId,
      attributes[`${target}Tint`],
    );
    return color && createSolidPaint({...color, alpha});
  }
  return createGradientPaint(conversion, outline, {
    isRadial: swatch.isRadial,
    stops: swatch.stops.map((stop) => ({
      ...stop,
      color: {
        ...(convertSwatchColor(conversion, stop.colorId) ?? PAPER),
        alpha,
      },
    })),
    start: attributes[`Gradient${target}Start`],
    length: attributes[`Gradient${target}Length`],
    angleDeg: attributes[`Gradient${target}Angle`],
  });
}
