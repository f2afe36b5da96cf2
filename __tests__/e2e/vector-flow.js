import {expect, test} from './support/deckle';

/** Drags a finger through `[x, y]` offsets from the center of the canvas, or taps at one. */
async function dragFinger(deckle, ...offsets) {
  await deckle.pointer.dragFinger(
    ...(await Promise.all(
      offsets.map((offset) => deckle.getCanvasPoint(...offset)),
    )),
  );
}

async function readVectorLayers(deckle) {
  return (await deckle.readStoredLayers()).filter(
    ({type}) => type === 'vector',
  );
}

async function openSketchInVectorStudio(deckle) {
  await deckle.createDocument();
  await dragFinger(deckle, [-100, 0], [100, 0]);
  await deckle.selectTab('Vector');
}

test('a path of four editable nodes is drawn over a visible sketch', async ({
  deckle,
}) => {
  await openSketchInVectorStudio(deckle);

  await deckle.pressButton('Pen');
  for (const offset of [
    [0, -120],
    [120, -40],
    [0, 120],
    [-120, 40],
  ])
    await dragFinger(deckle, offset);
  await deckle.pressButton('Close path');
  await deckle.pressButton('Node');
  await dragFinger(deckle, [120, -40]);
  await deckle.chooseMenuItem('Node type', 'Smooth');

  await expect
    .poll(async () =>
      (await readVectorLayers(deckle))[0]?.payload.subpaths[0].nodes.map(
        ({type}) => type,
      ),
    )
    .toEqual(['sharp', 'smooth', 'sharp', 'sharp']);
  const [red] = await deckle.readScreenPixel(await deckle.getCanvasPoint());
  expect(red).toBeGreaterThan(160);
  expect(red).toBeLessThan(250);
});

test('a sketch is converted to outlines', async ({deckle}) => {
  await openSketchInVectorStudio(deckle);

  await deckle.pressButton('Combine and convert');
  await deckle.pressButton('Convert to curves');
  await deckle.selectTab('Outlines');
  await deckle.pressButton('Convert');

  await expect
    .poll(() => readVectorLayers(deckle))
    .toMatchObject([{params: {fill: {type: 'solid'}, stroke: null}}]);
});

test('an imported SVG shape is combined, styled and exported', async ({
  deckle,
  page,
}) => {
  await deckle.importFile({
    name: 'Logo.svg',
    mimeType: 'image/svg+xml',
    buffer: Buffer.from(
      '<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 400 400"><circle cx="200" cy="200" r="80" fill="red"/></svg>',
    ),
  });
  await deckle.waitForEditor();

  await deckle.pressButton('Shapes');
  await dragFinger(deckle, [0, 0], [110, -110]);
  await deckle.pressButton('Move');
  await dragFinger(deckle, [-140, 120], [140, -140]);
  await deckle.pressButton('Combine and convert');
  await deckle.pressButton('Subtract');
  await deckle.pressButton('Close');
  await deckle.pressButton('Fill and stroke');
  await page
    .getByRole('group', {name: 'Fill', exact: true})
    .getByRole('tab', {name: 'Radial'})
    .click();
  await page
    .getByRole('group', {name: 'Stroke'})
    .getByRole('tab', {name: 'Solid'})
    .click();
  await deckle.fillField('Stroke width value', '3 pt');
  await deckle.selectTab('Dashed');
  await deckle.pressButton('Close');

  expect(String(await deckle.exportFile('SVG'))).toMatch(
    /<path id="Subtract".* fill="url\(#radialGradient\)".* stroke-width="4".* stroke-dasharray="16 12"/,
  );
});
