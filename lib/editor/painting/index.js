export * from './paint-target';
export * from './stroke-tool';
