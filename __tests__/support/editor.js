import {createNodeServices} from '../../dev/stand-ins/node-services';
import {openEditor} from '../../lib/editor';
import {createTranslation} from '../../lib/geometry';
import {drawRasterImage} from '../../lib/render';
import {createApp} from '../../lib/stores';
import {STUDIOS} from '../../lib/studios';
import {createTestDocument} from './documents';
import {takePixels} from './pixels';

const openEditors = [];

afterEach(() =>
  Promise.all(openEditors.splice(0).map((editor) => editor.close())),
);

/**
 * Opens a document, or the result of `buildDocument(assetStore)`, without React. One point on the
 * screen is one pixel of the first spread.
 */
export async function openTestEditor(
  document = createTestDocument(),
  givenApp = null,
) {
  const app = givenApp ?? createApp(await createNodeServices());
  const {id} = await app.repository.addDocument(
    typeof document === 'function' ? document : () => document,
  );
  const editor = await openEditor({app, documentId: id, studios: STUDIOS});
  const {x, y, width, height} = editor.getActiveSpread();
  editor.viewport.setSize({width, height, pixelRatio: 1});
  editor.viewport.setMatrix(createTranslation(-x, -y));
  openEditors.push(editor);
  return editor;
}

export function selectTool(editor, studioId, toolId) {
  editor.selectStudio(studioId);
  editor.selectTool(
    editor.store.getState().studio.tools.find(({id}) => id === toolId),
  );
}

export function sendSample(editor, phase, fields) {
  editor.handlePointerSamples([
    {
      pointerId: 1,
      pointerType: 'pen',
      x: 50,
      y: 50,
      pressure: 1,
      tiltDeg: 0,
      azimuthDeg: 0,
      rollDeg: 0,
      contactSize: 20,
      time: 0,
      phase,
      ...fields,
    },
  ]);
}

/** Drags through `points`, or taps at a single one. `fields` apply to every sample. */
export function dragPointer(editor, points, fields) {
  points.forEach((point, index) =>
    sendSample(editor, index === 0 ? 'down' : 'move', {...fields, ...point}),
  );
  sendSample(editor, 'up', {...fields, ...points.at(-1)});
}

/** Returns the pixels of the canvas, without overlays, once its tiles are current. */
export async function readCanvas(editor) {
  await editor.renderer.waitUntilIdle();
  const picture = editor.renderer.recordFrame();
  const image = drawRasterImage(
    editor.services.graphics,
    editor.viewport.size,
    (canvas) => canvas.drawPicture(picture),
  );
  picture.dispose();
  return takePixels(image);
}

export function getMessage(editor) {
  return editor.app.messageStore.getState().message?.text;
}
