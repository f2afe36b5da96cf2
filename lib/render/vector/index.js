export * from './layer-geometry';
export * from './paints';
