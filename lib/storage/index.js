export * from './asset-store';
export * from './autosave';
export * from './codec';
export * from './document-repository';
export * from './document-storage';
export * from './free-space';
export * from './payload-store';
export * from './profile-library';
