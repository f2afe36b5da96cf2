import {
  createImageFrameLayer,
  createMaskSettings,
  deleteLayers,
  setAiStrength,
  updateLayer,
} from '../../../lib/document';
import {groupSelection} from '../../../lib/editor';
import {LayerRasterizer} from '../../../lib/formats/common/layer-rasterizer';
import {
  createBounds,
  createPolygonSubpath,
  getBoundsCorners,
} from '../../../lib/geometry';
import {drawRasterImage} from '../../../lib/render';
import {Comparison} from '../../../lib/studios/ai/comparison';
import {getJobResult} from '../../../lib/studios/ai/job-runner';
import {PHOTO_ID, openPhoto} from '../../support/ai';
import {createRectangleLayer} from '../../support/documents';
import {dragPointer, readCanvas} from '../../support/editor';
import {getMaxDifference, takePixels} from '../../support/pixels';
import {renderPage} from '../../support/rendering';

const ORIGINAL = [40, 80, 120, 255];
const RESTORED = [140, 180, 220, 255];
const PAPER = [255, 255, 255, 255];
const TRANSPARENT = [0, 0, 0, 0];

async function renderPixel(editor, x = 50, y = 50) {
  const {services, assetStore} = editor;
  return (
    await renderPage(editor.getDocument(), {services, assetStore})
  ).getPixel(x, y);
}

async function readCanvasCorner(editor) {
  return (await readCanvas(editor)).getPixel(3, 3);
}

describe('restored image', () => {
  it.each([
    [0, ORIGINAL],
    [25, [65, 105, 145, 255]],
    [100, RESTORED],
  ])('blends with the original at strength %i', async (strength, expected) => {
    const {editor, applyTool} = await openPhoto();
    const {id: layerId} = await applyTool('denoise', 60);

    editor.execute('Strength', (draft) =>
      setAiStrength(draft, {layerId, strength}),
    );

    expect(
      getMaxDifference(await renderPixel(editor), expected),
    ).toBeLessThanOrEqual(1);
  });

  it.each([
    ['transparent pixels', {pixel: [40, 80, 120, 128]}],
    ['layer opacity', {fields: {opacity: 0.5}}],
  ])('does not double %s', async (name, options) => {
    const {editor, applyTool} = await openPhoto(options);

    await applyTool('denoise', 0);

    expect((await renderPixel(editor))[3]).toBe(128);
  });

  it('has the resolution and position of the image in a frame', async () => {
    const subpaths = [
      createPolygonSubpath(getBoundsCorners(createBounds(10, 10, 20, 20))),
    ];
    const {editor, applyTool} = await openPhoto({
      createPhoto: createImageFrameLayer,
      fields: {
        subpaths,
        contentTransform: [0.5, 0, 0, 0.5, 0, 0],
        transform: [1, 0, 0, 1, 50, 0],
      },
    });

    const {params} = await applyTool();

    expect(editor.getDocument().assets.get(params.resultAssetId).width).toBe(
      40,
    );
    expect([
      await renderPixel(editor, 60, 10),
      await renderPixel(editor, 59, 10),
    ]).toEqual([RESTORED, TRANSPARENT]);
  });

  it('is the input of a further tool', async () => {
    const {editor, applyTool} = await openPhoto();
    const restoredLayer = await applyTool('denoise');

    await applyTool('cutout', 0, restoredLayer.id);

    expect([
      await renderPixel(editor),
      await renderPixel(editor, 3, 3),
    ]).toEqual([RESTORED, TRANSPARENT]);
  });
});

describe('cutout', () => {
  it('leaves the record of the original layer untouched', async () => {
    const {editor, applyTool} = await openPhoto();
    const original = editor.getDocument().layers.get(PHOTO_ID);

    await applyTool('cutout', 50);

    expect(editor.getDocument().layers.get(PHOTO_ID)).toBe(original);
  });

  it('is one undo step', async () => {
    const {editor, applyTool} = await openPhoto();
    const document = editor.getDocument();
    await applyTool('cutout', 50);

    editor.undo();

    expect(editor.getDocument()).toEqual(document);
  });

  it.each([
    [
      'hidden',
      (draft, layerId) => updateLayer(draft, {layerId, visible: false}),
    ],
    ['deleted', (draft, layerId) => deleteLayers(draft, {layerIds: [layerId]})],
  ])(
    'removes the background on the canvas until its group is %s',
    async (name, removeLayer) => {
      const {editor, applyTool} = await openPhoto();
      await readCanvas(editor);
      await applyTool('cutout', 50);
      groupSelection(editor);
      expect(await readCanvasCorner(editor)).toEqual(PAPER);

      editor.execute(name, (draft) =>
        removeLayer(draft, editor.getSelectedLayers()[0].id),
      );

      expect(await readCanvasCorner(editor)).toEqual(ORIGINAL);
    },
  );

  it('hides its source from vector exporters', async () => {
    const {editor, applyTool} = await openPhoto();
    const cutout = await applyTool('cutout', 50);

    const rasterizer = new LayerRasterizer({context: editor.context});

    expect(rasterizer.getVisibleLayers([PHOTO_ID, cutout.id])).toEqual([
      cutout,
    ]);
  });

  it('softens its edge as the strength rises', async () => {
    const {editor, applyTool} = await openPhoto();
    const {id: layerId} = await applyTool('cutout', 0);
    expect((await renderPixel(editor, 13, 14))[3]).toBe(0);

    editor.execute('Strength', (draft) =>
      setAiStrength(draft, {layerId, strength: 100}),
    );

    expect((await renderPixel(editor, 13, 14))[3]).toBeGreaterThan(15);
  });

  it('keeps the mask of its source', async () => {
    const mask = createRectangleLayer({
      width: 50,
      parentId: PHOTO_ID,
      maskSettings: createMaskSettings({mode: 'alpha'}),
    });
    const {editor, applyTool} = await openPhoto({otherLayers: [mask]});

    await applyTool('cutout', 0);

    expect([
      await renderPixel(editor, 49),
      await renderPixel(editor, 50),
    ]).toEqual([ORIGINAL, TRANSPARENT]);
  });

  it('fits the mask of a reduced upload to the full image', async () => {
    const {editor, applyTool} = await openPhoto({
      size: {width: 40000, height: 8},
      fields: {transform: [0.0025, 0, 0, 12.5, 0, 0]},
    });

    await applyTool('cutout', 0);

    expect([
      await renderPixel(editor, 85, 50),
      await renderPixel(editor, 97, 3),
    ]).toEqual([ORIGINAL, TRANSPARENT]);
  });

  it('has a mask that can be painted', async () => {
    const {editor, applyTool} = await openPhoto();
    const {maskId} = await applyTool('cutout', 0);
    editor.selectStudio('sketch');
    editor.selectLayers([maskId]);

    dragPointer(editor, [{x: 30}, {x: 50}, {x: 70}]);

    expect((await renderPixel(editor))[3]).toBeLessThan(200);
  });
});

it('compares the original, left of the divider, with the result', async () => {
  const {editor, runner, startJob} = await openPhoto();
  await startJob();
  const comparison = new Comparison(editor, getJobResult(runner.getJob()), 100);
  await Promise.all([
    comparison.waitUntilReady(),
    editor.renderer.waitUntilIdle(),
  ]);

  comparison.setDividerRatio(0.3);

  const picture = editor.renderer.recordFrame((canvas) =>
    comparison.drawOverlay(canvas),
  );
  const {getPixel} = takePixels(
    drawRasterImage(editor.services.graphics, editor.viewport.size, (canvas) =>
      canvas.drawPicture(picture),
    ),
  );
  comparison.dispose();
  expect([getPixel(29, 50), getPixel(30, 50)]).toEqual([ORIGINAL, RESTORED]);
});
