import {getGlyphRuns, getLineGlyphRuns} from '../../text';
import {drawGlyphRuns} from './draw-glyph-runs';

export const PICTURE_BYTES_PER_LINE = 1024;

// Lines that differ only in their baseline share their `pieces` array, and so one picture.
const pictureKeys = new WeakMap();
let pictureKeyCount = 0;

/** Returns null for a line with a paint that is positioned in its frame, since its picture cannot be moved. */
function getPictureKey({pieces}) {
  if (!pictureKeys.has(pieces)) {
    const hasPaint = pieces.some(
      ({style: {format}}) => format.fillPaint || format.stroke,
    );
    pictureKeyCount += 1;
    pictureKeys.set(pieces, hasPaint ? null : `line/${pictureKeyCount}`);
  }
  return pictureKeys.get(pieces);
}

/** Draws a FrameLayout from one cached picture per line, so that a keystroke records only its paragraph. */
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
