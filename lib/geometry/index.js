export * from './bounds';
export * from './matrix';
export * from './path';
export * from './point';
export * from './scalar';
export * from './shapes';
export * from './subpath-builder';
export * from './units';
