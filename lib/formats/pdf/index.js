import {pdfExporter} from './export';

export const pdfFormat = {
  id: 'pdf',
  label: 'PDF',
  extensions: ['pdf'],
  mimeType: 'application/pdf',
  isScalable: true,
  exporter: pdfExporter,
};
