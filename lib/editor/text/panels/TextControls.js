import {createStore, useStore} from 'zustand';

import {
  Button,
  EmptyState,
  Label,
  Row,
  SegmentedControl,
} from '../../../components';
import {isRangeEmpty} from '../../../document';
import {getEmbeddingLevels} from '../../../text';
import {useEditor} from '../../editor-context';
import {useSelectedText, useTextSessionState} from '../text-hooks';
import {setCharacterFormat, setParagraphFormat} from '../text-selection';
import {getTextSession} from '../text-session';
import CharacterControls from './CharacterControls';
import FrameControls from './FrameControls';
import ParagraphControls from './ParagraphControls';
import StyleList from './StyleList';
import TextNotices from './TextNotices';

const TAB_OPTIONS = [
  {value: 'character', label: 'Font'},
  {value: 'paragraph', label: 'Paragraph'},
  {value: 'styles', label: 'Styles'},
  {value: 'frame', label: 'Frame'},
];

const styles = {
  hint: {flex: 1},
};

/** An editor resource, so that the panel reopens where it was left. */
function createTabStore() {
  return createStore(() => ({tab: 'character'}));
}

/** All settings of the selected text, or of the selected text layers. */
export default function TextControls() {
  const editor = useEditor();
  const tabStore = editor.getResource(createTabStore);
  const {tab} = useStore(tabStore);
  const selectedText = useSelectedText();
  const isCaret = useTextSessionState(
    ({range}) => range !== null && isRangeEmpty(range),
  );
  if (!selectedText)
    return (
      <EmptyState
        title="No text selected"
        message="Tap some text, or add some with the Text tool."
      />
    );
  const {frame, paragraph, format, scale} = selectedText;
  return (
    <>
      <TextNotices key={frame.id} frame={frame} />
      <SegmentedControl
        value={tab}
        options={TAB_OPTIONS}
        onChange={(value) => tabStore.setState({tab: value})}
      />
      {tab === 'character' && isCaret && paragraph.text !== '' && (
        <Row>
          <Label variant="caption" style={styles.hint}>
            Changes apply to what you type next.
          </Label>
          <Button
            variant="flat"
            label="Select all"
            onPress={() => getTextSession(editor).selectAll()}
          />
        </Row>
      )}
      {tab === 'character' && (
        <CharacterControls
          format={format}
          scale={scale}
          onChange={(...change) => setCharacterFormat(editor, ...change)}
        />
      )}
      {tab === 'paragraph' && (
        <ParagraphControls
          format={format}
          scale={scale}
          isRtl={getEmbeddingLevels(paragraph.text, format.direction).isRtl}
          onChange={(change) => setParagraphFormat(editor, change)}
        />
      )}
      {tab === 'styles' &&
        ['paragraphStyles', 'characterStyles'].map((collection) => (
          <StyleList
            key={collection}
            collection={collection}
            selectedText={selectedText}
          />
        ))}
      {tab === 'frame' && (
        <FrameControls key={frame.id} selectedText={selectedText} />
      )}
    </>
  );
}
