import {IconButton} from '../../../components';
import {
  DEFAULT_DEVELOP_SETTINGS,
  isRawLayer,
  locatePage,
  updateLayer,
} from '../../../document';
import {useEditor} from '../../../editor';

function previewOriginal(editor) {
  const document = editor.getDocument();
  const layers = [...document.layers.values()].filter(
    ({pageId}) =>
      locatePage(document, pageId).spread === editor.getActiveSpread(),
  );
  const edits = layers.filter(
    ({type, params}) =>
      type === 'adjustment' || type === 'ai-result' || params.isRetouch,
  );
  editor.preview((draft) => {
    edits.forEach(({id}) => updateLayer(draft, {layerId: id, visible: false}));
    layers.filter(isRawLayer).forEach(({id, params}) =>
      updateLayer(draft, {
        layerId: id,
        params: {...params, settings: DEFAULT_DEVELOP_SETTINGS},
      }),
    );
  });
}

/** Shows the spread without its adjustments, retouching and develop settings while it is held. */
export default function CompareButton() {
  const editor = useEditor();
  return (
    <IconButton
      icon="compare"
      label="Hold to see the original"
      onPressIn={() => previewOriginal(editor)}
      onPressOut={() => editor.cancelPreview()}
      onLongPress={undefined}
    />
  );
}
