import {createAdjustmentLayer, createPixelLayer} from '../../../document';
import {ADJUSTMENTS, COLOR_RANGES, getDefaultValues} from '../../../render';
import {runTask} from '../../../runtime';
import {createLayerNode} from '../../common/layer-nodes';
import {readLookupTable} from './color-lookup';
import {readGradientStops} from './gradient-stops';
import {MESSAGES} from './messages';
import {
  convertLevel,
  readBrightnessContrast,
  readCurves,
  readLevels,
} from './read-tones';

/** Returns `readValue(adjustment[key])` under each key of `groups` that `adjustment` has. */
function readGroups(adjustment, groups, readValue = (value) => value) {
  return Object.fromEntries(
    Object.keys(groups)
      .filter((key) => adjustment[key] !== undefined)
      .map((key) => [key, readValue(adjustment[key])]),
  );
}

function readHueShift({hue, saturation, lightness}) {
  return {hue: hue > 180 ? hue - 360 : hue, saturation, lightness};
}

// By the type in ag-psd. Each returns `{kind, values}`, where missing values take their defaults.
const ADJUSTMENT_READERS = {
  'brightness/contrast': readBrightnessContrast,
  levels: readLevels,
  curves: readCurves,
  exposure: ({exposure, offset, gamma}) => ({
    kind: 'exposure',
    values: {stops: exposure, offset, gamma},
  }),
  vibrance: ({vibrance = 0, saturation = 0}) => ({
    kind: 'vibrance',
    values: {vibrance, saturation},
  }),
  'hue/saturation': (adjustment) => ({
    kind: 'hueSaturation',
    values: {
      colorize: Boolean(adjustment.colorize),
      master: readHueShift(
        adjustment.colorize ? adjustment.colorization : adjustment.master,
      ),
      ...readGroups(adjustment, COLOR_RANGES, (range) => ({
        ...readHueShift(range),
        rangeDeg: [range.a, range.b, range.c, range.d],
      })),
    },
  }),
  'color balance': ({shadows, midtones, highlights, preserveLuminosity}) => ({
    kind: 'colorBalance',
    values: {
      shadows,
      midtones,
      highlights,
      preservesLuminosity: preserveLuminosity,
    },
  }),
  'black & white': (adjustment, {readColor}) => ({
    kind: 'blackAndWhite',
    values: {
      ...readGroups(adjustment, COLOR_RANGES),
      isTinted: Boolean(adjustment.useTint),
      tintColor: readColor(adjustment.tintColor),
    },
  }),
  'photo filter': ({color, density, preserveLuminosity}, {readColor}) => ({
    kind: 'photoFilter',
    values: {
      color: readColor(color),
      density: Math.round(100 * density),
      preservesLuminosity: preserveLuminosity,
    },
  }),
  'channel mixer': ({monochrome, gray, red, green, blue}) => ({
    kind: 'channelMixer',
    values: monochrome
      ? {red: gray, green: gray, blue: gray}
      : {red, green, blue},
  }),
  'selective color': (adjustment) => ({
    kind: 'selectiveColor',
    values: {
      ...readGroups(
        adjustment,
        ADJUSTMENTS.selectiveColor.groups,
        ({c, m, y, k}) => ({
          cyan: c,
          magenta: m,
          yellow: y,
          black: k,
        }),
      ),
      isRelative: adjustment.mode === 'relative',
    },
  }),
  'gradient map': (adjustment, conversion) => ({
    kind: 'gradientMap',
    values: {
      stops: readGradientStops(conversion, {
        ...adjustment,
        type: adjustment.gradientType,
        interpolationMethod: adjustment.method,
        opacityStops: [],
      }),
    },
  }),
  'color lookup': async (adjustment, {signal}) => {
    const table = await runTask(readLookupTable(adjustment), signal);
    return table && {kind: 'colorLookup', values: {table}};
  },
  invert: () => ({kind: 'invert', values: {}}),
  posterize: ({levels}) => ({kind: 'posterize', values: {levelCount: levels}}),
  threshold: ({level}, conversion) => ({
    kind: 'threshold',
    values: {level: Math.round(255 * convertLevel(conversion, level))},
  }),
};

/** Resolves to the LayerNode of an adjustment layer. */
export async function readAdjustment(conversion, {adjustment}) {
  const result = await ADJUSTMENT_READERS[adjustment.type]?.(
    adjustment,
    conversion,
  );
  if (!result) {
    conversion.addReportEntry(MESSAGES.unknownAdjustment);
    return createLayerNode(createPixelLayer());
  }
  const {kind, values} = result;
  return createLayerNode(
    createAdjustmentLayer({
      kind,
      values: {...getDefaultValues(ADJUSTMENTS[kind].parameters), ...values},
    }),
  );
}
