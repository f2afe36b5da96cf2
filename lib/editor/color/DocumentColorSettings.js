import {useStore} from 'zustand';

import {
  COLOR_MODE_OPTIONS,
  PickerField,
  PressProfileField,
  RENDERING_INTENT_OPTIONS,
  SwitchField,
} from '../../components';
import {useEditor, useEditorState} from '../editor-context';
import {choosePressProfile} from './color-actions';
import {createProofStore} from './proof-store';

export default function DocumentColorSettings() {
  const editor = useEditor();
  const document = useEditorState((state) => state.document);
  const proofStore = editor.getResource(createProofStore);
  const proof = useStore(proofStore);
  const changeSettings = (fields) =>
    editor.execute('Color settings', (draft) => {
      Object.assign(draft, fields);
    });
  return (
    <>
      <SwitchField
        label="CMYK preview"
        description="Shows colors as they will print."
        value={proof.showsPrintColors}
        onChange={(showsPrintColors) => proofStore.setState({showsPrintColors})}
      />
      <SwitchField
        label="Out-of-gamut warning"
        description="Grays out colors that the press cannot print."
        value={proof.showsGamutWarning}
        onChange={(showsGamutWarning) =>
          proofStore.setState({showsGamutWarning})
        }
      />
      <PickerField
        label="Color mode"
        value={document.colorMode}
        options={COLOR_MODE_OPTIONS}
        onChange={(colorMode) => changeSettings({colorMode})}
      />
      <PressProfileField
        value={document.iccProfile}
        document={document}
        onChange={(profileId) =>
          editor.trackPendingEdit(choosePressProfile(editor, profileId))
        }
      />
      <PickerField
        label="Rendering intent"
        value={document.renderingIntent}
        options={RENDERING_INTENT_OPTIONS}
        onChange={(renderingIntent) => changeSettings({renderingIntent})}
      />
      <SwitchField
        label="Black point compensation"
        description="Keeps shadow detail when RGB is converted."
        value={document.blackPointCompensation}
        onChange={(blackPointCompensation) =>
          changeSettings({blackPointCompensation})
        }
      />
    </>
  );
}
