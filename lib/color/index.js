export * from './color-spaces';
export * from './color-values';
export * from './convert-color';
export * from './icc/profile';
export * from './icc/transform';
