export * from './baked-table';
export * from './color-spaces';
export * from './color-values';
export * from './convert-color';
export * from './icc/profile';
export * from './icc/transform';
export * from './icc/write-profile';
export * from './press-profiles';
