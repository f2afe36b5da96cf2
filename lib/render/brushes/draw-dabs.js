import {clampNumber} from '../../geometry';
import {BlendMode} from '../skia';
import {TIP_PADDING, getTipImage} from './brush-textures';
import {SIDE_ROUNDNESS} from './dab-generator';

const MAX_TIP_LEVEL = 9;
const SIDE_TIP = {tip: 'side', hardness: 0.3, roundness: SIDE_ROUNDNESS};

function drawSprites(canvas, dabs, {image, diameter, paint, getColor}) {
  const imageSize = diameter + 2 * TIP_PADDING;
  const center = imageSize / 2;
  const transforms = dabs.map(({x, y, size, angle}) => {
    const scos = (size / diameter) * Math.cos(angle);
    const ssin = (size / diameter) * Math.sin(angle);
    return {
      scos,
      ssin,
      tx: x - (scos - ssin) * center,
      ty: y - (ssin + scos) * center,
    };
  });
  const sprites = new Array(dabs.length).fill({
    x: 0,
    y: 0,
    width: imageSize,
    height: imageSize,
  });
  canvas.drawAtlas(
    image,
    sprites,
    transforms,
    paint,
    BlendMode.Modulate,
    dabs.map(getColor),
  );
}

/** Stamps `dabs` in the color `getColor(dab)`, each from the tip image nearest to its device size. */
export function drawDabs(
  canvas,
  dabs,
  {context, brush, scale, paint, getColor},
) {
  const batches = new Map();
  dabs.forEach((dab) => {
    const level = clampNumber(
      Math.round(Math.log2(dab.size * scale)),
      1,
      MAX_TIP_LEVEL,
    );
    const key = dab.isSide ? -level : level;
    if (!batches.has(key)) batches.set(key, []);
    batches.get(key).push(dab);
  });
  batches.forEach((batch, key) => {
    const diameter = 2 ** Math.abs(key);
    const image = getTipImage(
      context,
      batch[0].isSide ? SIDE_TIP : brush,
      diameter,
    );
    drawSprites(canvas, batch, {image, diameter, paint, getColor});
  });
}
