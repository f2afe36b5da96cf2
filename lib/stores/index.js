export * from './account-store';
export * from './app-context';
export * from './hooks';
export * from './persistent-store';
export * from './settings-store';
