import {useState} from 'react';
import {View} from 'react-native';

import {Button, EmptyState, Label, Row} from '../../../components';
import {listMissingFonts} from '../../../text';
import {useEditor, useEditorState} from '../../editor-context';
import Panel from '../../panels/Panel';
import FontDialog from './FontDialog';

const styles = {
  description: {flex: 1},
};

/** Lists the fonts that the document names but does not have, and lets the user choose their substitutes. */
export default function MissingFontsPanel() {
  const editor = useEditor();
  const missingFonts = listMissingFonts(
    useEditorState(({document}) => document),
    editor.services,
  );
  const [editedFont, setEditedFont] = useState(null);
  const setSubstitute = (family, recipe) =>
    editor.execute('Substitute font', recipe, (draft) =>
      draft.fontSubstitutes.set(editedFont.fontFamily, family),
    );
  return (
    <Panel title="Missing fonts">
      {missingFonts.length === 0 ? (
        <EmptyState
          icon="check-circle-outline"
          title="No fonts are missing"
          message="All text is shown in its own font."
        />
      ) : (
        <Label variant="caption">
          Choose a substitute, or import the font. The text keeps the name of
          its own font.
        </Label>
      )}
      {missingFonts.map((font) => (
        <Row key={font.fontFamily}>
          <View style={styles.description}>
            <Label numberOfLines={1}>{font.fontFamily}</Label>
            <Label variant="caption">
              Shown in {font.substituteFamily}
              {font.hasSameMetrics && ', which has the same widths'}
            </Label>
          </View>
          <Button
            variant="flat"
            label="Change"
            aria-label={`Change ${font.fontFamily}`}
            onPress={() => setEditedFont(font)}
          />
        </Row>
      ))}
      {editedFont && (
        <FontDialog
          title={`In place of ${editedFont.fontFamily}`}
          family={editedFont.substituteFamily}
          onChoose={setSubstitute}
          onClose={() => setEditedFont(null)}
        />
      )}
    </Panel>
  );
}
