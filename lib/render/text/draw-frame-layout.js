import {getGlyphRuns, getLineGlyphRuns} from '../../text';
import {drawGlyphRuns} from './draw-glyph-runs';

export const PICTURE_BYTES_PER_LINE = 1024;

const pieceIds = new WeakMap();
let pieceCount = 0;
// Lines that differ only in their baseline share their `pieces` array.
const pictureKeys = new WeakMap();

function getPieceId(piece) {
  if (!pieceIds.has(piece)) {
    pieceCount += 1;
    pieceIds.set(piece, pieceCount);
  }
  return pieceIds.get(piece);
}

/**
 * Returns a key that is equal for lines that look the same. It is null for a line with a paint that
 * is positioned in its frame, since the picture of that line cannot be moved.
 */
function getPictureKey({pieces, x, wordSpacing, isRtl}) {
  if (!pictureKeys.has(pieces)) {
    const hasPaint = pieces.some(
      ({style: {format}}) => format.fillPaint || format.stroke,
    );
    pictureKeys.set(
      pieces,
      hasPaint
        ? null
        : `line/${x}/${wordSpacing}/${isRtl}/${pieces.map(getPieceId)}`,
    );
  }
  return pictureKeys.get(pieces);
}

/** Draws a FrameLayout from one cached picture per line, so that a keystroke records only what it changes. */
export function drawFrameLayout(canvas, layout, context) {
  if (layout.lines.length === 1) {
    drawGlyphRuns(canvas, getGlyphRuns(layout), context);
    return;
  }
  layout.lines.forEach((line) => {
    const key = getPictureKey(line);
    if (!key) {
      drawGlyphRuns(canvas, getLineGlyphRuns(line), context);
      return;
    }
    const picture = context.getPicture(
      {key, dependencies: [], byteSize: PICTURE_BYTES_PER_LINE},
      (lineCanvas) =>
        drawGlyphRuns(
          lineCanvas,
          getLineGlyphRuns({...line, baseline: 0}),
          context,
        ),
    );
    canvas.save();
    canvas.translate(0, line.baseline);
    canvas.drawPicture(picture);
    canvas.restore();
  });
}
