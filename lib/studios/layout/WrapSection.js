import {LengthField, Section} from '../../components';
import {MAX_PAGE_SIZE_PX, createTextWrap} from '../../document';
import {
  updateSelection,
  useDocumentUnits,
  useEditor,
  useEditorState,
} from '../../editor';
import {SelectField, getBodyFontSize} from '../../editor/text';

const MODE_OPTIONS = [
  {value: null, label: 'None'},
  {value: 'bounds', label: 'Around its box'},
  {value: 'shape', label: 'Around its shape'},
  {value: 'jump', label: 'Above and below'},
];

export default function WrapSection({layers: [{textWrap}]}) {
  const editor = useEditor();
  const units = useDocumentUnits();
  const hasText = useEditorState(({document}) => document.stories.size > 0);
  if (!hasText) return null;
  const offset = textWrap?.offset ?? getBodyFontSize(editor.getDocument());
  const setWrap = (fields) =>
    updateSelection(editor, 'Text wrap', {
      textWrap: fields.mode && createTextWrap(fields),
    });
  return (
    <Section>
      <SelectField
        label="Text wrap"
        value={textWrap?.mode ?? null}
        options={MODE_OPTIONS}
        onChange={(mode) => setWrap({mode, offset})}
      />
      {textWrap && (
        <LengthField
          {...units}
          label="Distance from text"
          min={0}
          max={MAX_PAGE_SIZE_PX}
          value={offset}
          onCommit={(value) => setWrap({...textWrap, offset: value})}
        />
      )}
    </Section>
  );
}
