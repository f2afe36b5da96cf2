import {readFileSync} from 'node:fs';

import {createCmykJpeg} from '../support/jpeg';
import {runOnHermes} from './support/hermes';
import {runProgram} from './support/programs';

it('preflights and exports a print PDF, and decodes a CMYK JPEG, on Hermes', () => {
  const assetPaths = [
    'fonts/Cousine-400.ttf',
    'profiles/ISOcoated_v2_300_bas.icc',
  ];

  const {pdf, ...result} = runOnHermes('export', {
    ...Object.fromEntries(
      assetPaths.map((path) => [path, readFileSync(`assets/${path}`)]),
    ),
    'cyan.jpg': createCmykJpeg([255, 0, 0, 0], {isAdobe: true}),
  });

  const text = String(
    runProgram('pdftotext', ['-', '-'], Buffer.from(pdf, 'base64')),
  ).trim();
  expect({...result, text}).toEqual({
    findings: [],
    inks: [255, 0, 0, 0],
    text: 'Café (print)',
  });
});
