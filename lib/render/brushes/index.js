export * from './brush-sample';
export * from './strokes';
