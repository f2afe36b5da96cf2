import fc from 'fast-check';

import {createNodeServices} from '../../dev/stand-ins/node-services';
import {createImageLayer, transformLayers} from '../../lib/document';
import {openEditor} from '../../lib/editor';
import {
  applyAboutPivot,
  createScale,
  createTranslation,
} from '../../lib/geometry';
import {drawRasterImage} from '../../lib/render';
import {createRange, yieldToEventLoop} from '../../lib/runtime';
import {createApp} from '../../lib/stores';
import {STUDIOS} from '../../lib/studios';
import {createRectangleLayer, createTestDocument} from '../support/documents';
import {getMessage, openTestEditor, readCanvas} from '../support/editor';
import {getMaxDifference} from '../support/pixels';
import {
  applyRandomStep,
  getStepRecipes,
  randomStepArbitrary,
} from '../support/random-commands';
import {renderPage} from '../support/rendering';

const stepsArbitrary = fc.array(randomStepArbitrary, {
  minLength: 8,
  maxLength: 16,
});

async function measureCacheError(editor) {
  const canvas = await readCanvas(editor);
  const uncached = await renderPage(editor.context.document, {
    backgroundColor: 'white',
  });
  return getMaxDifference(canvas.pixels, uncached.pixels);
}

/** Counts the CanvasKit images, pictures, shaders and paints that `Skia` creates and nothing deletes. */
function trackLiveObjects({Skia}) {
  const {CanvasKit} = global;
  const spies = [
    jest.spyOn(CanvasKit, 'MakeImage'),
    jest.spyOn(CanvasKit.Surface.prototype, 'makeImageSnapshot'),
    jest.spyOn(CanvasKit.Image.prototype, 'makeShaderOptions'),
    jest.spyOn(CanvasKit.PictureRecorder.prototype, 'finishRecordingAsPicture'),
    jest.spyOn(Skia, 'Paint'),
  ];
  return () =>
    spies
      .flatMap((spy) => spy.mock.results)
      .filter(({value}) => !(value.ref ?? value).isDeleted()).length;
}

afterEach(() => jest.restoreAllMocks());

it('matches an uncached render after any commands and undos', async () => {
  await fc.assert(
    fc.asyncProperty(stepsArbitrary, async (steps) => {
      const editor = await openTestEditor(
        createTestDocument([], {width: 600, height: 60}),
      );
      for (const step of steps) {
        applyRandomStep(editor.history, step);
        // Some steps interrupt the tiles of the previous one.
        await (step.layerNumber % 3 === 0
          ? yieldToEventLoop()
          : editor.renderer.waitUntilIdle());
      }

      expect(await measureCacheError(editor)).toBeLessThanOrEqual(2);
    }),
    {seed: 1, numRuns: 20, endOnFailure: true},
  );
});

it('matches an uncached render during any preview', async () => {
  await fc.assert(
    fc.asyncProperty(
      stepsArbitrary,
      randomStepArbitrary,
      async (steps, previewedStep) => {
        const editor = await openTestEditor(
          createTestDocument([], {width: 600, height: 60}),
        );
        steps.forEach((step) => applyRandomStep(editor.history, step));

        editor.preview(...getStepRecipes(editor.getDocument(), previewedStep));

        expect(await measureCacheError(editor)).toBeLessThanOrEqual(3);
      },
    ),
    {seed: 1, numRuns: 20, endOnFailure: true},
  );
});

it('renders no tiles while a middle layer of 1,000 is dragged', async () => {
  const layers = createRange(0, 1000).map((index) =>
    createRectangleLayer({x: index % 90, width: 10}),
  );
  const editor = await openTestEditor(createTestDocument(layers));
  const previewOffset = (x) =>
    editor.preview((draft) =>
      transformLayers(draft, {
        layerIds: [layers[500].id],
        matrix: createTranslation(x, 0),
      }),
    );
  previewOffset(1);
  await readCanvas(editor);
  const {completedJobCount} = editor.renderer.scheduler;

  for (const x of createRange(2, 10)) {
    previewOffset(x);
    await readCanvas(editor);
  }

  expect(editor.renderer.scheduler.completedJobCount).toBe(completedJobCount);
});

it('returns to its baseline of cached bytes and Skia objects after 100 zoom cycles on a photo', async () => {
  const app = createApp(await createNodeServices());
  const countLiveObjects = trackLiveObjects(app.services.graphics);
  const editor = await openTestEditor(async (assetStore) => {
    const image = drawRasterImage(
      app.services.graphics,
      {width: 3000, height: 2000},
      (canvas) => canvas.clear(Float32Array.of(1, 0, 0, 1)),
    );
    const asset = await assetStore.writeImage(image);
    image.dispose();
    return createTestDocument(
      [createImageLayer({assetId: asset.id, transform: createScale(0.05)})],
      {assets: new Map([[asset.id, asset]])},
    );
  }, app);
  async function runZoomCycle(index) {
    for (const scale of [4 + index / 10000, 1 / (4 + index / 10000)]) {
      editor.viewport.applyGesture(
        applyAboutPivot(createScale(scale), {x: 50, y: 50}),
      );
      editor.viewport.endGesture({isCancelled: false});
      await readCanvas(editor);
    }
  }
  await editor.persistence.saveNow();
  for (const index of createRange(-5, 0)) await runZoomCycle(index);
  const baseline = {
    byteSize: editor.renderer.getCachedByteSize(),
    objectCount: countLiveObjects(),
  };

  for (const index of createRange(0, 100)) await runZoomCycle(index);

  expect(editor.renderer.getCachedByteSize()).toBeLessThanOrEqual(
    1.1 * baseline.byteSize,
  );
  expect(countLiveObjects()).toBeLessThanOrEqual(1.1 * baseline.objectCount);
});

it('completes a save that starts before layout and ends after unmount, without an empty surface', async () => {
  const app = createApp(await createNodeServices());
  const surfaceSpies = ['createSurface', 'createRasterSurface'].map((name) =>
    jest.spyOn(app.services.graphics, name),
  );
  const {id} = await app.repository.addDocument(() =>
    createTestDocument([createRectangleLayer()], {width: 5000, height: 1}),
  );
  const editor = await openEditor({app, documentId: id, studios: STUDIOS});
  editor.viewport.setSize({width: 0, height: 0, pixelRatio: 3});
  editor.execute('Rename', (draft) => Object.assign(draft, {name: 'Saved'}));

  const [isSaved] = await Promise.all([
    editor.persistence.saveNow(),
    editor.close(),
  ]);

  expect(isSaved).toBe(true);
  expect(
    Math.min(...surfaceSpies.flatMap((spy) => spy.mock.calls.flat())),
  ).toBe(1);
});

it('draws the other layers when one cannot be drawn', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  const asset = {
    id: 'missing',
    width: 100,
    height: 100,
    storedPath: 'assets/missing',
  };
  const layers = [
    createImageLayer({assetId: asset.id, name: 'Lost'}),
    createRectangleLayer({color: [255, 0, 0]}),
  ];
  const editor = await openTestEditor(
    createTestDocument(layers, {assets: new Map([[asset.id, asset]])}),
  );

  expect((await readCanvas(editor)).getPixel(50, 50)).toEqual([255, 0, 0, 255]);
  expect(getMessage(editor)).toBe('The layer “Lost” could not be drawn.');
});

it('draws the other layers when the bounds of one cannot be computed', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  const editor = await openTestEditor(
    createTestDocument([
      createImageLayer({assetId: 'unknown'}),
      createRectangleLayer({color: [255, 0, 0]}),
    ]),
  );

  expect((await readCanvas(editor)).getPixel(50, 50)).toEqual([255, 0, 0, 255]);
});
