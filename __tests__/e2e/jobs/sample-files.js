import {writePsdBuffer} from 'ag-psd';

import {createInddBook} from '../../../dev/fixtures/indd';
import {createMosaic, writeDng} from '../../../dev/fixtures/raw';
import {createNodeGraphics} from '../../../dev/stand-ins/node-graphics';
import {clampNumber} from '../../../lib/geometry';
import {ImageFormat} from '../../../lib/render';

import {createPixels, encodePixels} from '../../support/pixels';

export const BAY_SIZE = {width: 1500, height: 1000};
export const DUST_POSITION = [0.5, 0.12];
export const WALK_TEXT = `The path leaves the harbour behind the old net store and climbs through gorse to the first headland. From here the whole bay opens out, and on a clear morning you can count five islands.
Keep the sea on your left for two miles, then drop to the cove where the ferry once landed. The steps are steep, and wet at high tide. There is fresh water behind the boathouse.
After the lighthouse the way turns inland between stone walls. Follow the white posts across the moor until the church tower shows above the trees, and you will reach the inn before dark. Ask there about the next day’s tides.
`;

// The sensor clips at 4095, so the photo is underexposed by one stop.
const SENSOR_WHITE = 2048;
const HILLS = [
  {
    color: [34, 46, 66],
    getTop: (x) => 0.76 + 0.2 * x ** 2 + 0.012 * Math.sin(23 * x),
  },
  {
    color: [62, 74, 104],
    getTop: (x) => 0.56 + 0.9 * x ** 2 + 0.015 * Math.sin(17 * x),
  },
];
const HORIZON_Y = 0.66;

function mixColors(first, second, ratio) {
  return first.map(
    (value, index) =>
      value + (second[index] - value) * clampNumber(ratio, 0, 1),
  );
}

/** Returns the sRGB color of a sunset over a bay. `x` and `y` are fractions of the picture's height. */
function getBayColor(x, y) {
  const hill = HILLS.find(({getTop}) => y > getTop(x));
  if (hill)
    return mixColors(hill.color, [20, 26, 40], 2 * (y - hill.getTop(x)));
  const skyY = HORIZON_Y - Math.abs(y - HORIZON_Y);
  const ripple = y > HORIZON_Y ? 0.03 * Math.sin(9 / (y - 0.6)) : 0;
  const sunDistance = Math.hypot(x - 0.92 + ripple, skyY - 0.55);
  const sky = mixColors([96, 132, 186], [250, 168, 120], skyY / 0.55);
  const color = mixColors(sky, [255, 240, 200], (0.06 / sunDistance) ** 3);
  return y > HORIZON_Y ? mixColors(color, [36, 92, 130], 0.4) : color;
}

/** Returns the sRGB color of a striped balloon before a plain sky, in fractions of the picture. */
function getBalloonColor(x, y) {
  const offset = Math.abs(x - 0.5);
  const halfWidth =
    y < 0.54
      ? Math.sqrt(0.27 ** 2 - (y - 0.38) ** 2)
      : 0.217 - 0.73 * (y - 0.54);
  if (y < 0.77 && offset < halfWidth) {
    const stripeIndex = Math.round(2.4 * Math.asin(offset / halfWidth));
    return mixColors(
      stripeIndex % 2 ? [255, 214, 120] : [226, 62, 56],
      [70, 30, 50],
      0.2 - (x - 0.5),
    );
  }
  return y >= 0.77 && y < 0.86 && offset < 0.05
    ? [104, 62, 40]
    : mixColors([150, 196, 226], [190, 220, 236], y);
}

export function createBayRawFile() {
  const {width, height} = BAY_SIZE;
  const mosaic = createMosaic(width, height, (x, y, channel) => {
    const isDust = Math.hypot(x - width / 2, y - DUST_POSITION[1] * height) < 9;
    return isDust
      ? 40
      : SENSOR_WHITE *
          (getBayColor(x / height, y / height)[channel] / 255) ** 2.2;
  });
  return {
    name: 'Bay.dng',
    mimeType: 'image/x-adobe-dng',
    buffer: Buffer.from(writeDng(mosaic)),
  };
}

export async function createBalloonFile() {
  const size = 400;
  const bytes = encodePixels(await createNodeGraphics(), {
    width: size,
    height: size,
    getPixel: (x, y) => [...getBalloonColor(x / size, y / size), 255],
    format: ImageFormat.JPEG,
  });
  return {
    name: 'Balloon.jpg',
    mimeType: 'image/jpeg',
    buffer: Buffer.from(bytes),
  };
}

export function createPosterPsdFile() {
  const size = {width: 750, height: 1000};
  const createTextLayer = (text, fontSize, y) => ({
    name: text,
    text: {
      text,
      transform: [1, 0, 0, 1, 60, y],
      style: {
        font: {name: 'PlayfairDisplay-Bold'},
        fontSize,
        fillColor: {r: 255, g: 255, b: 255},
      },
    },
  });
  const data = createPixels({
    ...size,
    getPixel: (x, y) => [...getBayColor(0.4 + x / 1000, y / 1000), 255],
  });
  const buffer = writePsdBuffer({
    ...size,
    children: [
      {name: 'Bay', imageData: {...size, data}},
      createTextLayer('Every hour from the old quay', 36, 230),
      createTextLayer('Summer sailings', 80, 160),
    ],
  });
  return {name: 'Poster.psd', mimeType: 'image/vnd.adobe.photoshop', buffer};
}

export function createGuideInddFile() {
  const bytes = createInddBook({
    runs: [{text: 'Five days on foot\n', fontStyle: 'Bold'}, {text: WALK_TEXT}],
  });
  return {
    name: 'Guide.indd',
    mimeType: 'application/octet-stream',
    buffer: Buffer.from(bytes),
  };
}
