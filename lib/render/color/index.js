export * from './convert-pixels';
export * from './map-pixels';
