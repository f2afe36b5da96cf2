export * from './bounds';
export * from './matrix';
export * from './path';
export * from './point';
export * from './scalar';
export * from './units';
