import {createEffect} from '../../../document';
import {clampNumber, toRadians} from '../../../geometry';
import {SIGMA_PER_EFFECT_SIZE, readBlendMode} from '../records';
import {MESSAGES} from './messages';
import {describeRasterContent, readLineStops} from './paints';

/**
 * One effect of a layer as ag-psd gives it, with `key`, the name of its field in `record.effects`.
 * @typedef {{key: string, enabled: boolean}} LayerStyle
 */

// In their stacking order, bottom to top.
const STYLE_KEYS = [
  'dropShadow',
  'outerGlow',
  'patternOverlay',
  'gradientOverlay',
  'solidFill',
  'satin',
  'innerGlow',
  'innerShadow',
  'stroke',
  'bevel',
];
const INTERIOR_KEYS = ['gradientOverlay', 'solidFill', 'innerShadow'];
const DEFAULT_LIGHT_ANGLE = 120;
const MAX_SIZE = 250;
const MAX_DISTANCE = 30000;

export function readStyleSize(length) {
  return clampNumber(length?.value ?? 0, 0, MAX_SIZE);
}

/** Returns the direction toward the light of an effect, as a unit vector with y down. */
export function getLightDirection(
  {psd},
  {useGlobalLight, angle = DEFAULT_LIGHT_ANGLE},
) {
  const radians = toRadians(
    useGlobalLight ? (psd.imageResources.globalAngle ?? angle) : angle,
  );
  return {x: Math.cos(radians), y: -Math.sin(radians)};
}

/** The choke is the percentage of the size that is solid. */
export function readSoftness({size, choke}) {
  const spread = readStyleSize(size) * Math.min(1, readStyleSize(choke) / 100);
  return {spread, blur: SIGMA_PER_EFFECT_SIZE * (readStyleSize(size) - spread)};
}

/** The range of a glow is the part of its falloff that is stretched to full strength. */
export function readGlowIntensity({range = 0.5}) {
  return 1 / clampNumber(range, 0.1, 1);
}

/** Returns the gradient of an overlay in the form that a fill layer has. */
export function getOverlayContent(style) {
  return {...style, ...style.gradient, style: style.type};
}

function readShadow(conversion, style) {
  const {x, y} = getLightDirection(conversion, style);
  const distance = clampNumber(style.distance?.value ?? 0, 0, MAX_DISTANCE);
  return {
    color: conversion.readColor(style.color),
    offsetX: -x * distance,
    offsetY: -y * distance,
    ...readSoftness(style),
  };
}

// By key. Each returns the type and fields of an effect.
const EFFECT_READERS = {
  dropShadow: (conversion, style) => ({
    type: 'dropShadow',
    ...readShadow(conversion, style),
    showsThroughLayer: style.layerConceals === false,
  }),
  innerShadow: (conversion, style) => ({
    type: 'innerShadow',
    ...readShadow(conversion, style),
  }),
  outerGlow: ({readColor}, style) => ({
    type: 'outerGlow',
    color: readColor(style.color),
    intensity: readGlowIntensity(style),
    ...readSoftness(style),
  }),
  solidFill: ({readColor}, {color}) => ({
    type: 'colorOverlay',
    color: readColor(color),
  }),
  gradientOverlay: (conversion, style) => ({
    type: 'gradientOverlay',
    stops: readLineStops(conversion, getOverlayContent(style)),
    shape: style.type === 'radial' ? 'radial' : 'linear',
    angleDeg: -(style.angle ?? 0),
    scale: style.scale ?? 1,
    centerOffset: style.offset ?? {x: 0, y: 0},
  }),
  stroke: ({readColor}, {color, size, position}) => ({
    type: 'outline',
    color: readColor(color),
    width: readStyleSize(size),
    position,
  }),
};

/** Returns whether one of Deckle's effects can show a LayerStyle. */
export function hasLiveEffect(style) {
  switch (style.key) {
    case 'outerGlow':
      return !style.gradient;
    case 'stroke':
      return style.fillType === 'color';
    case 'gradientOverlay':
      return (
        style.align !== false &&
        !describeRasterContent(getOverlayContent(style))
      );
    default:
      return style.key in EFFECT_READERS;
  }
}

/** Returns the LayerStyles of a layer, bottom to top. A file also stores the unused defaults of its dialog. */
export function listLayerStyles({effects = {}}) {
  return STYLE_KEYS.flatMap((key) =>
    [effects[key] ?? []]
      .flat()
      .filter(({enabled, present}) => enabled || present !== false)
      .map((style) => ({
        ...style,
        key,
        enabled: Boolean(style.enabled) && !effects.disabled,
      }))
      .reverse(),
  );
}

function hasUnsupportedDetails({key, contour, noise, useTexture, useShape}) {
  const isContourLinear = contour?.curve.every(({x, y}) => x === y) ?? true;
  return (
    noise > 0 ||
    useTexture ||
    useShape ||
    (!isContourLinear && key in EFFECT_READERS)
  );
}

/** Photoshop blends an interior effect with what the layer and its backdrop give together. */
function blendsWithBackdrop(
  {blendMode, blendInteriorElements, fillOpacity = 1},
  style,
) {
  return (
    INTERIOR_KEYS.includes(style.key) &&
    ((readBlendMode(blendMode) !== 'normal' && !blendInteriorElements) ||
      (fillOpacity < 1 && readBlendMode(style.blendMode) !== 'normal'))
  );
}

/** Returns the live effects of a layer. Any effect isolates a group, so a group keeps only those that are on. */
export function readEffects(conversion, record) {
  const styles = listLayerStyles(record);
  const enabledStyles = styles.filter(({enabled}) => enabled);
  if (enabledStyles.some(hasUnsupportedDetails))
    conversion.addReportEntry(MESSAGES.effectDetails);
  if (enabledStyles.some((style) => blendsWithBackdrop(record, style)))
    conversion.addReportEntry(MESSAGES.effectBlending);
  if (
    enabledStyles.some(({key}) => key === 'stroke') &&
    record.vectorFill?.opacityStops?.some(({opacity}) => opacity < 1)
  )
    conversion.addReportEntry(MESSAGES.translucentOutline);
  return (record.children ? enabledStyles : styles)
    .filter(hasLiveEffect)
    .map((style) => {
      const {type, ...fields} = EFFECT_READERS[style.key](conversion, style);
      return createEffect(type, {
        ...fields,
        isEnabled: style.enabled,
        blendMode: readBlendMode(style.blendMode),
        opacity: clampNumber(style.opacity ?? 1, 0, 1),
      });
    });
}
