export * from './export-file';
export * from './format-table';
export * from './import-file';
export * from './export-options';
export {getExportedLayerIds, listExportRegions} from './export-regions';
export * from './common/crop-marks';
export * from './common/page-image';
