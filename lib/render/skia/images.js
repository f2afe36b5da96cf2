import {createBounds} from '../../geometry';
import {runInScope} from './disposal-scope';
import {TRANSPARENT, fillBounds, toSkiaMatrix} from './drawing';
import {
  AlphaType,
  BlendMode,
  ColorType,
  FilterMode,
  MipmapMode,
  TileMode,
} from './enums';

function createImageInfo(width, height) {
  return {
    width,
    height,
    colorType: ColorType.RGBA_8888,
    alphaType: AlphaType.Unpremul,
  };
}

/** Returns unpremultiplied RGBA bytes of an image or a rectangle of it. Null if decoding fails. */
export function readImagePixels(
  image,
  {x = 0, y = 0, width = image.width(), height = image.height()} = {},
) {
  return image.readPixels(x, y, createImageInfo(width, height));
}

/** The native fromBytes copies the whole buffer of a view, so a partial view is copied first. */
export function createSkiaData(Skia, bytes) {
  return Skia.Data.fromBytes(
    bytes.byteLength === bytes.buffer.byteLength
      ? bytes
      : new Uint8Array(bytes),
  );
}

/** `pixels` holds unpremultiplied RGBA bytes. */
export function createImageFromPixels(Skia, {pixels, width, height}) {
  return runInScope((scope) =>
    Skia.Image.MakeImage(
      createImageInfo(width, height),
      scope.add(createSkiaData(Skia, pixels)),
      width * 4,
    ),
  );
}

/** `matrix` maps image pixels to the coordinates in which the shader is drawn. */
export function createImageShader(
  Skia,
  image,
  {matrix, filterMode = FilterMode.Linear, tileMode = TileMode.Clamp},
) {
  return runInScope((scope) =>
    image.makeShaderOptions(
      tileMode,
      tileMode,
      filterMode,
      MipmapMode.None,
      scope.add(Skia.Matrix(toSkiaMatrix(matrix))),
    ),
  );
}

/** Returns the image that `draw(canvas)` produces on a CPU surface, which can have any size. */
export function drawRasterImage(graphics, {width, height}, draw) {
  return runInScope((scope) => {
    const surface = scope.add(graphics.createRasterSurface(width, height));
    const canvas = surface.getCanvas();
    canvas.clear(TRANSPARENT);
    draw(canvas);
    return surface.makeImageSnapshot();
  });
}

/** Returns `image` under `matrix`, with its edge pixels extended to fill `width` × `height`. */
export function resampleImage(graphics, image, {matrix, width, height}) {
  return runInScope((scope) =>
    drawRasterImage(graphics, {width, height}, (canvas) =>
      fillBounds(graphics.Skia, canvas, createBounds(0, 0, width, height), {
        shader: scope.add(createImageShader(graphics.Skia, image, {matrix})),
        blendMode: BlendMode.Src,
      }),
    ),
  );
}

/** The four channels are data, which Skia leaves unchanged if they count as premultiplied. */
export function createHalfFloatImage(Skia, data, {width, height}) {
  return Skia.Image.MakeImage(
    {width, height, colorType: ColorType.RGBA_F16, alphaType: AlphaType.Premul},
    data,
    width * 8,
  );
}
