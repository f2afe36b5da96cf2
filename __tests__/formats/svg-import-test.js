import fc from 'fast-check';
import {gzipSync} from 'fflate';

import {createNodeGraphics} from '../../dev/stand-ins/node-graphics';
import {UserError, createRange} from '../../lib/runtime';
import {encodePixels} from '../support/pixels';
import {importSvg, renderSvg, wrapSvg} from '../support/svg';

const RED = [255, 0, 0, 255];
const TRANSPARENT = [0, 0, 0, 0];
const LEFT_HALF = 'width="50" height="100"';
const WHOLE_PAGE = 'width="100" height="100"';

/** Each covers the point (25, 50) in red, and leaves (75, 50) empty. */
const FEATURE_SAMPLES = {
  'an arc': '<path d="m5 50a20 20 0 1 0 0-.1z" fill="red"/>',
  'nested transforms':
    '<g transform="translate(50)"><rect width="50" height="25" transform="rotate(90) scale(2)" fill="red"/></g>',
  'a nested viewBox': `<svg ${LEFT_HALF} viewBox="0 0 1 2"><rect width="9" height="9" fill="red"/></svg>`,
  'units and percentages': '<rect width="0.5in" height="100%" fill="red"/>',
  'CSS specificity': `<style>g > .a{fill:red} .a{fill:blue}</style><g><rect class="a" fill="green" ${LEFT_HALF}/></g>`,
  'a symbol': `<symbol id="s" viewBox="0 0 1 2"><rect width="1" height="2"/></symbol><use href="#s" fill="red" ${LEFT_HALF}/>`,
  'a gradient template': `<linearGradient id="a"><stop offset=".5" stop-color="red"/><stop offset=".5" stop-opacity="0"/></linearGradient><linearGradient id="b" href="#a"/><rect fill="url(#b)" ${WHOLE_PAGE}/>`,
  'a pattern': `<pattern id="p" width="20" height="20" patternUnits="userSpaceOnUse"><rect width="10" height="20" fill="red"/></pattern><rect fill="url(#p)" ${WHOLE_PAGE}/>`,
  'a marker':
    '<marker id="m" overflow="visible"><circle r="5" fill="red"/></marker><path d="M25 50H75" marker-start="url(#m)"/>',
  'a clip path': `<clipPath id="c"><rect ${LEFT_HALF}/></clipPath><rect fill="red" clip-path="url(#c)" ${WHOLE_PAGE}/>`,
  'a mask': `<mask id="k"><rect fill="white" ${LEFT_HALF}/></mask><rect fill="red" mask="url(#k)" ${WHOLE_PAGE}/>`,
  'a color matrix filter': `<filter id="f"><feColorMatrix values="0 0 1 0 0 0 0 0 0 0 0 0 0 0 0 0 0 0 1 0"/></filter><rect fill="blue" filter="url(#f)" ${LEFT_HALF}/>`,
};

async function importContent(content, attributes) {
  const {document} = await importSvg(wrapSvg(content, attributes));
  return {
    document,
    layers: [...document.layers.values()],
    messages: document.importReport.map(({message}) => message),
  };
}

it.each(Object.entries(FEATURE_SAMPLES))('draws %s', async (_, content) => {
  const {getPixel} = await renderSvg(wrapSvg(content));

  expect([getPixel(25, 50), getPixel(75, 50)]).toEqual([RED, TRANSPARENT]);
});

it('draws an embedded image', async () => {
  const bytes = encodePixels(await createNodeGraphics(), {
    width: 4,
    height: 8,
    getPixel: () => RED,
  });

  const {getPixel} = await renderSvg(
    wrapSvg(
      `<image ${LEFT_HALF} href="data:image/png;base64,${Buffer.from(bytes).toString('base64')}"/>`,
    ),
  );

  expect([getPixel(25, 50), getPixel(75, 50)]).toEqual([RED, TRANSPARENT]);
});

it('names layers as Inkscape and Illustrator do', async () => {
  const {layers} = await importContent(
    `<g id="layer1" inkscape:groupmode="layer" inkscape:label="Himmel ☀"><rect id="Big_x20_cloud" ${LEFT_HALF}/></g>`,
  );

  expect(layers.map(({name}) => name)).toEqual(['Himmel ☀', 'Big cloud']);
});

it('keeps a rounded rectangle parametric', async () => {
  const {layers} = await importContent(`<rect rx="8" ${LEFT_HALF}/>`);

  expect(layers[0].params).toMatchObject({kind: 'rectangle', cornerRadius: 8});
});

it('keeps the physical size and unit of the page', async () => {
  const {document} = await importContent(
    '',
    'width="254mm" height="127mm" viewBox="0 0 2 1"',
  );

  expect(document).toMatchObject({
    unit: 'mm',
    dpi: 96,
    width: expect.closeTo(960),
    height: expect.closeTo(480),
  });
});

it.each([
  ['blur', '<feGaussianBlur stdDeviation="1"/>'],
  ['dropShadow', '<feDropShadow dx="1" dy="1" stdDeviation="1"/>'],
])('imports a filter as a live %s', async (type, primitive) => {
  const {layers} = await importContent(
    `<filter id="f">${primitive}</filter><rect filter="url(#f)" ${LEFT_HALF}/>`,
  );

  expect(layers).toMatchObject([{type: 'vector', effects: [{type}]}]);
});

it('keeps a shape editable whose filter only blends with the background image', async () => {
  const {layers} = await importContent(
    `<filter id="f"><feBlend mode="darken" in2="BackgroundImage"/></filter><rect filter="url(#f)" ${LEFT_HALF}/>`,
  );

  expect(layers).toMatchObject([{type: 'vector', visible: true}]);
});

it('reports a filter that it rasterizes', async () => {
  const {messages} = await importContent(
    FEATURE_SAMPLES['a color matrix filter'],
  );

  expect(messages).toEqual([expect.stringContaining('pixels')]);
});

it('leaves out and reports scripts and linked files', async () => {
  const {layers, messages} = await importContent(
    `<script>throw 1</script><image href="photo.png" ${LEFT_HALF}/><use href="other.svg#a"/>`,
  );

  expect(layers).toEqual([]);
  expect(messages).toEqual([
    'Scripts and animations were left out.',
    'Content that is linked from other files was left out.',
  ]);
});

it.each([
  ['gzip', (text) => gzipSync(Buffer.from(text))],
  ['UTF-16', (text) => Buffer.from(`\ufeff${text}`, 'utf16le')],
  [
    'Latin-1',
    (text) =>
      Buffer.from(
        `<?xml version="1.0" encoding="ISO-8859-1"?>${text}`,
        'latin1',
      ),
  ],
])('reads a file in %s', async (_, encodeText) => {
  const {document} = await importSvg(
    new Uint8Array(encodeText(wrapSvg(`<rect id="Café" ${LEFT_HALF}/>`))),
  );

  expect([...document.layers.values()]).toMatchObject([{name: 'Café'}]);
});

it('refuses entities that expand beyond the limit', async () => {
  const entities = createRange(1, 10).map(
    (level) => `<!ENTITY e${level} "${`&e${level - 1};`.repeat(10)}">`,
  );

  await expect(
    importSvg(
      `<!DOCTYPE svg [<!ENTITY e0 "text">${entities.join('')}]>${wrapSvg('<title>&e9;</title>')}`,
    ),
  ).rejects.toThrow('The limit is 10,000,000');
});

it('refuses references that multiply beyond the layer limit', async () => {
  const groups = createRange(1, 10).map(
    (level) =>
      `<g id="g${level}">${`<use href="#g${level - 1}"/>`.repeat(10)}</g>`,
  );

  await expect(importContent(`<g id="g0"/>${groups.join('')}`)).rejects.toThrow(
    '10,000',
  );
});

it('gives a drawable document or a clean error for truncated and mutated files', async () => {
  const {'a color matrix filter': _, ...samples} = FEATURE_SAMPLES;
  const text = wrapSvg(Object.values(samples).join(''));
  const truncatedText = fc
    .nat(text.length)
    .map((length) => text.slice(0, length));
  const mutatedText = fc
    .tuple(
      fc.constantFrom(...[...text.matchAll(/\d/g)].map(({index}) => index)),
      fc.constantFrom('', '-', '0', 'e999', '99999999', '%', '"', '<', 'x'),
    )
    .map(
      ([index, replacement]) =>
        text.slice(0, index) + replacement + text.slice(index + 1),
    );

  const {failed, counterexample} = await fc.check(
    fc.asyncProperty(fc.oneof(truncatedText, mutatedText), (source) =>
      renderSvg(source).then(
        () => true,
        (error) => error instanceof UserError,
      ),
    ),
    {seed: 1, numRuns: 60},
  );

  expect({failed, counterexample}).toEqual({
    failed: false,
    counterexample: null,
  });
});
