import {useDeferredValue, useMemo, useState} from 'react';

import {Button, IconButton, Label, Row, TextField} from '../../components';
import {
  comparePositions,
  findTextMatches,
  isLayerLocked,
  normalizeStoryText,
  replaceMatches,
  replaceText,
} from '../../document';
import {Panel, useEditor, useEditorState} from '../../editor';
import {
  FieldGrid,
  getTextSession,
  selectTextTool,
  useTextSessionState,
} from '../../editor/text';

const TOGGLES = [
  {key: 'matchesCase', label: 'Match case', icon: 'format-letter-case'},
  {
    key: 'matchesWholeWords',
    label: 'Whole words',
    icon: 'format-letter-matches',
  },
];

const styles = {
  row: {gap: 4},
  count: {flex: 1},
};

/** Text in a locked layer cannot be selected or changed, so it is not searched. */
function findEditableMatches(document, search) {
  const stories = [...document.stories].filter(
    ([, {frameIds}]) => !isLayerLocked(document, frameIds[0]),
  );
  return findTextMatches({...document, stories: new Map(stories)}, search);
}

/** Returns the index of the first match at or after the start of the selection. It can be `matches.length`. */
function findNextIndex(document, matches, {storyId, range}) {
  const story = document.stories.get(storyId);
  if (!story?.paragraphs.has(range.start.paragraphId)) return 0;
  const index = matches.findIndex(
    (match) =>
      match.storyId === storyId &&
      comparePositions(story, match.range.start, range.start) >= 0,
  );
  return index >= 0
    ? index
    : matches.map((match) => match.storyId).lastIndexOf(storyId) + 1;
}

function describeMatches(query, matchCount, currentIndex) {
  if (query === '') return '';
  if (currentIndex !== null) return `${currentIndex + 1} of ${matchCount}`;
  return ['No matches', '1 match'][matchCount] ?? `${matchCount} matches`;
}

export default function FindPanel() {
  const editor = useEditor();
  const session = getTextSession(editor);
  const document = useEditorState((state) => state.document);
  const selection = useTextSessionState(({storyId, range}) => ({
    storyId,
    range,
  }));
  const [typedSearch, setSearch] = useState({
    query: '',
    matchesCase: false,
    matchesWholeWords: false,
  });
  const [typedReplacement, setReplacement] = useState('');
  const search = useDeferredValue(typedSearch);
  const matches = useMemo(
    () => findEditableMatches(document, search),
    [document, search],
  );
  const nextIndex = findNextIndex(document, matches, selection);
  const isMatchSelected =
    JSON.stringify(matches[nextIndex]) === JSON.stringify(selection);
  const text = normalizeStoryText(typedReplacement).replace(/\n/g, ' ');
  const disabled = matches.length === 0 || search !== typedSearch;

  function showMatch(candidates, index) {
    if (candidates.length === 0) return;
    const {storyId, range} = candidates.at(index % candidates.length);
    selectTextTool(editor);
    session.selectRange(
      editor.getDocument().stories.get(storyId).frameIds[0],
      range,
      {reveals: true},
    );
  }
  const showNextMatch = () =>
    showMatch(matches, nextIndex + Number(isMatchSelected));

  function replaceMatch() {
    if (isMatchSelected)
      session.replaceSelection('Replace', (draft, target) =>
        replaceText(draft, {...target, text}),
      );
    const remainingMatches = findEditableMatches(editor.getDocument(), search);
    showMatch(
      remainingMatches,
      findNextIndex(
        editor.getDocument(),
        remainingMatches,
        session.store.getState(),
      ),
    );
  }

  function replaceAllMatches() {
    if (
      editor.execute('Replace all', (draft) =>
        replaceMatches(draft, {matches, text}),
      )
    ) {
      editor.showMessage(
        matches.length === 1
          ? 'Replaced 1 match.'
          : `Replaced ${matches.length} matches.`,
      );
    }
  }

  const inputProps = {autoCapitalize: 'none', autoCorrect: false};
  return (
    <Panel title="Find and replace">
      <FieldGrid>
        <TextField
          {...inputProps}
          label="Find"
          autoFocus
          returnKeyType="search"
          value={typedSearch.query}
          onChangeText={(query) => setSearch({...typedSearch, query})}
          onSubmitEditing={showNextMatch}
        />
        <TextField
          {...inputProps}
          label="Replace with"
          value={typedReplacement}
          onChangeText={setReplacement}
        />
      </FieldGrid>
      <Row style={styles.row}>
        <Label variant="caption" aria-live="polite" style={styles.count}>
          {describeMatches(
            search.query,
            matches.length,
            isMatchSelected ? nextIndex : null,
          )}
        </Label>
        {TOGGLES.map(({key, ...toggle}) => (
          <IconButton
            key={key}
            {...toggle}
            isSelected={typedSearch[key]}
            onPress={() =>
              setSearch({...typedSearch, [key]: !typedSearch[key]})
            }
          />
        ))}
        <IconButton
          icon="chevron-up"
          label="Previous match"
          disabled={disabled}
          onPress={() => showMatch(matches, nextIndex - 1)}
        />
        <IconButton
          icon="chevron-down"
          label="Next match"
          disabled={disabled}
          onPress={showNextMatch}
        />
      </Row>
      <FieldGrid>
        <Button
          variant="flat"
          label="Replace"
          disabled={disabled}
          onPress={replaceMatch}
        />
        <Button
          variant="flat"
          label="Replace all"
          disabled={disabled}
          onPress={replaceAllMatches}
        />
      </FieldGrid>
    </Panel>
  );
}
