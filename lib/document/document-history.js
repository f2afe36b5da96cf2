import {createId} from '../runtime';
import {applyDocumentPatches, applyRecipes} from './changes';
import {MAX_HISTORY_LENGTH} from './limits';

/**
 * @typedef {object} DocumentChange
 * @property {object} document The document to display, which includes any preview.
 * @property {object[]} patches Their paths cover all that differs from the previous `document`.
 * @property {object[]} committedPatches The patches to journal. Empty for a preview.
 * @property {boolean} isPreview
 */

/** The current state of an open document, with its undo history and transient preview. */
export class DocumentHistory {
  constructor(document) {
    this.document = document;
    this.undoEntries = [];
    this.redoEntries = [];
    this.previewPatches = null;
    this.entryCount = 0;
    this.listeners = new Set();
  }

  /** Calls `listener(change)` after each change. Returns a function that unsubscribes. */
  subscribe(listener) {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /** Commits `recipes` as one undo step. If one throws, the document is unchanged. */
  execute(action, ...recipes) {
    const {document, patches, inverse} = applyRecipes(this.document, recipes);
    if (patches.length === 0) {
      this.cancelPreview();
      return;
    }
    this.entryCount += 1;
    this.undoEntries.push({
      id: createId(),
      documentId: document.id,
      seq: this.entryCount,
      action,
      patches,
      inverse,
    });
    if (this.undoEntries.length > MAX_HISTORY_LENGTH) {
      this.undoEntries.shift();
    }
    this.redoEntries = [];
    this.commitDocument(document, patches);
  }

  /** Makes the last command part of the undo step before it, as for the letters of a typed word. */
  mergeLastEntry() {
    const {patches, inverse} = this.undoEntries.pop();
    const entry = this.undoEntries.at(-1);
    entry.patches = entry.patches.concat(patches);
    entry.inverse = inverse.concat(entry.inverse);
  }

  /** Displays `recipes` applied to the committed document, replacing any earlier preview. */
  preview(...recipes) {
    const {document, patches} = applyRecipes(this.document, recipes);
    this.emitChange({document, patches, committedPatches: [], isPreview: true});
  }

  cancelPreview() {
    if (this.previewPatches) {
      this.commitDocument(this.document, []);
    }
  }

  /** Returns the entry that was undone, if there was one. */
  undo() {
    const entry = this.undoEntries.pop();
    if (entry) {
      this.redoEntries.push(entry);
      this.commitDocument(
        applyDocumentPatches(this.document, entry.inverse),
        entry.inverse,
      );
    }
    return entry;
  }

  /** Returns the entry that was redone, if there was one. */
  redo() {
    const entry = this.redoEntries.pop();
    if (entry) {
      this.undoEntries.push(entry);
      this.commitDocument(
        applyDocumentPatches(this.document, entry.patches),
        entry.patches,
      );
    }
    return entry;
  }

  commitDocument(document, patches) {
    this.document = document;
    this.emitChange({
      document,
      patches,
      committedPatches: patches,
      isPreview: false,
    });
  }

  emitChange(change) {
    const patches = (this.previewPatches ?? []).concat(change.patches);
    this.previewPatches = change.isPreview ? change.patches : null;
    this.listeners.forEach((listener) => listener({...change, patches}));
  }
}
