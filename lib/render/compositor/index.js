export * from './compositor';
export * from './isolation';
export * from './items';
export * from './masks';
export * from './render-region';
export * from './render-targets';
