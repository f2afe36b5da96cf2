import {mirrorText} from './bidi';

const MAX_CACHED_SHAPE_COUNT = 50000;
const ASCII_PATTERN = /^[ -~]*$/;
// ASCII has no combining marks, and in some fonts the lookups that position them take most of the time.
const NO_MARK_FEATURES = {mark: false, mkmk: false};

function shapeWithFontkit({source}, text, {features, isRtl}) {
  // fontkit adds its default features to the object that it is given.
  const run = source.layout(
    isRtl ? mirrorText(text) : text,
    {...features, ...(ASCII_PATTERN.test(text) && NO_MARK_FEATURES)},
    undefined,
    undefined,
    isRtl ? 'rtl' : 'ltr',
  );
  const {unitsPerEm} = source;
  const glyphs = run.positions.map((position, index) => ({
    id: run.glyphs[index].id,
    advance: position.xAdvance / unitsPerEm,
    x: position.xOffset / unitsPerEm,
    y: -position.yOffset / unitsPerEm,
    codePointCount: (run.glyphInfos ?? run.glyphs)[index].codePoints.length,
  }));
  return isRtl ? glyphs.reverse() : glyphs;
}

/**
 * Returns the glyphs of `text` in reading order, measured in ems with y down. `features` maps
 * OpenType tags to booleans, and `featureKey` identifies them.
 */
export function shapeText(font, text, options) {
  const {shapeCache} = font;
  const key = `${options.featureKey}${options.isRtl ? '<' : '>'}${text}`;
  let glyphs = shapeCache.get(key);
  if (!glyphs) {
    if (shapeCache.size >= MAX_CACHED_SHAPE_COUNT) shapeCache.clear();
    glyphs = shapeWithFontkit(font, text, options);
    shapeCache.set(key, glyphs);
  }
  return glyphs;
}
