import {createPsd, createSampleRecords} from '../../dev/fixtures/psd';
import {runOnHermes} from './support/hermes';

it('reads a 16-bit PSD, writes its text and pixels, and reads them again on Hermes', () => {
  const bytes = createPsd(createSampleRecords(), {bitsPerChannel: 16});

  expect(runOnHermes('psd', {'poster.psd': bytes})).toEqual({
    text: 'Café',
    lastPixel: [234, 234, 120, 255],
  });
});
