import {createRange, hasSignature, hashText} from '../../../runtime';
import {formatCodeUnits, formatName, formatReference} from './syntax';

const MAX_CMAP_BLOCK_LENGTH = 100;
const SYMBOLIC_FLAG = 4;
const ITALIC_FLAG = 64;

/** Returns a two-byte code for a literal string. A slash is escaped so that it cannot start a resource name. */
function formatGlyphCode(code) {
  return String.fromCharCode(code >> 8, code & 255).replace(
    /[\\()/\r\n\x80-\xff]/g,
    (character) => `\\${character.charCodeAt(0).toString(8).padStart(3, '0')}`,
  );
}

function formatUnicodeMap(glyphs) {
  const entries = glyphs
    .filter(({text}) => text)
    .map(
      ({code, text}) =>
        `${formatCodeUnits(String.fromCharCode(code))} ${formatCodeUnits(text)}\n`,
    );
  const blocks = createRange(
    0,
    Math.ceil(entries.length / MAX_CMAP_BLOCK_LENGTH),
  ).map((index) => {
    const block = entries.slice(
      index * MAX_CMAP_BLOCK_LENGTH,
      (index + 1) * MAX_CMAP_BLOCK_LENGTH,
    );
    return `${block.length} beginbfchar\n${block.join('')}endbfchar\n`;
  });
  return `/CIDInit /ProcSet findresource begin 12 dict begin begincmap
/CIDSystemInfo <</Registry (Adobe) /Ordering (UCS) /Supplement 0>> def
/CMapName /Adobe-Identity-UCS def /CMapType 2 def
1 begincodespacerange
<0000> <FFFF>
endcodespacerange
${blocks.join('')}endcmap CMapName currentdict /CMap defineresource pop end end`;
}

/** Returns the six letters that tell one subset of a font from another. */
function createSubsetTag(glyphIds) {
  const hash = hashText(glyphIds.join());
  return String.fromCharCode(
    ...createRange(0, 6).map(
      (index) => 65 + (Math.floor(hash / 26 ** index) % 26),
    ),
  );
}

/** Returns whether the license of a Font allows embedding, and it has the tables that a subset needs. */
export function canEmbedFont({source}) {
  const {noEmbedding, viewOnly, editable} = source['OS/2']?.fsType ?? {};
  if (noEmbedding && !viewOnly && !editable) return false;
  try {
    source.createSubset().encode();
    return true;
  } catch {
    // A font that was extracted from another file can be incomplete.
    return false;
  }
}

/** The subset of one Font that a file uses. */
export class PdfFont {
  constructor(writer, font) {
    Object.assign(this, {writer, font});
    this.objectId = writer.reserveObject();
    this.subset = font.source.createSubset();
    this.glyphs = new Map();
  }

  /** Returns `{literal, width, text}`. The width is in thousandths of an em, and `text` is that of its first use. */
  getGlyph(glyphId, text) {
    let glyph = this.glyphs.get(glyphId);
    if (!glyph) {
      const {source} = this.font;
      const code = this.subset.includeGlyph(glyphId);
      const width =
        (1000 * source.getGlyph(glyphId).advanceWidth) / source.unitsPerEm;
      glyph = {code, literal: formatGlyphCode(code), width, text};
      this.glyphs.set(glyphId, glyph);
    }
    return glyph;
  }

  writeDescriptor(name, isCff) {
    const {source, face, ascent, descent} = this.font;
    const {minX, minY, maxX, maxY} = source.bbox;
    const program = this.subset.encode();
    const programId = this.writer.addStream(
      isCff ? {Subtype: '/CIDFontType0C'} : {Length1: program.length},
      program,
    );
    return this.writer.addObject({
      Type: '/FontDescriptor',
      FontName: name,
      Flags: SYMBOLIC_FLAG | (face.isItalic ? ITALIC_FLAG : 0),
      FontBBox: [minX, minY, maxX, maxY].map(
        (value) => (1000 * value) / source.unitsPerEm,
      ),
      ItalicAngle: source.post?.italicAngle ?? 0,
      Ascent: 1000 * ascent,
      Descent: -1000 * descent,
      CapHeight: 1000 * ascent,
      StemV: 80,
      [isCff ? 'FontFile3' : 'FontFile2']: formatReference(programId),
    });
  }

  /** Call this after the last getGlyph. */
  writeObjects() {
    const {writer, font} = this;
    const glyphs = [...this.glyphs.values()];
    const isCff = hasSignature(font.bytes, 'OTTO');
    const name = formatName(
      `${createSubsetTag([...this.glyphs.keys()])}+${font.face.postscriptName ?? font.face.family}`,
    );
    const descendantId = writer.addObject({
      Type: '/Font',
      Subtype: isCff ? '/CIDFontType0' : '/CIDFontType2',
      BaseFont: name,
      CIDSystemInfo: {
        Registry: '(Adobe)',
        Ordering: '(Identity)',
        Supplement: 0,
      },
      FontDescriptor: formatReference(this.writeDescriptor(name, isCff)),
      W: glyphs.flatMap(({code, width}) => [code, [width]]),
      CIDToGIDMap: isCff ? null : '/Identity',
    });
    writer.addObject(
      {
        Type: '/Font',
        Subtype: '/Type0',
        BaseFont: name,
        Encoding: '/Identity-H',
        DescendantFonts: [formatReference(descendantId)],
        ToUnicode: formatReference(
          writer.addStream({}, formatUnicodeMap(glyphs)),
        ),
      },
      this.objectId,
    );
  }
}
