import {IconButton} from '../../../components';
import {locatePage, updateLayer} from '../../../document';
import {useEditor} from '../../../editor';

function previewOriginal(editor) {
  const document = editor.getDocument();
  const edits = [...document.layers.values()].filter(
    ({type, params, pageId}) =>
      (type === 'adjustment' || type === 'ai-result' || params.isRetouch) &&
      locatePage(document, pageId).spread === editor.getActiveSpread(),
  );
  editor.preview((draft) =>
    edits.forEach(({id}) => updateLayer(draft, {layerId: id, visible: false})),
  );
}

/** Hides the adjustments, filters and retouching of the spread while it is held. */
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
