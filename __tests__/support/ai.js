import {createNodeServices} from '../../dev/stand-ins/node-services';
import {createImageLayer} from '../../lib/document';
import {createApp} from '../../lib/stores';
import {createJobRunner} from '../../lib/studios/ai/job-runner';
import {TEST_LOGINS, signInAs} from './account';
import {createTestDocument} from './documents';
import {openTestEditor} from './editor';
import {encodePixels} from './pixels';

export const PHOTO_ID = 'photo';

/**
 * Opens a solid photo as a premium user. The fake server adds 100 to each of its
 * channels, or cuts out the oval that fills it.
 */
export async function openPhoto({
  pixel = [40, 80, 120, 255],
  size = {width: 100, height: 100},
  fields,
  otherLayers = [],
  createPhoto = createImageLayer,
} = {}) {
  const app = createApp(await createNodeServices());
  await signInAs(app, TEST_LOGINS.premium);

  const bytes = encodePixels(app.services.graphics, {
    ...size,
    getPixel: () => pixel,
  });
  const editor = await openTestEditor(async (assetStore) => {
    const asset = await assetStore.writeBytes(bytes, {format: 'png', ...size});
    return createTestDocument(
      [
        createPhoto({id: PHOTO_ID, assetId: asset.id, ...fields}),
        ...otherLayers,
      ],
      {
        assets: new Map([[asset.id, asset]]),
      },
    );
  }, app);
  const runner = editor.getResource(createJobRunner);
  const startJob = (tool = 'denoise', strength = 100, layerId = PHOTO_ID) =>
    runner.startJob({layerId, tool, strength});

  /** Resolves to the new layer. */
  async function applyTool(...jobArguments) {
    await startJob(...jobArguments);
    runner.applyResult();
    return editor.getSelectedLayers()[0];
  }
  return {
    editor,
    runner,
    startJob,
    applyTool,
    fakeServer: app.services.fakeServer,
  };
}
