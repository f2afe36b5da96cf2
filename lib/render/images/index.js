export * from './decode-image';
export * from './draw-image-asset';
export {prepareImageAsset} from './image-pyramid';
