import {Skia} from '@shopify/react-native-skia';

import {
  createRasterSurfaceFactory,
  getSurfaceWrapperClass,
} from '../stand-ins/raster-surface';

/**
 * Skia.Surface.MakeOffscreen creates one WebGL context per call in a browser, and textures cannot
 * be shared between contexts. These surfaces all use one.
 */
export function createBrowserGraphics() {
  const {CanvasKit} = window;
  const SurfaceWrapper = getSurfaceWrapperClass(Skia);
  const graphicsContext = CanvasKit.MakeWebGLContext(
    CanvasKit.GetWebGLContext(new OffscreenCanvas(1, 1)),
  );
  return {
    Skia,
    createSurface(width, height) {
      const renderTarget = CanvasKit.MakeRenderTarget(
        graphicsContext,
        width,
        height,
      );
      return renderTarget && new SurfaceWrapper(CanvasKit, renderTarget);
    },
    createRasterSurface: createRasterSurfaceFactory(Skia, CanvasKit),
  };
}
