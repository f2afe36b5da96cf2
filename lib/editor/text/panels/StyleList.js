import {useState} from 'react';
import {View} from 'react-native';

import {
  Button,
  IconButton,
  Label,
  NameDialog,
  Row,
  Section,
  Touchable,
  useColors,
} from '../../../components';
import {
  addTextStyle,
  applyCharacterStyle,
  applyParagraphStyle,
  createTextStyle,
} from '../../../document';
import {useEditor, useEditorState} from '../../editor-context';
import {editSelectedText} from '../text-selection';
import StylePanel from './StylePanel';

const COLLECTIONS = {
  paragraphStyles: {
    noun: 'paragraph style',
    applyStyle: applyParagraphStyle,
    getCurrent: ({paragraph, run}) => ({
      styleId: paragraph.styleId,
      format: {...paragraph.format, ...run.format},
    }),
  },
  characterStyles: {
    noun: 'character style',
    applyStyle: applyCharacterStyle,
    getCurrent: ({run}) => run,
  },
};

const styles = {
  choice: {flex: 1, justifyContent: 'center', paddingHorizontal: 12},
};

/** Applies, creates and opens the styles of `collection`. A new style takes the look of `selectedText`. */
export default function StyleList({collection, selectedText}) {
  const editor = useEditor();
  const colors = useColors();
  const textStyles = useEditorState(({document}) => document[collection]);
  const [isNaming, setIsNaming] = useState(false);
  const {noun, applyStyle, getCurrent} = COLLECTIONS[collection];
  const current = getCurrent(selectedText);

  function createStyle(name) {
    const style = createTextStyle({
      name,
      basedOnId: current.styleId,
      format: current.format,
    });
    setIsNaming(false);
    editSelectedText(
      editor,
      'New style',
      applyStyle,
      {styleId: style.id},
      (draft) => addTextStyle(draft, {collection, style}),
    );
  }

  function renderStyle({id: styleId, name, basedOnId}) {
    const isSelected = styleId === current.styleId;
    const openStyle = () =>
      editor.openPanel(StylePanel, {
        collection,
        styleId,
        previousPanel: editor.store.getState().panel,
      });
    return (
      <Row
        key={styleId}
        style={isSelected && {backgroundColor: colors.selected}}>
        <Touchable
          aria-label={name}
          aria-selected={isSelected}
          style={styles.choice}
          onPress={() =>
            editSelectedText(editor, 'Apply style', applyStyle, {styleId})
          }>
          <Label numberOfLines={1}>{name}</Label>
          {textStyles.has(basedOnId) && (
            <Label variant="caption" numberOfLines={1}>
              Based on {textStyles.get(basedOnId).name}
            </Label>
          )}
        </Touchable>
        {styleId && (
          <IconButton
            icon="pencil-outline"
            label={`Edit ${name}`}
            onPress={openStyle}
          />
        )}
      </Row>
    );
  }

  const sortedStyles = [...textStyles.values()].sort((first, second) =>
    first.name.localeCompare(second.name),
  );
  return (
    <Section title={`${noun}s`}>
      <View>
        {[{id: null, name: `No ${noun}`}, ...sortedStyles].map(renderStyle)}
      </View>
      <Button
        variant="flat"
        icon="plus"
        label={`New ${noun}`}
        onPress={() => setIsNaming(true)}
      />
      {isNaming && (
        <NameDialog
          title={`New ${noun}`}
          confirmLabel="Create"
          onConfirm={createStyle}
          onCancel={() => setIsNaming(false)}
        />
      )}
    </Section>
  );
}
