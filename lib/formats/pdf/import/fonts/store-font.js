import {createId, waitForResult} from '../../../../runtime';
import {
  createCmapTable,
  createNameTable,
  createPostTable,
  writeSfnt,
} from './sfnt';

// These scripts need substitution tables, which a subset lacks. Edited text takes them from a complete font.
const SHAPED_SCRIPT_PATTERN = /[\u0600-\u06ff]|[\u0900-\u097f]/;

/** Returns six letters that tell this subset from every other subset of the font. */
function createSubsetTag() {
  return createId()
    .slice(0, 6)
    .replace(/./g, (digit) => String.fromCharCode(65 + parseInt(digit, 16)));
}

function writeFontFile(program, glyphs, postscriptName) {
  const widths = new Map();
  const glyphIds = new Map();
  glyphs.forEach(({glyphId, text, width}) => {
    if (!(width > 0 && glyphId > 0 && glyphId < program.glyphCount)) return;
    widths.set(glyphId, width);
    const isDrawable =
      text === ' ' ||
      (program.hasOutline(glyphId) && !program.getComponents(glyphId));
    if (
      isDrawable &&
      [...text].length === 1 &&
      !glyphIds.has(text.codePointAt(0))
    )
      glyphIds.set(text.codePointAt(0), glyphId);
  });
  // A TrueType program has its own widths, so the glyphs that the file does not use can be typed too.
  if (program.isTrueType) {
    program.unicodeGlyphIds.forEach((glyphId, codePoint) => {
      if (
        !glyphIds.has(codePoint) &&
        !widths.has(glyphId) &&
        program.hasOutline(glyphId)
      )
        glyphIds.set(codePoint, glyphId);
    });
  }
  const entries = [...glyphIds].filter(
    ([codePoint]) =>
      !SHAPED_SCRIPT_PATTERN.test(String.fromCodePoint(codePoint)),
  );
  return writeSfnt(
    new Map([
      ...program.listTables(widths),
      ['cmap', createCmapTable(new Map(entries))],
      ['name', createNameTable(postscriptName)],
      ['post', createPostTable()],
    ]),
  );
}

/**
 * A task that stores a FontProgram as an OpenType font with a Unicode character map, so that edited
 * text can use it. `glyphs` are `{glyphId, text, width}`. Returns the loaded Font.
 */
export function* storeFont(importer, program, {glyphs, format}) {
  const bytes = writeFontFile(program, glyphs, format.postscriptName);
  // Loading comes first, so that nothing is stored for a font that cannot be read.
  const font = yield* importer.fontLoader.loadFont({
    id: createId(),
    readBytes: async () => bytes,
  });
  const fields = {
    format: 'font',
    isSubset: true,
    family: format.fontFamily,
    weight: format.fontWeight,
    isItalic: format.isItalic,
    postscriptName: `${createSubsetTag()}+${format.postscriptName}`,
  };
  const face = yield* importer.writeAssets(
    waitForResult(importer.assetStore.writeBytes(bytes, fields)),
  );
  importer.document.assets.set(face.id, face);
  return {...font, face};
}
