import {useEffect, useRef} from 'react';
import {StyleSheet, TextInput, View} from 'react-native';

import {ErrorNotice, useIsTablet} from '../../components';
import {useEditor, useEditorState} from '../editor-context';
import {toBufferSelection} from './input-buffer';
import SubsetFontNotice from './SubsetFontNotice';
import {useTextSessionState} from './text-hooks';
import {getTextSession} from './text-session';

const styles = {
  overlay: [StyleSheet.absoluteFill, {padding: 8, pointerEvents: 'none'}],
  // Android does not give the keyboard to a view without area or opacity.
  input: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    height: 1,
    padding: 0,
    opacity: 0.02,
    fontSize: 16,
    color: 'transparent',
  },
};

function StoryInput({session, buffer, range}) {
  const inputRef = useRef(null);
  const focusRequestCount = useTextSessionState(
    (state) => state.focusRequestCount,
  );
  const isTablet = useIsTablet();
  const isCovered = useEditorState(
    ({panel, dialog}) => dialog !== null || (panel !== null && !isTablet),
  );

  useEffect(() => {
    if (isCovered) inputRef.current.blur();
    else if (focusRequestCount > 0) inputRef.current.focus();
  }, [isCovered, focusRequestCount]);

  return (
    <TextInput
      ref={inputRef}
      aria-label="Story text"
      multiline
      caretHidden
      scrollEnabled={false}
      disableFullscreenUI
      value={buffer.text}
      selection={toBufferSelection(buffer, range)}
      onChange={({nativeEvent}) => session.handleInput(nativeEvent)}
      onSelectionChange={({nativeEvent}) =>
        inputRef.current?.isFocused() &&
        session.handleInputSelection(nativeEvent.selection)
      }
      style={styles.input}
    />
  );
}

/** Connects the keyboard to the edited story, through an invisible TextInput. The canvas draws the caret. */
export default function TextInputOverlay() {
  const session = getTextSession(useEditor());
  const [buffer, range, isCaretOverset, frameId] = useTextSessionState(
    (state) => [state.buffer, state.range, state.isCaretOverset, state.frameId],
  );
  const assets = useEditorState(({document}) => document.assets);
  if (!buffer) return null;
  const hasSubsetFont = [...assets.values()].some(({isSubset}) => isSubset);
  return (
    <View style={styles.overlay} onLayout={() => session.revealCaret()}>
      <StoryInput session={session} buffer={buffer} range={range} />
      {hasSubsetFont && <SubsetFontNotice key={frameId} frameId={frameId} />}
      {isCaretOverset && (
        <ErrorNotice message="This text does not fit. Enlarge the frame, or link it to another." />
      )}
    </View>
  );
}
