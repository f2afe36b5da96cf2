export * from './paint-target';
export * from './sampling-tool';
export * from './stroke-session';
export * from './stroke-tool';
