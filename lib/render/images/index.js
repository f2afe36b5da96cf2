export * from './decode-image';
export * from './draw-image-asset';
export {needsStoredPyramid, prepareImageAsset} from './image-pyramid';
export * from './decode-pixels';
