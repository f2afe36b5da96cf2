import {createNodeGraphics} from '../../dev/stand-ins/node-graphics';
import {createEffect, createShapeLayer} from '../../lib/document';
import {createTranslation} from '../../lib/geometry';
import {createRectangleLayer, createTestDocument} from '../support/documents';
import {encodePixels, getMaxDifference} from '../support/pixels';
import {renderPage} from '../support/rendering';
import {exportSvg, importSvg, renderSvg, wrapSvg} from '../support/svg';
import {BLACK_PAINT, createStrokedLayer} from '../support/vector-layers';

function exportLayers(...layers) {
  return exportSvg({document: createTestDocument(layers)});
}

it('writes a shape as one named element without default attributes', async () => {
  const {text} = await exportLayers(
    createShapeLayer({
      kind: 'rectangle',
      name: 'Card',
      width: 40,
      height: 20,
      cornerRadius: 4,
      fill: BLACK_PAINT,
      transform: createTranslation(5, 6),
    }),
  );

  expect(text.split('\n')[2]).toBe(
    '  <rect id="Card" transform="translate(5 6)" width="40" height="20" rx="4" fill="#000000"/>',
  );
});

it.each(['<a>&"(x)\\', '../x', '1 Café ✏️', 'a_x20_b'])(
  'keeps the layer name %s as text',
  async (name) => {
    const {text} = await exportLayers(createRectangleLayer({name}));

    const {document} = await importSvg(text);

    expect([...document.layers.values()]).toMatchObject([{name}]);
  },
);

it('gives layers with the same name different ids', async () => {
  const {text} = await exportLayers(
    createRectangleLayer({name: 'Leaf'}),
    createRectangleLayer({name: 'Leaf'}),
  );

  expect(text.match(/ id="[^"]*"/g)).toEqual([' id="Leaf"', ' id="Leaf-2"']);
});

it('leaves out a hidden layer', async () => {
  const {text} = await exportLayers(
    createRectangleLayer({name: 'Draft', visible: false}),
  );

  expect(text).not.toContain('Draft');
});

it('draws the same pixels after an export and an import', async () => {
  const document = createTestDocument([
    createStrokedLayer('M10 80C20 0 80 0 90 80', {
      stroke: {width: 6, cap: 'round', dashes: [12, 9]},
    }),
  ]);

  const {pixels} = await renderSvg((await exportSvg({document})).text);

  expect(getMaxDifference(pixels, (await renderPage(document)).pixels)).toBe(0);
});

it('rasterizes and reports a layer with an effect that SVG lacks', async () => {
  const layer = createRectangleLayer({
    width: 20,
    height: 20,
    effects: [createEffect('outline')],
  });

  const {text, report} = await exportLayers(layer);

  expect(text).toContain('data:image/png;base64,');
  expect(report).toMatchObject([{layerId: layer.id}]);
});

it('keeps the position and size of an image', async () => {
  const bytes = encodePixels(await createNodeGraphics(), {
    width: 4,
    height: 4,
    getPixel: () => [255, 0, 0, 255],
  });
  const imported = await importSvg(
    wrapSvg(
      `<image x="10" y="20" width="40" href="data:image/png;base64,${Buffer.from(bytes).toString('base64')}"/>`,
    ),
  );

  const {text} = await exportSvg(imported);

  expect(text).toContain('transform="matrix(10 0 0 10 10 20)"');
});
