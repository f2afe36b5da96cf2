import {useState} from 'react';
import {View} from 'react-native';

import {
  Button,
  Dialog,
  ErrorNotice,
  Label,
  Touchable,
  useColors,
} from '../../../components';
import {getUserMessage} from '../../../runtime';
import {findFontFace} from '../../../text';
import {useEditor} from '../../editor-context';
import {
  copyLibraryFamily,
  importFontFile,
  listAvailableFaces,
} from '../font-library';
import FontSample from './FontSample';

const styles = {
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 8,
  },
  name: {flex: 1},
};

function listRegularFaces(editor) {
  const faces = listAvailableFaces(editor);
  return [...new Set(faces.map(({family}) => family))]
    .sort((first, second) => first.localeCompare(second))
    .map((fontFamily) => findFontFace(faces, {fontFamily}).face);
}

/** Calls `onChoose(family, recipe)`. The recipe adds the files of an imported family to the document. */
export default function FontDialog({
  title = 'Font',
  family,
  onChoose,
  onClose,
}) {
  const editor = useEditor();
  const colors = useColors();
  const [faces] = useState(() => listRegularFaces(editor));
  const [errorMessage, setErrorMessage] = useState(null);
  const showFailure = (error) =>
    setErrorMessage(
      getUserMessage(error, 'Could not add this font. Storage may be full.'),
    );

  async function chooseFamily(chosenFamily) {
    const recipe = await copyLibraryFamily(editor, chosenFamily);
    onClose();
    onChoose(chosenFamily, recipe);
  }

  async function importFont() {
    const file = await editor.services.filePicker.pickFile();
    if (file) await chooseFamily(await importFontFile(editor.app, file));
  }

  const actions = (
    <>
      {errorMessage && <ErrorNotice message={errorMessage} />}
      <Button
        icon="tray-arrow-down"
        label="Import font"
        onPress={() => importFont().catch(showFailure)}
      />
      <Button label="Cancel" onPress={onClose} />
    </>
  );
  return (
    <Dialog title={title} actions={actions} onDismiss={onClose}>
      <View>
        {faces.map((face) => (
          <Touchable
            key={face.id}
            aria-label={face.family}
            aria-selected={face.family === family}
            onPress={() => chooseFamily(face.family).catch(showFailure)}
            style={[
              styles.row,
              face.family === family && {backgroundColor: colors.selected},
            ]}>
            <Label numberOfLines={1} style={styles.name}>
              {face.family}
            </Label>
            <FontSample face={face} />
          </Touchable>
        ))}
      </View>
    </Dialog>
  );
}
