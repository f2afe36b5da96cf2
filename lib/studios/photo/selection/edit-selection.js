import {
  clearPixelSelection,
  getPixelSelection,
  getSpreadBounds,
  setPixelSelection,
} from '../../../document';
import {expandBounds, intersectBounds} from '../../../geometry';
import {
  DisposalScope,
  combineCoverages,
  createImageCoverage,
  decodeImageAsset,
  getMaskGrid,
  rasterizeCoverage,
  readImagePixels,
} from '../../../render';
import {
  CancellationError,
  createSerialQueue,
  throwIfCancelled,
} from '../../../runtime';
import {storeSelectionImage} from './selection-images';

// A mask keeps a transparent border, in pixels, except where it reaches the edge of the spread.
const BORDER_WIDTH = 2;
const SCANNED_ROW_COUNT = 128;

function isEmptyMask(image) {
  const stride = Math.ceil(image.height() / SCANNED_ROW_COUNT);
  for (let y = stride >> 1; y < image.height(); y += stride) {
    if (readImagePixels(image, {y, height: 1}).some((value) => value > 0))
      return false;
  }
  return true;
}

/** Resolves to the Coverage of the selection on `spread`, or to null. `scope` owns its image. */
export async function loadSelectionCoverage(editor, spread, scope) {
  const selection = getPixelSelection(editor.getDocument(), spread);
  const image =
    selection &&
    scope.add(await decodeImageAsset(editor.context, selection.asset));
  return (
    image && createImageCoverage(editor.context.Skia, {...selection, image})
  );
}

async function commitCoverage(editor, action, {spread, coverage, signal}) {
  const spreadBounds = getSpreadBounds(spread);
  const visibleBounds =
    coverage && intersectBounds(coverage.bounds, spreadBounds);
  const grid =
    visibleBounds &&
    getMaskGrid(
      intersectBounds(
        expandBounds(
          visibleBounds,
          BORDER_WIDTH / getMaskGrid(visibleBounds).scale,
        ),
        spreadBounds,
      ),
    );
  const image = grid && rasterizeCoverage(editor.context, coverage, grid);
  if (!image || isEmptyMask(image)) {
    image?.dispose();
    editor.execute(action, clearPixelSelection);
    editor.showMessage('Nothing is selected.');
    return;
  }
  const asset = await storeSelectionImage(editor, image);
  throwIfCancelled(signal);
  editor.execute(action, (draft) =>
    setPixelSelection(draft, {asset, spread, matrix: grid.matrix}),
  );
}

/**
 * Replaces the selection with the Coverage that `createCoverage({spread, current, scope})` resolves
 * to. Edits run in order, and `scope` is disposed after this one.
 */
export function editSelection(editor, action, createCoverage, signal) {
  const spread = editor.getActiveSpread();
  const result = editor.getResource(createSerialQueue)(async () => {
    const scope = new DisposalScope();
    try {
      const current = await loadSelectionCoverage(editor, spread, scope);
      await commitCoverage(editor, action, {
        spread,
        signal,
        coverage: await createCoverage({spread, current, scope}),
      });
    } catch (error) {
      if (!(error instanceof CancellationError)) editor.showError(error);
    } finally {
      scope.dispose();
    }
  });
  editor.trackPendingEdit(result);
  return result;
}

/** Like editSelection, but combines the Coverage with the current selection by `mode`. */
export function combineSelection(
  editor,
  {action, mode, signal},
  createCoverage,
) {
  return editSelection(
    editor,
    action,
    async (edit) => {
      const coverage = await createCoverage(edit);
      return coverage
        ? combineCoverages(editor.context.Skia, edit.current, coverage, mode)
        : edit.current;
    },
    signal,
  );
}
