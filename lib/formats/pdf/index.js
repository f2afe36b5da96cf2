import {pdfExporter} from './export';
import {isIllustratorFile, isPdf} from './import/signatures';

const loadImporter = () => import('./import/import-pdf');

export const pdfFormat = {
  id: 'pdf',
  label: 'PDF',
  extensions: ['pdf'],
  mimeType: 'application/pdf',
  isScalable: true,
  importer: {matches: isPdf, load: loadImporter},
  exporter: pdfExporter,
};

export const illustratorFormat = {
  id: 'ai',
  label: 'AI',
  extensions: ['ai'],
  mimeType: 'application/illustrator',
  isScalable: true,
  importer: {matches: isIllustratorFile, load: loadImporter},
};
