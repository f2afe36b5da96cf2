import {
  RGB_SPACES,
  convertColor,
  getPressColor,
  resolveColor,
  writeDisplayProfile,
} from '../../../color';
import {formatName, formatNumbers, formatReference} from './syntax';

const PROCESS_INKS = ['Cyan', 'Magenta', 'Yellow', 'Black'];
// These names have a meaning of their own in a Separation color space.
const RESERVED_INK_NAMES = [...PROCESS_INKS, 'All', 'None'];
const NO_INK = [0, 0, 0, 0];
const DEVICE_CMYK = {name: '/DeviceCMYK', value: '/DeviceCMYK'};

/**
 * `space.name` selects the color space in content, and `space.value` in a dictionary.
 * @typedef {{space: {name: string, value: string}, components: number[], alpha: number}} PdfColor
 */

export function isBlackInk({space, components}) {
  return space === DEVICE_CMYK && components.join() === '0,0,0,1';
}

export function formatColor({space, components}, {isStroke = false} = {}) {
  const numbers = formatNumbers(components);
  if (space === DEVICE_CMYK) return `${numbers} ${isStroke ? 'K' : 'k'}\n`;
  return isStroke
    ? `${space.name} CS ${numbers} SCN\n`
    : `${space.name} cs ${numbers} scn\n`;
}

function createUnitRanges(count) {
  return new Array(count).fill([0, 1]).flat();
}

/** Converts document colors to those of the file: sRGB on screen, and inks or tagged sRGB in print. */
export class PdfColors {
  constructor({writer, context, isPrint}) {
    Object.assign(this, {writer, context, isPrint});
    this.profileSpaces = new Map();
    /** A name stands for one ink in the whole file. */
    this.spotInks = new Map();
  }

  addSpace(definition) {
    const objectId = this.writer.addSharedObject(definition);
    return {name: `/C${objectId}`, value: formatReference(objectId)};
  }

  /** Returns the space of the profile `getBytes()`, which is embedded once for each `key`. */
  getProfileSpace(key, channelCount, getBytes) {
    if (!this.profileSpaces.has(key)) {
      const streamId = this.writer.addStream({N: channelCount}, getBytes());
      this.profileSpaces.set(
        key,
        this.addSpace(['/ICCBased', formatReference(streamId)]),
      );
    }
    return this.profileSpaces.get(key);
  }

  getSrgbSpace() {
    return this.getProfileSpace('srgb', 3, () =>
      writeDisplayProfile(RGB_SPACES.srgb),
    );
  }

  getSeparationSpace({name, processInks}) {
    return this.addSpace([
      '/Separation',
      formatName(name),
      DEVICE_CMYK.value,
      {FunctionType: 2, Domain: [0, 1], C0: NO_INK, C1: processInks, N: 1},
    ]);
  }

  /** Returns the color that prints on every plate. */
  getRegistrationColor() {
    return {
      space: this.getSeparationSpace({name: 'All', processInks: [1, 1, 1, 1]}),
      components: [1],
      alpha: 1,
    };
  }

  getProcessInks(color) {
    const {document, colorTransforms} = this.context;
    return convertColor(
      resolveColor(color, document.swatches),
      'cmyk',
      colorTransforms,
    ).components;
  }

  /** Returns `{name, processInks}` if `color` prints with a spot ink, and otherwise null. */
  findSpotInk({swatchId}) {
    const swatch = this.context.document.swatches.get(swatchId);
    if (
      !this.isPrint ||
      !swatch?.isSpot ||
      RESERVED_INK_NAMES.includes(swatch.name)
    )
      return null;
    const {name, color} = swatch;
    if (!this.spotInks.has(name))
      this.spotInks.set(name, {name, processInks: this.getProcessInks(color)});
    return this.spotInks.get(name);
  }

  convertToSrgb(color) {
    return {...this.context.getDisplayColor(color), space: this.getSrgbSpace()};
  }

  /** Returns the PdfColor of a solid document color. */
  convertSolidColor(color, {isText} = {}) {
    if (!this.isPrint) return this.convertToSrgb(color);
    const spotInk = this.findSpotInk(color);
    if (spotInk)
      return {
        space: this.getSeparationSpace(spotInk),
        components: [color.tint],
        alpha: color.alpha,
      };
    const {document, colorTransforms} = this.context;
    const pressColor = getPressColor(
      resolveColor(color, document.swatches),
      colorTransforms,
      {isText},
    );
    return pressColor.space === 'rgb'
      ? this.convertToSrgb(pressColor)
      : {...pressColor, space: DEVICE_CMYK};
  }

  /** Returns a space of the process inks followed by `spotInks`. Its tint function adds their process values. */
  getMixedInkSpace(spotInks) {
    const inkCount = PROCESS_INKS.length + spotInks.length;
    // Each result is pushed above the inputs and the earlier results, and the inputs are dropped last.
    const sums = PROCESS_INKS.map((_, channel) => {
      const terms = spotInks.map(
        ({processInks}, index) =>
          `${spotInks.length - index + channel} index ${formatNumbers([processInks[channel]])} mul add`,
      );
      return `${inkCount - 1} index ${terms.join(' ')}`;
    });
    const functionId = this.writer.addStream(
      {
        FunctionType: 4,
        Domain: createUnitRanges(inkCount),
        Range: createUnitRanges(4),
      },
      `{${sums.join(' ')} ${inkCount + 4} 4 roll${' pop'.repeat(inkCount)}}`,
    );
    const names = [...PROCESS_INKS, ...spotInks.map(({name}) => name)];
    return this.addSpace([
      '/DeviceN',
      names.map(formatName),
      DEVICE_CMYK.value,
      formatReference(functionId),
      {
        Colorants: `<<${spotInks.map((ink) => `${formatName(ink.name)} ${this.getSeparationSpace(ink).value}`).join(' ')}>>`,
      },
    ]);
  }

  /** Returns `{space, componentLists}`: the colors of a gradient in one space that holds them all exactly. */
  convertGradientColors(colors) {
    const {swatches} = this.context.document;
    const spotInks = [
      ...new Set(colors.map((color) => this.findSpotInk(color))),
    ].filter(Boolean);
    if (spotInks.length > 0) {
      const getComponents = (color) => [
        ...(this.findSpotInk(color) ? NO_INK : this.getProcessInks(color)),
        ...spotInks.map((ink) =>
          ink === this.findSpotInk(color) ? color.tint : 0,
        ),
      ];
      return {
        space: this.getMixedInkSpace(spotInks),
        componentLists: colors.map(getComponents),
      };
    }
    return this.isPrint &&
      colors.some((color) => resolveColor(color, swatches).space !== 'rgb')
      ? {
          space: DEVICE_CMYK,
          componentLists: colors.map((color) => this.getProcessInks(color)),
        }
      : {
          space: this.getSrgbSpace(),
          componentLists: colors.map(
            (color) => this.convertToSrgb(color).components,
          ),
        };
  }
}
