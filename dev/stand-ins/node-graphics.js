import {JsiSkApi} from '@shopify/react-native-skia/lib/commonjs/skia/web';
import initCanvasKit from 'canvaskit-wasm/bin/full/canvaskit';

import {createRasterSurfaceFactory} from './raster-surface';

/** Returns the `graphics` service for Node: real Skia on CPU surfaces. */
export async function createNodeGraphics() {
  global.CanvasKit ??= await initCanvasKit();
  const Skia = JsiSkApi(global.CanvasKit);
  const createRasterSurface = createRasterSurfaceFactory(
    Skia,
    global.CanvasKit,
  );
  return {Skia, createSurface: createRasterSurface, createRasterSurface};
}
