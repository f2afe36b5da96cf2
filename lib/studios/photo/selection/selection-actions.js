import {clearPixelSelection, getSpreadBounds} from '../../../document';
import {featherCoverage, growCoverage, invertCoverage} from '../../../render';
import {UserError} from '../../../runtime';
import {getPhotoStore} from '../photo-store';
import {combineSelection, editSelection} from './edit-selection';
import {PhotoAnalysis} from './photo-selection';

export function selectSubject(editor, signal) {
  const mode = getPhotoStore(editor).getState().selectionMode;
  return combineSelection(
    editor,
    {action: 'Select subject', mode, signal},
    async (edit) => {
      const coverage = await new PhotoAnalysis(editor, {
        ...edit,
        signal,
      }).findSubject();
      if (!coverage)
        throw new UserError(
          'No subject stands out. Tap what you want to select.',
        );
      return coverage;
    },
  );
}

export function deselectPixels(editor) {
  editor.execute('Deselect', clearPixelSelection);
}

export function invertSelection(editor) {
  return editSelection(editor, 'Invert selection', ({current, spread}) =>
    invertCoverage(editor.context.Skia, current, getSpreadBounds(spread)),
  );
}

export function featherSelection(editor, radius) {
  return editSelection(
    editor,
    'Feather selection',
    ({current}) =>
      current && featherCoverage(editor.context.Skia, current, radius),
  );
}

/** A negative `distance` shrinks the selection. */
export function growSelection(editor, distance) {
  return editSelection(
    editor,
    distance > 0 ? 'Grow selection' : 'Shrink selection',
    ({current}) =>
      current && growCoverage(editor.context.Skia, current, distance),
  );
}

export function refineSelectionEdge(editor, radius) {
  return editSelection(
    editor,
    'Refine edge',
    (edit) =>
      edit.current &&
      new PhotoAnalysis(editor, edit).refineEdge(edit.current, radius),
  );
}
