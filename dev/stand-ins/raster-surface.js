/**
 * Returns createRasterSurface for CanvasKit. Its surfaces are premultiplied, as on the phone.
 * Those of Skia.Surface.Make are not, and drawing on them is 10 to 40 times slower.
 */
export function createRasterSurfaceFactory(Skia, CanvasKit) {
  const SurfaceWrapper = getSurfaceWrapperClass(Skia);

  class RasterSurface extends SurfaceWrapper {
    constructor(width, height) {
      const pixels = CanvasKit.Malloc(Uint8Array, width * height * 4);
      const imageInfo = {
        width,
        height,
        colorType: CanvasKit.ColorType.RGBA_8888,
        alphaType: CanvasKit.AlphaType.Premul,
        colorSpace: CanvasKit.ColorSpace.SRGB,
      };
      super(
        CanvasKit,
        CanvasKit.MakeRasterDirectSurface(imageInfo, pixels, width * 4),
      );
      this.pixels = pixels;
    }

    dispose() {
      super.dispose();
      CanvasKit.Free(this.pixels);
    }
  }

  return (width, height) => new RasterSurface(width, height);
}

/** The package does not export the class that wraps a CanvasKit surface. */
export function getSurfaceWrapperClass(Skia) {
  const surface = Skia.Surface.Make(1, 1);
  surface.dispose();
  return surface.constructor;
}
