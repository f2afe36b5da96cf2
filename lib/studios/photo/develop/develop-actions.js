import {createStore} from 'zustand';

import {
  DEFAULT_DEVELOP_SETTINGS,
  getLayerMatrix,
  isLayerLocked,
  isRawLayer,
  locatePage,
} from '../../../document';
import {pickCanvasColor} from '../../../editor';
import {invertMatrix, transformPoint} from '../../../geometry';
import {measureWhiteBalance} from '../../../render';

/** An app resource, so that settings can be pasted into another document. */
function createCopiedSettingsStore() {
  return createStore(() => ({settings: null}));
}

/** Returns the selected RAW photo or RAW preview, or else the first unlocked one on the active spread. */
export function findDevelopedLayer(editor) {
  const document = editor.getDocument();
  const isFromCamera = (layer) =>
    (isRawLayer(layer) ||
      document.assets.get(layer.params.assetId)?.isRawPreview) &&
    !isLayerLocked(document, layer.id);
  return (
    editor.getSelectedLayers().find(isFromCamera) ??
    [...document.layers.values()].find(
      (layer) =>
        layer.type === 'image' &&
        isFromCamera(layer) &&
        locatePage(document, layer.pageId).spread === editor.getActiveSpread(),
    )
  );
}

export function updateDevelopSettings(draft, layerId, fields) {
  Object.assign(draft.layers.get(layerId).params.settings, fields);
}

export function resetDevelopSettings(editor, layer) {
  editor.execute('Reset develop settings', (draft) =>
    updateDevelopSettings(draft, layer.id, DEFAULT_DEVELOP_SETTINGS),
  );
}

export function getDevelopMenuItems(editor, layer) {
  const store = editor.app.getResource(createCopiedSettingsStore);
  const {settings} = store.getState();
  const showsClipping =
    editor.renderer.viewOptions.clippingLayerId === layer.id;
  return [
    {
      label: 'Copy settings',
      icon: 'content-copy',
      onPress: () => store.setState({settings: layer.params.settings}),
    },
    {
      label: 'Paste settings',
      icon: 'content-paste',
      disabled: !settings,
      onPress: () =>
        editor.execute('Paste develop settings', (draft) =>
          updateDevelopSettings(draft, layer.id, settings),
        ),
    },
    {
      label: showsClipping
        ? 'Hide clipping warnings'
        : 'Show clipping warnings',
      icon: 'alert-outline',
      onPress: () =>
        editor.renderer.setViewOptions({
          clippingLayerId: showsClipping ? null : layer.id,
        }),
    },
  ];
}

export async function pickWhiteBalance(editor, layerId) {
  const result = await pickCanvasColor(editor, {
    prompt: 'Touch something gray or white',
  });
  const document = editor.getDocument();
  if (!result || !document.layers.has(layerId)) return;
  const point = transformPoint(
    invertMatrix(getLayerMatrix(document, layerId)),
    result.event,
  );
  const whiteBalance = await measureWhiteBalance(
    editor.context,
    document.layers.get(layerId),
    point,
  );
  if (whiteBalance)
    editor.execute('White balance', (draft) =>
      updateDevelopSettings(draft, layerId, {whiteBalance}),
    );
  else
    editor.showMessage('That spot is too bright or too dark. Try a gray one.');
}
