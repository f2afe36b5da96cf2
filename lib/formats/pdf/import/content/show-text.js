import {
  createTranslation,
  expandBounds,
  getDeterminant,
  getMatrixScale,
  intersectBounds,
  multiplyMatrices,
  transformBounds,
} from '../../../../geometry';
import {CLIP_PAINT} from '../../../common/layer-nodes';
import {readCode} from '../fonts/cmaps';
import {readFont} from '../fonts/read-font';
import {paintForm} from './forms';
import {addClip, getStrokeStyle} from './graphics-state';
import {applyAlpha, createBoxSubpaths, needsLayers, readPaint} from './paints';
import {createPaintedNode} from './path-operators';

/**
 * Glyphs in one style on one baseline. `matrix` maps ems, with y up, to the page. `offsets` has the x
 * of each glyph in ems. Text that is neither filled nor stroked has `isInvisible`.
 * @typedef {{font: ImportedFont, matrix: Matrix, glyphs: PdfGlyph[], offsets: number[], fill: Paint | null, stroke: object | null, isInvisible: boolean}} TextFragment
 */

const ASCENT_EMS = 0.72;
const DESCENT_EMS = 0.18;
// A larger jump within one operation can lead to another column.
const MAX_ADJUSTMENT_EMS = 1;
const PAINT_MODES = {fill: 0, stroke: 1, both: 2, invisible: 3};
const CLIP_MODE_FLAG = 4;

function getFragmentBounds({matrix, glyphs, offsets}) {
  const end =
    offsets[offsets.length - 1] +
    (glyphs[glyphs.length - 1].width || DESCENT_EMS);
  return transformBounds(matrix, {
    minX: Math.min(offsets[0], end),
    maxX: Math.max(offsets[0], end),
    minY: -DESCENT_EMS,
    maxY: ASCENT_EMS,
  });
}

function createClipItem(fragment, bounds) {
  return {
    fragment: {...fragment, fill: CLIP_PAINT, stroke: null},
    bounds,
    clip: null,
    softMask: null,
    groups: [],
    blendMode: 'normal',
  };
}

/** Shows a paint that needs layers through the text, which becomes their mask. */
function* paintThroughText(scope, clipItem, paint) {
  const state = {...scope.state};
  const bounds = expandBounds(
    clipItem.bounds,
    getMatrixScale(clipItem.fragment.matrix) / 2,
  );
  addClip(state, {textItems: [clipItem], isRectangle: false, bounds});
  scope.addNode(
    yield* createPaintedNode(
      scope,
      {subpaths: createBoxSubpaths(bounds), bounds},
      'fill',
      paint,
    ),
    bounds,
    1,
    state,
  );
}

/** The first glyph of a marked sequence with ActualText stands for all of that text. */
function applyActualText(replacement, glyphs) {
  return glyphs.map((glyph) => {
    const {text} = replacement;
    replacement.text = '';
    return {...glyph, text};
  });
}

function* paintFragment(scope, {font, matrix, glyphs, offsets}) {
  const {state, mark} = scope;
  if (glyphs.length === 0 || !state.clipBounds || !getDeterminant(matrix))
    return;
  const fragment = {
    font,
    matrix,
    glyphs,
    offsets,
    fill: null,
    stroke: null,
    isInvisible: false,
  };
  const bounds = getFragmentBounds(fragment);
  if (!intersectBounds(bounds, state.clipBounds)) return;
  if (mark.replacement)
    fragment.glyphs = applyActualText(mark.replacement, glyphs);

  const isClip = (state.renderMode & CLIP_MODE_FLAG) !== 0;
  const mode = state.renderMode & 3;
  if (isClip)
    scope.clipTextItems.push(
      createClipItem(
        fragment,
        expandBounds(bounds, getMatrixScale(matrix) / 2),
      ),
    );
  if (mode === PAINT_MODES.fill || mode === PAINT_MODES.both) {
    const paint = applyAlpha(
      yield* readPaint(scope, 'fill', state.clipBounds),
      state.fillAlpha,
    );
    if (needsLayers(paint))
      yield* paintThroughText(scope, createClipItem(fragment, bounds), paint);
    else fragment.fill = paint;
  }
  if (mode === PAINT_MODES.stroke || mode === PAINT_MODES.both) {
    const paint = applyAlpha(
      yield* readPaint(scope, 'stroke', state.clipBounds),
      state.strokeAlpha,
    );
    fragment.stroke =
      paint &&
      getStrokeStyle(state, {
        paint: needsLayers(paint) ? CLIP_PAINT : paint,
        scale: getMatrixScale(state.matrix),
      });
  }
  if (mode === PAINT_MODES.invisible && !isClip)
    Object.assign(fragment, {fill: CLIP_PAINT, isInvisible: true});
  if (fragment.fill || fragment.stroke)
    scope.addItem({fragment, bounds, blendMode: state.blendMode});
}

function paintGlyphArtwork(scope, {stream, resources, matrix}, glyphMatrix) {
  const {state} = scope;
  return paintForm(
    scope,
    stream,
    {
      ...state,
      stroke: state.fill,
      matrix: multiplyMatrices(glyphMatrix, matrix),
    },
    resources,
  );
}

/** A task that shows `elements`: strings, and adjustments of the position in thousandths of the font size. */
export function* showText(scope, elements) {
  const {importer, state} = scope;
  const {fontDictionary, fontSize, horizontalScale} = state;
  if (!fontDictionary || !fontSize) return;
  const font = yield* importer.readOnce(
    readFont,
    fontDictionary,
    scope.resources,
  );
  const {emMatrix} = font;
  const {getCodeLength, isVertical} = font.codes;
  const textSpaceMatrix = multiplyMatrices(state.matrix, scope.textMatrix, [
    fontSize * horizontalScale,
    0,
    0,
    fontSize,
    0,
    state.rise,
  ]);
  const matrix = multiplyMatrices(textSpaceMatrix, emMatrix);
  const emSize = fontSize * emMatrix[0];
  const characterSpacing = state.characterSpacing / emSize;
  const wordSpacing = state.wordSpacing / emSize;
  const createFragment = () => ({font, matrix, glyphs: [], offsets: []});
  let fragment = createFragment();
  // In ems, along the writing direction.
  let position = 0;

  // These loops run for every glyph of a file, so they avoid iterators.
  for (let index = 0; index < elements.length; index += 1) {
    const element = elements[index];
    if (typeof element === 'number') {
      const adjustment = element / 1000 / emMatrix[0];
      position -= adjustment;
      if (adjustment > MAX_ADJUSTMENT_EMS || adjustment < -MAX_ADJUSTMENT_EMS) {
        yield* paintFragment(scope, fragment);
        fragment = createFragment();
      }
    } else if (element instanceof Uint8Array) {
      for (let offset = 0; offset < element.length;) {
        const length = getCodeLength(element, offset);
        const code =
          length === 1 ? element[offset] : readCode(element, offset, length);
        const glyph = font.glyphs.get(code) ?? (yield* font.loadGlyph(code));
        if (glyph.artwork) {
          yield* paintGlyphArtwork(
            scope,
            glyph.artwork,
            multiplyMatrices(
              textSpaceMatrix,
              createTranslation(position * emMatrix[0], 0),
            ),
          );
        } else if (isVertical) {
          const origin = createTranslation(
            -glyph.vertical.originX,
            position - glyph.vertical.originY,
          );
          yield* paintFragment(scope, {
            font,
            matrix: multiplyMatrices(matrix, origin),
            glyphs: [glyph],
            offsets: [0],
          });
        } else {
          fragment.glyphs.push(glyph);
          fragment.offsets.push(position);
        }
        position +=
          (isVertical ? glyph.vertical.advance : glyph.width) +
          characterSpacing;
        if (code === 32 && length === 1) position += wordSpacing;
        offset += length;
      }
    }
  }
  const advance = position * emSize;
  scope.textMatrix = multiplyMatrices(
    scope.textMatrix,
    isVertical
      ? createTranslation(0, advance)
      : createTranslation(advance * horizontalScale, 0),
  );
  yield* paintFragment(scope, fragment);
}
