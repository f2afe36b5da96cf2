export * from './disposal-scope';
export * from './drawing';
export * from './enums';
export * from './images';
export * from './paths';
export * from './picture-chain';
