export * from './draw-frame-layout';
export * from './draw-glyph-runs';
export * from './frame-glyph-runs';
export * from './text-layouts';
