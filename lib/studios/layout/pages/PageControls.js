import {
  IconButton,
  Label,
  NumberField,
  Row,
  SwitchField,
  TextField,
} from '../../../components';
import {createSection, deletePage, updatePages} from '../../../document';
import {useEditor} from '../../../editor';
import {FieldGrid, SelectField} from '../../../editor/text';
import SpreadList from './SpreadList';
import {
  addPageAfter,
  duplicatePage,
  reorderPage,
  useActivePage,
} from './page-actions';

const MAX_START_NUMBER = 9999;
const MAX_PREFIX_LENGTH = 8;
const NUMBER_STYLE_OPTIONS = [
  {value: 'arabic', label: '1, 2, 3'},
  {value: 'lowerRoman', label: 'i, ii, iii'},
  {value: 'upperRoman', label: 'I, II, III'},
  {value: 'lowerLetters', label: 'a, b, c'},
  {value: 'upperLetters', label: 'A, B, C'},
];

const styles = {
  actions: {justifyContent: 'space-between'},
};

function SectionControls({page: {id, section}, pageIndex}) {
  const editor = useEditor();
  const setSection = (value) =>
    editor.execute('Page numbering', (draft) =>
      updatePages(draft, {pageIds: [id], section: value}),
    );
  return (
    <>
      <SwitchField
        label="Restart numbering here"
        value={Boolean(section)}
        onChange={(isOn) => setSection(isOn ? createSection() : null)}
      />
      {section && (
        <>
          <NumberField
            label="First number"
            min={1}
            max={MAX_START_NUMBER}
            value={section.startNumber ?? pageIndex + 1}
            onCommit={(number) =>
              setSection({...section, startNumber: Math.round(number)})
            }
          />
          <SelectField
            label="Number style"
            value={section.numberStyle}
            options={NUMBER_STYLE_OPTIONS}
            onChange={(numberStyle) => setSection({...section, numberStyle})}
          />
          <TextField
            label="Prefix"
            maxLength={MAX_PREFIX_LENGTH}
            autoCorrect={false}
            value={section.prefix}
            onChangeText={(prefix) => setSection({...section, prefix})}
          />
        </>
      )}
    </>
  );
}

/** Goes to, adds, copies, moves, deletes and renumbers pages. */
export default function PageControls() {
  const editor = useEditor();
  const {
    document: {pages},
    page,
    pageIndex,
  } = useActivePage();
  const numberProps = {min: 1, max: pages.length, value: pageIndex + 1};

  function deleteActivePage() {
    if (
      editor.execute('Delete page', (draft) => deletePage(draft, {pageIndex}))
    )
      editor.showMessage(
        `Page ${pageIndex + 1} was deleted. Undo brings it back.`,
      );
  }

  return (
    <>
      <SpreadList />
      {pageIndex < 0 ? (
        <Label variant="caption">
          A master is shown. Tap a page to go back to it.
        </Label>
      ) : (
        <>
          <Row style={styles.actions}>
            <IconButton
              icon="file-plus-outline"
              label="Insert page"
              onPress={() => addPageAfter(editor, pageIndex)}
            />
            <IconButton
              icon="content-duplicate"
              label="Duplicate page"
              onPress={() => duplicatePage(editor, pageIndex)}
            />
            <IconButton
              icon="arrow-left-bold-box-outline"
              label="Move page earlier"
              disabled={pageIndex === 0}
              onPress={() => reorderPage(editor, pageIndex, pageIndex - 1)}
            />
            <IconButton
              icon="arrow-right-bold-box-outline"
              label="Move page later"
              disabled={pageIndex === pages.length - 1}
              onPress={() => reorderPage(editor, pageIndex, pageIndex + 1)}
            />
            <IconButton
              icon="trash-can-outline"
              label="Delete page"
              onPress={deleteActivePage}
            />
          </Row>
          <FieldGrid>
            <NumberField
              {...numberProps}
              label="Go to"
              onCommit={(number) =>
                editor.viewport.showPage(pages[Math.round(number) - 1].id)
              }
            />
            <NumberField
              {...numberProps}
              label="Move to"
              onCommit={(number) =>
                reorderPage(editor, pageIndex, Math.round(number) - 1)
              }
            />
          </FieldGrid>
          <SectionControls page={page} pageIndex={pageIndex} />
        </>
      )}
    </>
  );
}
