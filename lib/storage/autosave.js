const JOURNAL_DELAY_MS = 250;

/**
 * Journals every command of `history`, and saves a snapshot at an interval.
 * `onSaved(document)` follows each snapshot. `onStatusChange(error)` receives null on success.
 */
export function startAutosave({
  history,
  storage,
  intervalSeconds,
  onSaved,
  onStatusChange,
}) {
  let journalTimeoutId = null;
  let intervalId = null;

  async function flushJournal() {
    clearTimeout(journalTimeoutId);
    journalTimeoutId = null;
    await storage.flushJournal().catch(onStatusChange);
  }

  /** Resolves to whether every edit is stored. */
  async function saveNow() {
    await flushJournal();
    if (!storage.hasUnsavedChanges()) {
      return true;
    }
    let savedDocument;
    try {
      savedDocument = await storage.saveDocument(history.document);
    } catch (error) {
      onStatusChange(error);
      return false;
    }
    onStatusChange(null);
    await onSaved(savedDocument);
    return true;
  }

  function setIntervalSeconds(seconds) {
    clearInterval(intervalId);
    intervalId = setInterval(saveNow, seconds * 1000);
  }

  const unsubscribe = history.subscribe(({committedPatches}) => {
    if (committedPatches.length > 0) {
      storage.recordPatches(committedPatches);
      journalTimeoutId ??= setTimeout(flushJournal, JOURNAL_DELAY_MS);
    }
  });
  setIntervalSeconds(intervalSeconds);

  return {
    saveNow,
    setIntervalSeconds,
    async stop() {
      unsubscribe();
      clearInterval(intervalId);
      await flushJournal();
    },
  };
}
