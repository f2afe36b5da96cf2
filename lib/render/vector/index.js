export * from './layer-geometry';
export * from './paints';
export * from './path-cache';
export * from './path-operations';
