import {useStore} from 'zustand';

import {Button} from '../../../components';
import {
  DrawingToggle,
  SnappingToggle,
  useEditor,
  useEditorState,
} from '../../../editor';
import {
  closePenPath,
  createPenStore,
  finishPenPath,
  getPenPath,
} from './pen-path';

export default function PenOptions() {
  const editor = useEditor();
  useStore(editor.getResource(createPenStore));
  const nodeCount = useEditorState(() => getPenPath(editor).nodes.length);
  return (
    <>
      <Button
        variant="flat"
        label="Finish"
        disabled={nodeCount === 0}
        onPress={() => finishPenPath(editor)}
      />
      <Button
        variant="flat"
        label="Close path"
        disabled={nodeCount < 2}
        onPress={() => closePenPath(editor)}
      />
      <DrawingToggle name="fillsPaths" />
      <DrawingToggle name="usesAngleSteps" />
      <SnappingToggle />
    </>
  );
}
