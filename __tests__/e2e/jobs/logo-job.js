import {createRange} from '../../../lib/runtime';
import {decodeImageFile, expect} from '../support/deckle';

function createCurve(getPosition) {
  return createRange(0, 31).map((index) => getPosition(index / 30));
}

const SUN = createCurve((t) => [
  0.5 - 0.2 * Math.cos(Math.PI * t),
  0.43 - 0.23 * Math.sin(Math.PI * t),
]);
const HORIZON = [
  [0.18, 0.43],
  [0.82, 0.43],
];
const WAVES = [0.25, 0.17].map((radius, index) =>
  createCurve((t) => [
    0.5 + radius * (2 * t - 1),
    0.51 + 0.08 * index + 0.014 * Math.sin(60 * radius * t),
  ]),
);

async function chooseBrush(job, name, size) {
  await job.pressButton('Brushes');
  await job.page.getByRole('radio', {name, exact: true}).click();
  await job.pressButton('Edit brush');
  await job.fillField('Size value', size);
  await job.pressButton('Close');
}

async function drawCurves(job, color, curves) {
  await job.chooseColor('Brush color', color);
  for (const curve of curves) await job.dragOnSpread(...curve);
}

/** Sketches, inks and letters a logo. Resolves to its SVG file. */
export async function makeLogo(job) {
  await job.createDocument({name: 'Coast logo'});
  job.spreadAspectRatio = 1;
  await chooseBrush(job, 'HB pencil', '8');
  await drawCurves(job, '#555555', [SUN, HORIZON]);
  await job.usePanel('Layers', () =>
    job.chooseMenuItem('Add layer', 'Paint layer'),
  );
  await chooseBrush(job, 'Ink', '30');
  await drawCurves(job, '#e8553d', [SUN]);
  await drawCurves(job, '#247ba0', [HORIZON, ...WAVES]);
  await job.saveScreenshot('logo-ink');

  await job.selectTab('Vector');
  await job.pressButton('Combine and convert');
  await job.pressButton('Convert to curves');
  await job.selectTab('Outlines');
  await job.pressButton('Convert');
  await job.usePanel('Layers', () =>
    job.page
      .getByRole('button', {name: /^Hide /})
      .last()
      .click(),
  );
  await job.addHeadline({
    text: 'Coast Walks',
    position: [0.16, 0.79],
    font: 'Playfair Display',
    size: '135 px',
    color: '#16465c',
  });
  await job.pressButton('Node');
  await job.dragOnSpread(SUN[15]);
  await job.saveScreenshot('logo');

  const svg = await job.exportFile('SVG');
  const png = await decodeImageFile(await job.exportFile('PNG'));
  await job.pressButton('Back');

  expect(String(svg)).toMatch(/<path[^]*Coast Walks/);
  expect(String(svg)).not.toContain('<image');
  expect([png.getPixel(540, 216), png.getPixel(540, 350)[3]]).toEqual([
    [232, 85, 61, 255],
    0,
  ]);
  return {name: 'Coast logo.svg', mimeType: 'image/svg+xml', buffer: svg};
}
