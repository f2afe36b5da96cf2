import {createColor} from '../../../color';
import {
  createEffect,
  createMaskSettings,
  createPathLayer,
  createSolidPaint,
} from '../../../document';
import {
  clampNumber,
  createPolygonSubpath,
  expandBounds,
  getBoundsCorners,
  toRadians,
  transformBounds,
} from '../../../geometry';
import {BLEND_MODES} from '../attributes';
import {BLACK, PAPER, convertSwatchColor, createGradientPaint} from './colors';

// The size of an InDesign effect is the width of its blur, which is about two sigmas.
const SIGMAS_PER_SIZE = 0.5;
// A gradient feather also fades the stroke and effects around an item. In points.
const GRADIENT_MASK_MARGIN = 100;
const DEFAULT_OPACITY_STOPS = [
  {offset: 0, midpoint: 0.5, opacity: 1},
  {offset: 1, midpoint: 0.5, opacity: 0},
];
const UNSUPPORTED_EFFECTS = {
  'BevelAndEmbossSetting.Applied': 'bevel and emboss',
  'SatinSetting.Applied': 'satin',
  'DirectionalFeatherSetting.Applied': 'directional feather',
};

function convertBlendMode(name = 'Normal') {
  return BLEND_MODES.includes(name)
    ? name[0].toLowerCase() + name.slice(1)
    : 'normal';
}

function convertOpacity(percent = 100) {
  return clampNumber(percent / 100, 0, 1);
}

/** `defaults` has the values that InDesign omits. */
function convertEffect(conversion, attributes, {type, setting, defaults}) {
  const {scale} = conversion;
  const getValue = (name) =>
    attributes[`${setting}.${name}`] ?? defaults[name] ?? 0;
  const size = Math.abs(getValue('Size')) * scale;
  const spread = (size * getValue('Spread')) / 100;
  // The angle is that of the light, so the shadow falls the other way.
  const angle = toRadians(getValue('Angle'));
  return createEffect(type, {
    color:
      convertSwatchColor(conversion, attributes[`${setting}.EffectColor`]) ??
      defaults.color,
    blendMode: convertBlendMode(getValue('BlendMode')),
    opacity: convertOpacity(getValue('Opacity')),
    offsetX:
      (getValue('XOffset') - getValue('Distance') * Math.cos(angle)) * scale,
    offsetY:
      (getValue('YOffset') + getValue('Distance') * Math.sin(angle)) * scale,
    blur: (size - spread) * SIGMAS_PER_SIZE,
    spread,
  });
}

const SHADOW_DEFAULTS = {color: BLACK, BlendMode: 'Multiply', Opacity: 75};
const GLOW_DEFAULTS = {color: PAPER, BlendMode: 'Screen', Opacity: 75, Size: 7};
const EFFECTS = [
  ...['', 'Fill', 'Content'].map((target) => ({
    type: 'dropShadow',
    setting: `${target}DropShadowSetting`,
    defaults: {...SHADOW_DEFAULTS, XOffset: 7, YOffset: 7, Size: 5},
  })),
  {
    type: 'innerShadow',
    setting: 'InnerShadowSetting',
    defaults: {...SHADOW_DEFAULTS, Angle: 120, Distance: 7, Size: 7},
  },
  {type: 'outerGlow', setting: 'OuterGlowSetting', defaults: GLOW_DEFAULTS},
  {type: 'innerShadow', setting: 'InnerGlowSetting', defaults: GLOW_DEFAULTS},
];

/** Returns the `opacity`, `blendMode` and `effects` of the layer for an item. */
export function convertTransparency(conversion, attributes) {
  return {
    opacity: convertOpacity(attributes['BlendingSetting.Opacity']),
    blendMode: convertBlendMode(attributes['BlendingSetting.BlendMode']),
    effects: EFFECTS.filter(
      ({setting}) =>
        attributes[`${setting}.Applied`] ||
        attributes[`${setting}.Mode`] === 'Drop',
    ).map((effect) => convertEffect(conversion, attributes, effect)),
  };
}

export function listUnsupportedEffects(attributes) {
  return Object.keys(UNSUPPORTED_EFFECTS)
    .filter((name) => attributes[name])
    .map((name) => UNSUPPORTED_EFFECTS[name]);
}

export function createPathMask(
  subpaths,
  {name = 'Clipping path', fill = createSolidPaint(BLACK), feather = 0} = {},
) {
  return createPathLayer({
    name,
    subpaths,
    fill,
    maskSettings: createMaskSettings({mode: 'alpha', feather}),
  });
}

/** Returns the mask layers that stand for the feather effects of an item. The Outline of a group has no `subpaths`. */
export function createFeatherMasks(conversion, attributes, outline) {
  const masks = [];
  if (attributes['FeatherSetting.Mode'] === 'Standard' && outline.subpaths) {
    const feather =
      (attributes['FeatherSetting.Width'] ?? 9) *
      conversion.scale *
      SIGMAS_PER_SIZE;
    masks.push(createPathMask(outline.subpaths, {name: 'Feather', feather}));
  }
  const setting = ['GradientFeatherSetting', 'FillGradientFeatherSetting'].find(
    (name) => attributes[`${name}.Applied`],
  );
  if (setting) {
    const getValue = (name) => attributes[`${setting}.${name}`];
    const stops =
      getValue('Stops')?.length > 1 ? getValue('Stops') : DEFAULT_OPACITY_STOPS;
    const fill = createGradientPaint(conversion, outline, {
      isRadial: getValue('Type') === 'Radial',
      stops: stops.map((stop) => ({
        ...stop,
        color: createColor('gray', [0], stop.opacity),
      })),
      start: getValue('GradientStart'),
      length: getValue('Length'),
      angleDeg: getValue('Angle'),
    });
    const bounds = transformBounds(
      outline.toLayer,
      expandBounds(outline.bounds, GRADIENT_MASK_MARGIN),
    );
    masks.push(
      createPathMask([createPolygonSubpath(getBoundsCorners(bounds))], {
        name: 'Gradient feather',
        fill,
      }),
    );
  }
  return masks;
}

/** A layer has one mask, so each further one masks the previous mask. */
export function addMasks(conversion, layer, masks) {
  let owner = layer;
  while (owner.maskId) owner = conversion.document.layers.get(owner.maskId);
  masks.reduce(
    (parent, mask) =>
      conversion.addLayer({pageId: layer.pageId, parentId: parent.id}, mask),
    owner,
  );
}
