import {Select} from '../../components';
import {useEditor} from '../../editor';
import {usePhotoState} from './photo-store';

/** Chooses the method of a tool from createMethodTool. */
export default function MethodSelect({label, field, methods}) {
  const editor = useEditor();
  const [state, setState] = usePhotoState();

  function selectMethod(value) {
    setState({[field]: value});
    editor.selectTool(editor.store.getState().toolDefinition);
  }

  return (
    <Select
      label={label}
      value={state[field]}
      options={methods}
      onChange={selectMethod}
    />
  );
}
