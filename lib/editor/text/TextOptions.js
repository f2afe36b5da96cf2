import {Button, IconButton, Label, MenuButton} from '../../components';
import {LINE_BREAK, PAGE_NUMBER_FIELD, isRangeEmpty} from '../../document';
import {useEditor} from '../editor-context';
import {moveTool} from '../move-tool';
import TextPanel from './panels/TextPanel';
import {copyText, cutText, insertText, pasteText} from './text-clipboard';
import {pickAndPlaceTextFile} from './text-flow-dialogs';
import {useSelectedText, useTextSessionState} from './text-hooks';
import {getEmphasisToggles, setCharacterFormat} from './text-selection';
import {getTextSession} from './text-session';

const SPECIAL_CHARACTERS = [
  {label: 'Page number', icon: 'pound', text: PAGE_NUMBER_FIELD},
  {label: 'Tab', icon: 'keyboard-tab', text: '\t'},
  {label: 'Line break', icon: 'keyboard-return', text: LINE_BREAK},
  {label: 'No-break space', icon: 'keyboard-space', text: '\u00a0'},
  {label: 'Optional hyphen', icon: 'minus', text: '\u00ad'},
];

const styles = {
  hint: {flex: 1},
  done: {marginLeft: 'auto'},
};

function getEditItems(editor) {
  const session = getTextSession(editor);
  const {range} = session.store.getState();
  const disabled = !range || isRangeEmpty(range);
  return [
    {
      label: 'Cut',
      icon: 'content-cut',
      disabled,
      onPress: () => cutText(editor),
    },
    {
      label: 'Copy',
      icon: 'content-copy',
      disabled,
      onPress: () => copyText(editor),
    },
    {
      label: 'Paste',
      icon: 'content-paste',
      onPress: () =>
        pasteText(editor).catch((error) => editor.showError(error)),
    },
    {
      label: 'Select all',
      icon: 'select-all',
      onPress: () => session.selectAll(),
    },
  ];
}

function getInsertItems(editor) {
  return [
    ...SPECIAL_CHARACTERS.map(({label, icon, text}) => ({
      label,
      icon,
      onPress: () => insertText(editor, label, text),
    })),
    {
      label: 'Text file',
      icon: 'file-document-outline',
      onPress: () => pickAndPlaceTextFile(editor),
    },
  ];
}

export default function TextOptions() {
  const editor = useEditor();
  const session = getTextSession(editor);
  const isEditing = useTextSessionState(({storyId}) => storyId !== null);
  const selectedText = useSelectedText();
  if (!isEditing || !selectedText) {
    return (
      <>
        <Label variant="caption" style={styles.hint}>
          {'Tap for a headline.\nDrag for a frame.'}
        </Label>
        <Button
          variant="flat"
          icon="file-document-outline"
          label="Place text file"
          onPress={() => pickAndPlaceTextFile(editor)}
        />
      </>
    );
  }

  const keepKeyboard = (onPress) => () => {
    onPress();
    session.requestKeyboard();
  };
  const createItemGetter = (getItems) => () =>
    getItems(editor).map((item) => ({
      ...item,
      onPress: keepKeyboard(item.onPress),
    }));
  return (
    <>
      <IconButton
        icon="format-font"
        label="Format text"
        onPress={() => editor.openPanel(TextPanel)}
      />
      {getEmphasisToggles(selectedText.format).map(({change, ...toggle}) => (
        <IconButton
          key={toggle.label}
          {...toggle}
          onPress={keepKeyboard(() => setCharacterFormat(editor, change))}
        />
      ))}
      <MenuButton
        icon="content-paste"
        label="Edit text"
        getItems={createItemGetter(getEditItems)}
      />
      <MenuButton
        icon="plus-box-outline"
        label="Insert"
        getItems={createItemGetter(getInsertItems)}
      />
      <IconButton
        icon="check"
        label="Finish typing"
        isSelected
        onPress={() => editor.selectTool(moveTool)}
        style={styles.done}
      />
    </>
  );
}
