import {
  createBounds,
  expandBounds,
  getMatrixScale,
  getSubpathsBounds,
  uniteBounds,
} from '../../geometry';
import {getGlyphRuns} from '../../text';
import {getTextEngine} from './text-layouts';

// No glyph reaches further than this from its origin.
const MAX_GLYPH_EXTENT_EMS = 2;

/** Returns bounds that contain `importedGlyphRuns`, without loading their fonts. */
export function getImportedRunsBounds(runs) {
  return runs.reduce(
    (bounds, {subpaths, positions, fontSize, glyphMatrix, stroke}) => {
      let runBounds = subpaths ? getSubpathsBounds(subpaths) : null;
      for (let index = 0; !subpaths && index < positions.length; index += 2) {
        runBounds = uniteBounds(
          runBounds,
          createBounds(positions[index], positions[index + 1], 0, 0),
        );
      }
      const glyphExtent = subpaths
        ? 0
        : MAX_GLYPH_EXTENT_EMS *
          fontSize *
          (glyphMatrix ? getMatrixScale(glyphMatrix) : 1);
      return uniteBounds(
        bounds,
        runBounds &&
          expandBounds(runBounds, glyphExtent + 2 * (stroke?.width ?? 0)),
      );
    },
    null,
  );
}

function* loadImportedRuns(engine, importedRuns) {
  const runs = [];
  for (const {fontId, ...run} of importedRuns) {
    const font = fontId
      ? yield* engine.fontLoader.loadFont(
          engine.faces.find(({id}) => id === fontId),
        )
      : null;
    runs.push({
      glyphMatrix: null,
      fillPaint: null,
      stroke: null,
      ...run,
      font,
      glyphIds: Array.from(run.glyphIds ?? []),
    });
  }
  return runs;
}

/**
 * A task that returns the GlyphRuns of a text layer: the imported ones until it is edited, and then
 * those of its layout. For a layer of a master page, `pageIndex` is the page that shows it.
 */
export function* loadFrameGlyphRuns(context, layer, pageIndex) {
  const engine = getTextEngine(context);
  const importedRuns = layer.payload?.importedGlyphRuns;
  return importedRuns
    ? yield* loadImportedRuns(engine, importedRuns)
    : getGlyphRuns(yield* engine.layOutFrame(layer.id, pageIndex));
}
