export * from './arrays';
export * from './byte-size';
export * from './errors';
export * from './ids';
export * from './resource-registry';
export * from './serial-queue';
export * from './text-search';
export * from './time-slices';
