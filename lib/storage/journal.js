import {applyDocumentPatches} from '../document';
import {decodeValue, encodeValue} from './codec';

/** A record starts with a line break, so an interrupted write cannot damage the next record. */
export function encodeJournalRecord(seq, patches) {
  return `\n${encodeValue({seq, patches})}`;
}

function decodeJournalRecord(line) {
  try {
    return decodeValue(line);
  } catch {
    // The record is incomplete: its write was interrupted.
    return null;
  }
}

/** Applies the complete records of a journal that continue from `state.seq` without a gap. */
export function replayJournal(state, journalText) {
  return journalText.split('\n').reduce(({document, seq}, line) => {
    const record = decodeJournalRecord(line);
    return record?.seq === seq + 1
      ? {
          document: applyDocumentPatches(document, record.patches),
          seq: record.seq,
        }
      : {document, seq};
  }, state);
}
