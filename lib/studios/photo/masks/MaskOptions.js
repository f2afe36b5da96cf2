import {IconButton} from '../../../components';
import {updateLayer} from '../../../document';
import {useEditor, useEditorState} from '../../../editor';
import MethodSelect from '../MethodSelect';
import {usePhotoState} from '../photo-store';
import {MASK_METHODS} from './mask-tools';
import {findMask} from './painted-mask';

export default function MaskOptions() {
  const editor = useEditor();
  const [{showsMaskOverlay}, setState] = usePhotoState();
  const mask = useEditorState(() => findMask(editor));
  const updateMask = (action, fields) =>
    editor.execute(action, (draft) =>
      updateLayer(draft, {layerId: mask.id, ...fields}),
    );
  return (
    <>
      <MethodSelect
        label="Mask method"
        field="maskMethod"
        methods={MASK_METHODS}
      />
      <IconButton
        icon="invert-colors"
        label="Invert mask"
        disabled={!mask}
        onPress={() =>
          updateMask('Invert mask', {
            maskSettings: {
              ...mask.maskSettings,
              isInverted: !mask.maskSettings.isInverted,
            },
          })
        }
      />
      <IconButton
        icon="circle-off-outline"
        label="Disable mask"
        disabled={!mask}
        isSelected={mask?.visible === false}
        onPress={() =>
          updateMask(mask.visible ? 'Disable mask' : 'Enable mask', {
            visible: !mask.visible,
          })
        }
      />
      <IconButton
        icon="eye-circle-outline"
        label="Show mask as overlay"
        isSelected={showsMaskOverlay}
        onPress={() => setState({showsMaskOverlay: !showsMaskOverlay})}
      />
    </>
  );
}
