export * from './export-file';
export * from './format-table';
export * from './import-file';
