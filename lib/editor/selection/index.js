export {default as SnappingToggle} from './SnappingToggle';
export * from './arrange-actions';
export * from './hit-test';
export * from './selection-box';
export * from './snapper';
