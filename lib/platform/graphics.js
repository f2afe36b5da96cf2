import {Skia} from '@shopify/react-native-skia';

export const graphics = {
  Skia,
  createSurface: (width, height) => Skia.Surface.MakeOffscreen(width, height),
  createRasterSurface: (width, height) => Skia.Surface.Make(width, height),
};
