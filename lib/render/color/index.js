export * from './convert-pixels';
export * from './map-pixels';
export * from './press-shaders';
