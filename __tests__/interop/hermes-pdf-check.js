import {
  createPdf,
  encryptPdf,
  formatDeflatedStream,
  formatType1Font,
} from '../../dev/fixtures/pdf';
import {runOnHermes} from './support/hermes';

it('imports an encrypted PDF with an embedded font on Hermes', async () => {
  const bytes = createPdf({
    content: formatDeflatedStream(
      '',
      '1 0 0.6 0.05 k 0 0 9 9 re f BT /F 9 Tf 9 20 Td [(AA) -300 (A)] TJ ET',
    ),
    resources:
      '/Font <</F <</Subtype /Type1 /FirstChar 65 /Widths [1000] /FontDescriptor <</FontFile 1 0 R>>>>>>',
    objects: [formatType1Font()],
  });

  expect(
    runOnHermes('pdf', {'locked.pdf': await encryptPdf(bytes, 'sesame')}),
  ).toEqual({report: [], inks: [1, 0, 0.6, 0.05], texts: ['AA A']});
});
