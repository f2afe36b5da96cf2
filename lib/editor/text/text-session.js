import {createStore} from 'zustand';

import {
  getParagraphIndex,
  detachRemovedSwatches,
  getParagraphs,
  getStoryRange,
  isLayerLocked,
  normalizeStoryText,
  replaceText,
} from '../../document';
import {CancellationError, runTask} from '../../runtime';
import {findPositionFrame, revealPosition} from './caret-view';
import {
  createInputBuffer,
  findTextEdit,
  toBufferSelection,
  toTextRange,
} from './input-buffer';
import {deriveFrameName, finishTypedLayer} from './text-layers';

const IDLE_STATE = {
  storyId: null,
  /** The frame that shows the caret. It is the selected layer. */
  frameId: null,
  range: null,
  buffer: null,
  /** Character properties that were chosen at the caret, for the text that is typed next. */
  pendingFormat: null,
  isCaretOverset: false,
  focusRequestCount: 0,
};

/** Returns where `position` of `previousStory` is after an undo or redo: at the end of what changed. */
function mapPosition(previousStory, story, position) {
  const {order} = previousStory.paragraphs.get(position.paragraphId);
  const paragraphs = getParagraphs(story);
  const {id, text} =
    story.paragraphs.get(position.paragraphId) ??
    paragraphs.filter((paragraph) => paragraph.order < order).at(-1) ??
    paragraphs[0];
  const previousText = previousStory.paragraphs.get(id)?.text ?? text;
  const offset =
    id === position.paragraphId ? position.offset : previousText.length;
  const edit = findTextEdit(previousText, text, {start: offset, end: offset});
  return {paragraphId: id, offset: edit.start + edit.text.length};
}

/** The caret or selection in one story, and the typing that changes it. It does not depend on React. */
class TextSession {
  constructor(editor) {
    this.editor = editor;
    this.store = createStore(() => IDLE_STATE);
    this.story = null;
    /** The buffer of the last input event, which the phone can still hold after a newer one was sent. */
    this.reportedBuffer = null;
    /** The undo step of the last typing, and whether the next typing continues it. */
    this.typingEntry = null;
    this.continuesEntry = false;
    this.derivedName = null;
    this.isEditing = false;
    this.wasFitted = false;
    this.revealSignal = {aborted: false};
    this.revealPromise = null;
    this.unsubscribe = editor.store.subscribe((state, previous) => {
      const {pendingFormat} = this.store.getState();
      const format = detachRemovedSwatches(
        pendingFormat,
        previous.document,
        state.document,
      );
      if (format !== pendingFormat)
        this.store.setState({pendingFormat: format});
      this.followEditor(state);
    });
  }

  /** Selects a TextRange. `frameId` is a frame of its story, preferably the one that shows it. */
  selectRange(frameId, range, {reveals = false} = {}) {
    const {editor, store} = this;
    const {storyId} = editor.getDocument().layers.get(frameId).params;
    const isStarting = storyId !== store.getState().storyId;
    if (isStarting) {
      this.endEditing();
      this.typingEntry = null;
      this.derivedName = deriveFrameName(editor.getDocument(), frameId);
      this.wasFitted ||= editor.viewport.isFitted;
    }
    this.continuesEntry = false;
    this.setRange({
      storyId,
      frameId,
      range,
      pendingFormat: null,
      isCaretOverset: false,
    });
    editor.selectLayers([frameId]);
    if (reveals) this.revealCaret({zoomsIn: true});
  }

  setRange(fields, reportedBuffer = null) {
    const {storyId, range} = {...this.store.getState(), ...fields};
    this.revealSignal.aborted = true;
    this.story = this.editor.getDocument().stories.get(storyId);
    this.reportedBuffer = reportedBuffer;
    this.store.setState({
      ...fields,
      buffer: createInputBuffer(this.story, range, reportedBuffer),
    });
    this.editor.requestFrame();
  }

  selectAll() {
    this.selectRange(this.store.getState().frameId, getStoryRange(this.story));
  }

  requestKeyboard() {
    this.store.setState(({focusRequestCount}) => ({
      focusRequestCount: focusRequestCount + 1,
    }));
  }

  revealCaret({zoomsIn = false} = {}) {
    const {editor, store} = this;
    const {
      storyId,
      frameId: nearFrameId,
      range: {start: position},
    } = store.getState();
    function* showCaret() {
      const frame = yield* findPositionFrame(editor.context, {
        storyId,
        position,
        nearFrameId,
      });
      store.setState({
        isCaretOverset: !frame,
        frameId: frame?.frameId ?? nearFrameId,
      });
      if (!frame) return;
      revealPosition(editor, {...frame, position, zoomsIn});
      if (editor.store.getState().selectedLayerIds[0] !== frame.frameId)
        editor.selectLayers([frame.frameId]);
      editor.requestFrame();
    }
    this.revealSignal = {aborted: false};
    this.revealPromise = runTask(showCaret(), this.revealSignal).catch(
      (error) => {
        if (!(error instanceof CancellationError)) editor.showError(error);
      },
    );
  }

  /** Commits `recipe`, which changes the story. Returns the TextPosition that it returns, or null if it fails. */
  executeEdit(action, recipe) {
    let position = null;
    this.isEditing = true;
    const isApplied = this.editor.execute(action, (draft) => {
      position = recipe(draft);
    });
    this.isEditing = false;
    return isApplied ? position : null;
  }

  /** Replaces the selection through `replace(draft, {storyId, range})`, which returns the new caret. */
  replaceSelection(action, replace) {
    const {storyId, range} = this.store.getState();
    const caret = this.executeEdit(action, (draft) =>
      replace(draft, {storyId, range}),
    );
    if (!caret) return;
    this.setRange({range: {start: caret, end: caret}, pendingFormat: null});
    this.revealCaret();
  }

  /** Returns the smallest edit that explains the text of the input, with the `buffer` that it applies to. */
  findInputEdit(text) {
    const {buffer: sentBuffer, range} = this.store.getState();
    const getSize = (edit) => edit.end - edit.start + edit.text.length;
    return [sentBuffer, this.reportedBuffer]
      .filter(
        (buffer, index) =>
          index === 0 || (buffer && buffer.text !== sentBuffer.text),
      )
      .map((buffer) => ({
        buffer,
        ...findTextEdit(buffer.text, text, toBufferSelection(buffer, range)),
      }))
      .sort((first, second) => getSize(first) - getSize(second))[0];
  }

  /** Takes the change event of the TextInput. Not every platform reports its `selection`. */
  handleInput({text, selection}) {
    const {storyId, pendingFormat} = this.store.getState();
    if (!storyId) return;
    const {buffer, ...edit} = this.findInputEdit(text);
    if (text === buffer.text) return;
    const {history} = this.editor;
    const continuesEntry =
      this.continuesEntry && history.undoEntries.at(-1) === this.typingEntry;
    const insertedText = normalizeStoryText(edit.text);
    const caret = this.executeEdit('Typing', (draft) =>
      replaceText(draft, {
        storyId,
        range: toTextRange(buffer, edit),
        text: insertedText,
        format: pendingFormat,
      }),
    );
    if (!caret) return;
    if (continuesEntry) history.mergeLastEntry();
    this.typingEntry = history.undoEntries.at(-1);
    this.continuesEntry = !/\s/.test(insertedText);

    const reportedBuffer = this.matchBuffer(buffer.paragraphs[0].id, text);
    const range =
      reportedBuffer && selection
        ? toTextRange(reportedBuffer, selection)
        : {start: caret, end: caret};
    this.setRange({range, pendingFormat: null}, reportedBuffer);
    this.revealCaret();
  }

  /** Returns the InputBuffer from a paragraph on that has `text`, or null if the story differs from it. */
  matchBuffer(firstParagraphId, text) {
    const story = this.editor.getDocument().stories.get(this.story.id);
    const index = getParagraphIndex(story, firstParagraphId);
    const lines = text.split('\n');
    const paragraphs = getParagraphs(story).slice(index, index + lines.length);
    return lines.every(
      (line, lineIndex) => line === paragraphs[lineIndex]?.text,
    )
      ? {paragraphs, text}
      : null;
  }

  /** Takes the selection event of the TextInput, as after an arrow key or a slide on the space bar. */
  handleInputSelection(selection) {
    const {storyId, buffer, range} = this.store.getState();
    if (!storyId) return;
    const {start, end} = toBufferSelection(buffer, range);
    if (selection.start === start && selection.end === end) return;
    const nextRange = toTextRange(buffer, selection);
    this.setRange(
      {range: nextRange},
      this.matchBuffer(buffer.paragraphs[0].id, buffer.text),
    );
    if (selection.start === selection.end) this.revealCaret();
  }

  /** Follows changes that the session did not make, such as an undo, formatting, or another selected layer. */
  followEditor({document, selectedLayerIds}) {
    const {storyId, frameId, range} = this.store.getState();
    if (!storyId || this.isEditing) return;
    const story = document.stories.get(storyId);
    if (
      !story?.frameIds.includes(frameId) ||
      isLayerLocked(document, frameId) ||
      selectedLayerIds.some((id) => id !== frameId)
    ) {
      this.clearSelection();
    } else if (story.paragraphs !== this.story.paragraphs) {
      const hasSameText = [range.start, range.end].every(
        ({paragraphId}) =>
          story.paragraphs.get(paragraphId)?.text ===
          this.story.paragraphs.get(paragraphId).text,
      );
      const caret = mapPosition(this.story, story, range.end);
      this.setRange({range: hasSameText ? range : {start: caret, end: caret}});
    }
  }

  clearSelection() {
    this.revealSignal.aborted = true;
    this.store.setState(IDLE_STATE);
    this.editor.requestFrame();
  }

  /** With `restoresView`, a page that was fitted before the text was enlarged is fitted again. */
  endEditing({restoresView = false} = {}) {
    const {editor} = this;
    const {frameId} = this.store.getState();
    if (!frameId) return;
    this.clearSelection();
    finishTypedLayer(editor, frameId, this);
    if (!restoresView) return;
    if (this.wasFitted) editor.viewport.fitSpread();
    this.wasFitted = false;
  }

  dispose() {
    this.revealSignal.aborted = true;
    this.unsubscribe();
  }
}

function createTextSession(editor) {
  return new TextSession(editor);
}

export function getTextSession(editor) {
  return editor.getResource(createTextSession);
}
