import {createNodeServices} from '../../dev/stand-ins/node-services';
import {createImageLayer} from '../../lib/document';
import {createApp} from '../../lib/stores';
import {getPhotoStore} from '../../lib/studios/photo/photo-store';
import {createTestDocument} from './documents';
import {dragPointer, openTestEditor, selectTool} from './editor';
import {encodePixels} from './pixels';
import {renderPage} from './rendering';

/** Opens one image layer, whose `getPixel(x, y)` returns `[red, green, blue]`, below `layers`. */
export async function openPhotoEditor({
  width = 100,
  height = 100,
  getPixel,
  layers = [],
}) {
  const app = createApp(await createNodeServices());
  const bytes = encodePixels(app.services.graphics, {
    width,
    height,
    getPixel: (x, y) => [...getPixel(x, y), 255],
  });
  return openTestEditor(async (assetStore) => {
    const asset = await assetStore.writeBytes(bytes, {
      format: 'png',
      width,
      height,
    });
    return createTestDocument(
      [createImageLayer({assetId: asset.id}), ...layers],
      {width, height, assets: new Map([[asset.id, asset]])},
    );
  }, app);
}

/** Drags a tool of the Photo studio, and waits for its edit. With `settings`, it selects the tool anew. */
export async function applyPhotoTool(editor, toolId, points, settings) {
  getPhotoStore(editor).setState({...settings});
  if (settings || editor.store.getState().toolDefinition.id !== toolId)
    selectTool(editor, 'photo', toolId);
  dragPointer(editor, points);
  await editor.pendingEdits;
}

export function renderEditorPage(editor) {
  return renderPage(editor.getDocument(), {
    services: editor.services,
    assetStore: editor.assetStore,
  });
}
