import {CorruptFileError} from '../../runtime';

/**
 * A loaded FontFace. `source` is its fontkit object. Metrics are in ems, and positive upward except
 * `descent`. `ascent` is the height of the tallest letters, which touch the top of a frame.
 * @typedef {{face: FontFace, bytes: Uint8Array, source: object, ascent: number, descent: number}} Font
 */

// TrueType, its Apple variant, and OpenType with CFF outlines.
const FONT_SIGNATURES = ['\0\x01\0\0', 'true', 'OTTO'];
const LETTER_D = 0x64;
const DEFAULT_ASCENT = 0.75;

async function parseFont(bytes) {
  const {create} = await import('fontkit');
  return create(bytes);
}

/** Resolves to the fields of a font asset. Rejects with CorruptFileError unless it is TTF or OTF. */
export async function readFontMetadata(bytes) {
  if (!FONT_SIGNATURES.includes(String.fromCharCode(...bytes.subarray(0, 4)))) {
    throw new CorruptFileError(
      'font signature is neither TrueType nor OpenType',
    );
  }
  try {
    const source = await parseFont(bytes);
    // Tables are parsed on first use, so this finds damage before the font enters a document.
    source.layout('d').glyphs[0].path.toSVG();
    return {
      format: 'font',
      family: (
        source.getName('preferredFamily') ??
        source.familyName ??
        source.postscriptName
      ).trim(),
      weight: source['OS/2']?.usWeightClass ?? 400,
      isItalic: Boolean(
        source['OS/2']?.fsSelection.italic || source.head.macStyle.italic,
      ),
      postscriptName: source.postscriptName,
    };
  } catch (error) {
    throw new CorruptFileError(error.stack);
  }
}

/** Stores a TTF or OTF file. Resolves to the asset, which the caller adds to the document. */
export async function writeFontAsset(assetStore, bytes, fields) {
  return assetStore.writeBytes(bytes, {
    ...(await readFontMetadata(bytes)),
    ...fields,
  });
}

function createFont(face, bytes, source) {
  const {unitsPerEm} = source;
  // A font embedded in a PDF can lack the cmap and post tables.
  const hasGlyph = (codePoint) =>
    Boolean(source.cmap) && source.hasGlyphForCodePoint(codePoint);
  const letterHeight = hasGlyph(LETTER_D)
    ? source.glyphForCodePoint(LETTER_D).bbox.maxY / unitsPerEm
    : 0;
  return {
    face,
    bytes,
    source,
    hasGlyph,
    ascent: letterHeight > 0 ? letterHeight : DEFAULT_ASCENT,
    descent: Math.abs(source.descent) / unitsPerEm,
    underlinePosition: source.post?.underlinePosition
      ? source.underlinePosition / unitsPerEm
      : -0.1,
    underlineThickness: source.post?.underlineThickness
      ? source.underlineThickness / unitsPerEm
      : 0.05,
    shapeCache: new Map(),
  };
}

/** Loads each face once, on first use. */
export class FontLoader {
  constructor({services, assetStore}) {
    Object.assign(this, {services, assetStore});
    this.fonts = new Map();
    this.promises = new Map();
  }

  async readFont(face) {
    let bytes;
    if (face.bundledPath)
      bytes = await this.services.loadBundledAsset(face.bundledPath);
    else if (face.readBytes) bytes = await face.readBytes();
    else bytes = await this.assetStore.readBytes(face);
    this.fonts.set(face.id, createFont(face, bytes, await parseFont(bytes)));
  }

  /** A task that returns the Font of `face`. */
  *loadFont(face) {
    if (!this.fonts.has(face.id)) {
      if (!this.promises.has(face.id))
        this.promises.set(face.id, this.readFont(face));
      yield this.promises.get(face.id);
    }
    return this.fonts.get(face.id);
  }
}
