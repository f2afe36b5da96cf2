import {useStore} from 'zustand';

import {Button, IconButton, Label} from '../../../components';
import {getFrameStory, unlinkTextFrame} from '../../../document';
import {moveTool, useEditor, useEditorState} from '../../../editor';
import {autoflowWithProgress} from '../../../editor/text';
import {createLinkStore, getLinkSource} from './link-store';

const styles = {
  hint: {flex: 1},
};

export default function LinkOptions() {
  const editor = useEditor();
  const document = useEditorState((state) => state.document);
  useStore(editor.getResource(createLinkStore));
  const source = getLinkSource(editor);
  if (!source)
    return (
      <Label variant="caption">Tap the frame whose text should continue.</Label>
    );
  const story = getFrameStory(document, source.id);
  return (
    <>
      <Label variant="caption" style={styles.hint}>
        {'Tap or draw\nthe next frame.'}
      </Label>
      <Button
        variant="flat"
        label="Autoflow"
        onPress={() => autoflowWithProgress(editor, story.id)}
      />
      <Button
        variant="flat"
        label="Unlink"
        disabled={story.frameIds.length === 1}
        onPress={() =>
          editor.execute('Unlink frames', (draft) =>
            // The last frame has no link after it, so the one before it is cut.
            unlinkTextFrame(draft, {
              frameId:
                story.frameIds.at(-1) === source.id
                  ? story.frameIds.at(-2)
                  : source.id,
            }),
          )
        }
      />
      <IconButton
        icon="check"
        label="Finish linking"
        isSelected
        onPress={() => editor.selectTool(moveTool)}
      />
    </>
  );
}
