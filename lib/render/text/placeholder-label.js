import {createColor} from '../../color';
import {getBoundsCenter, toRect} from '../../geometry';
import {findFontFace} from '../../text';
import {drawGlyphRuns} from './draw-glyph-runs';
import {getTextEngine} from './text-layouts';

const LABEL_COLOR = createColor('gray', [0.2]);
const WIDTH_RATIO = 0.9;
const MAX_FONT_SIZE_RATIO = 0.15;

/** A task that draws one line of text in the center of `bounds`, small enough to fit. */
export function* drawPlaceholderLabel(canvas, text, bounds, context) {
  const {fontLoader, faces} = getTextEngine(context);
  const bundledFaces = faces.filter(({bundledPath}) => bundledPath);
  const font = yield* fontLoader.loadFont(
    findFontFace(bundledFaces, {fontFamily: 'sans-serif'}).face,
  );
  const {unitsPerEm} = font.source;
  const {glyphs, positions, advanceWidth} = font.source.layout(text);
  const {width, height} = toRect(bounds);
  const fontSize = Math.min(
    MAX_FONT_SIZE_RATIO * Math.min(width, 3 * height),
    (WIDTH_RATIO * width * unitsPerEm) / advanceWidth,
  );
  const scale = fontSize / unitsPerEm;
  const center = getBoundsCenter(bounds);
  const baseline = center.y + (font.ascent * fontSize) / 2;
  let x = center.x - (advanceWidth * scale) / 2;
  const origins = positions.flatMap(({xAdvance}) => {
    const origin = [x, baseline];
    x += xAdvance * scale;
    return origin;
  });
  drawGlyphRuns(
    canvas,
    [
      {
        font,
        fontSize,
        glyphIds: glyphs.map(({id}) => id),
        positions: origins,
        color: LABEL_COLOR,
      },
    ],
    context,
  );
}
