import {NameDialog} from '../../components';
import {updateLayer} from '../../document';
import {useEditor} from '../editor-context';

export default function RenameLayerDialog({layer, onClose}) {
  const editor = useEditor();

  function renameLayer(name) {
    editor.execute('Rename layer', (draft) =>
      updateLayer(draft, {layerId: layer.id, name}),
    );
    onClose();
  }

  return (
    <NameDialog
      title="Rename layer"
      initialName={layer.name}
      onConfirm={renameLayer}
      onCancel={onClose}
    />
  );
}
