export * from './masks';
export * from './outline';
export * from './photo-masks';
