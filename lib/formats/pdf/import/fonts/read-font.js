import {MAX_NAME_LENGTH} from '../../../../document';
import {IDENTITY_MATRIX} from '../../../../geometry';
import {hasSignature} from '../../../../runtime';
import {
  findFontFace,
  listFallbackFaces,
  parsePostscriptName,
} from '../../../../text';
import {REPORT_MESSAGES} from '../messages';
import {EMPTY_DICTIONARY} from '../syntax/objects';
import {readStream} from '../syntax/streams';
import {cleanText} from '../syntax/text-strings';
import {readCffProgram, readType1Program} from './cff-program';
import {readCMap} from './cmaps';
import {readEncodingNames} from './encodings';
import {readCompositeCodes, readSimpleCodes} from './font-codes';
import {readSfntTables} from './sfnt';
import {storeFont} from './store-font';
import {readTrueTypeProgram} from './truetype-program';
import {readType3Program} from './type3-program';

/**
 * The outlines of an embedded font.
 * @typedef {object} FontProgram
 * @property {number} glyphCount
 * @property {string[]} builtInNames The glyph name of each code in its own encoding.
 * @property {Map<number, number>} unicodeGlyphIds
 * @property {({code, name, isSymbolic}) => number | undefined} findSimpleGlyphId
 * @property {(cid: number) => number | undefined} findCidGlyphId
 * @property {(glyphId: number) => boolean} hasOutline
 * @property {(glyphId: number) => GlyphPart[] | null} getComponents The letter and accent that a glyph consists of.
 * @property {(widths: Map) => [string, Uint8Array][]} listTables Its OpenType tables, given the width of each glyph id.
 */

/**
 * Lengths are in ems. `parts` is empty if nothing is drawn.
 * @typedef {{id: number, x: number, y: number}} GlyphPart
 * @typedef {{text: string, width: number, fontId: string, parts: GlyphPart[], vertical?: object, artwork?: object}} PdfGlyph
 */

const FLAGS = {fixedPitch: 1, serif: 2, italic: 64, forceBold: 1 << 18};
const SFNT_SIGNATURES = ['\0\x01\0\0', 'true', 'OTTO', 'ttcf'];
const PRIVATE_USE_START = 0xe000;
const PRIVATE_USE_COUNT = 0x1900;
const SUPPLEMENTARY_PRIVATE_USE_START = 0xf0000;
// Ligatures and the positional forms of Arabic letters.
const PRESENTATION_FORM_PATTERN = /[\ufb00-\ufdcf\ufe70-\ufefc]/g;
const SAMPLE_CODES = [...'aenost'].map((character) => character.charCodeAt(0));

function* readProgram(importer, stream) {
  const bytes = yield* readStream(stream);
  if (SFNT_SIGNATURES.some((signature) => hasSignature(bytes, signature))) {
    const tables = readSfntTables(bytes);
    return tables.has('CFF ')
      ? readCffProgram(tables.get('CFF '))
      : readTrueTypeProgram(tables);
  }
  return bytes[0] === 1
    ? readCffProgram(bytes)
    : readType1Program(bytes, stream);
}

function readFormat(dictionary, descriptor) {
  const name = cleanText(
    dictionary.getName('BaseFont') ?? descriptor.getName('FontName') ?? '',
  );
  const format = parsePostscriptName(
    name
      .replace(/^([A-Z]{6}\+)+|-Identity-[HV]$/g, '')
      .slice(0, MAX_NAME_LENGTH) || 'Unnamed',
  );
  const flags = descriptor.getNumber('Flags');
  return {
    ...format,
    fontFamily: format.fontFamily || format.postscriptName,
    isItalic: format.isItalic || (flags & FLAGS.italic) !== 0,
    fontWeight:
      format.fontWeight === 400 &&
      (flags & FLAGS.forceBold || /bold/i.test(name))
        ? 700
        : format.fontWeight,
  };
}

/** Returns a character that stands for a glyph whose text is unknown, so that it survives editing. */
function getPrivateCharacter(glyphId) {
  return String.fromCodePoint(
    glyphId +
      (glyphId < PRIVATE_USE_COUNT
        ? PRIVATE_USE_START
        : SUPPLEMENTARY_PRIVATE_USE_START),
  );
}

/** A font of a PDF. `format` has the character properties that select it for edited text. */
class ImportedFont {
  constructor(
    importer,
    {
      format,
      codes,
      program,
      unicodeMap,
      emMatrix = IDENTITY_MATRIX,
      findArtwork,
    },
  ) {
    Object.assign(this, {
      importer,
      format,
      codes,
      program,
      unicodeMap,
      emMatrix,
      findArtwork,
    });
    this.glyphs = new Map();
    /** The horizontal scale at which the glyphs of a substitute fit the original widths. */
    this.glyphScale = 1;
  }

  describeCode(code) {
    const description = this.codes.describeCode(code);
    const mappedText = this.unicodeMap?.values.get(code);
    const text =
      (typeof mappedText === 'string' &&
        cleanText(mappedText).replace(/[\ufdd0\ufffc\ufffd]/g, '')) ||
      cleanText(description.text);
    // A glyph without a width, such as a dot of an Arabic letter, is part of another character.
    description.isUnknown =
      text === '' &&
      description.width !== 0 &&
      this.program?.hasOutline(description.glyphId);
    description.text = description.isUnknown
      ? getPrivateCharacter(description.glyphId)
      : text
          .replace('\u00ad', '-')
          .replace(PRESENTATION_FORM_PATTERN, (character) =>
            character.normalize('NFKC'),
          );
    return description;
  }

  *loadEmbeddedFace() {
    const {importer, program, format} = this;
    const codes = new Set([
      ...(this.unicodeMap?.values.keys() ?? []),
      ...this.codes.listCodes(),
    ]);
    this.loadedFont = yield* storeFont(importer, program, {
      format,
      glyphs: [...codes].map((code) => this.describeCode(code)),
    });
    const isAvailableInFull = importer.faces.some(
      ({postscriptName}) => postscriptName === format.postscriptName,
    );
    if (!isAvailableInFull)
      this.format = {
        ...format,
        postscriptName: this.loadedFont.face.postscriptName,
      };
  }

  *loadSubstituteFace(flags) {
    const {importer, format} = this;
    const {fontSubstitutes} = importer.document;
    const match = findFontFace(importer.faces, format);
    // The flags describe a font whose name does not tell its kind.
    if (
      !match.hasSameMetrics &&
      match.face.family === 'Arimo' &&
      flags & (FLAGS.fixedPitch | FLAGS.serif)
    )
      fontSubstitutes.set(
        format.fontFamily,
        flags & FLAGS.fixedPitch ? 'Cousine' : 'Tinos',
      );
    const {face, hasSameMetrics} = findFontFace(
      importer.faces,
      format,
      fontSubstitutes,
    );
    this.program = null;
    this.loadedFont = yield* importer.fontLoader.loadFont(face);
    if (hasSameMetrics) return;
    importer.addReportEntry(
      REPORT_MESSAGES.missingFont(format.fontFamily, face.family),
    );
    const {source} = this.loadedFont;
    const ratios = SAMPLE_CODES.map((code) => this.describeCode(code))
      .filter(({text, width}) => /^[a-z]$/.test(text) && width > 0)
      .map(
        ({text, width}) =>
          (width * source.unitsPerEm) /
          source.glyphForCodePoint(text.codePointAt(0)).advanceWidth,
      );
    this.glyphScale = Math.min(
      1,
      ratios.reduce((sum, ratio) => sum + ratio, 0) / ratios.length || 1,
    );
  }

  /** A task that returns `{fontId, parts, naturalWidth}` of the first font that has `text`. */
  *findSubstituteGlyph(text) {
    const {importer, format} = this;
    const codePoint = text.codePointAt(0);
    for (const face of text
      ? [
          this.loadedFont.face,
          ...listFallbackFaces(importer.faces, format, text),
        ]
      : []) {
      const {hasGlyph, source} = yield* importer.fontLoader.loadFont(face);
      if (hasGlyph(codePoint)) {
        let naturalWidth = 0;
        const parts = [...text].map((character) => {
          const {id, advanceWidth} = source.glyphForCodePoint(
            character.codePointAt(0),
          );
          const part = {id, x: naturalWidth, y: 0};
          naturalWidth += advanceWidth / source.unitsPerEm;
          return part;
        });
        return {fontId: face.id, parts, naturalWidth};
      }
    }
    importer.addReportEntry(
      REPORT_MESSAGES.missingCharacters(format.fontFamily),
    );
    return {fontId: null, parts: [], naturalWidth: 0.5};
  }

  getEmbeddedGlyph({glyphId, text, width}) {
    const {face, source} = this.loadedFont;
    // A space is kept, so that the words stay apart in an export. Glyph 0 is usually the missing-character box.
    const isDrawn =
      text === ' '
        ? glyphId > 0 && glyphId < this.program.glyphCount
        : this.program.hasOutline(glyphId);
    return {
      fontId: face.id,
      parts: isDrawn
        ? (this.program.getComponents(glyphId) ?? [{id: glyphId, x: 0, y: 0}])
        : [],
      naturalWidth:
        (width === undefined &&
          isDrawn &&
          source.getGlyph(glyphId).advanceWidth / source.unitsPerEm) ||
        0.5,
    };
  }

  /** A task that returns the PdfGlyph of `code`, and adds it to `glyphs`. */
  *loadGlyph(code) {
    const description = this.describeCode(code);
    const {text, width, vertical, isUnknown} = description;
    if (isUnknown && !this.unicodeMap && !this.program.builtInNames[code])
      this.importer.addReportEntry(
        REPORT_MESSAGES.unknownCharacters(this.format.fontFamily),
      );
    const {fontId, parts, naturalWidth} = this.program
      ? this.getEmbeddedGlyph(description)
      : yield* this.findSubstituteGlyph(text);
    this.glyphs.set(code, {
      text,
      width: width ?? naturalWidth,
      fontId,
      parts,
      vertical,
      artwork: this.findArtwork?.(code),
    });
    return this.glyphs.get(code);
  }
}

function* readEmbeddedProgram(importer, descriptor, damageMessage) {
  const stream =
    descriptor.getStream('FontFile') ??
    descriptor.getStream('FontFile2') ??
    descriptor.getStream('FontFile3');
  return {
    widthScale: 1 / 1000,
    program:
      stream &&
      (yield* importer.recoverFromDamage(
        importer.readOnce(readProgram, stream),
        damageMessage,
      )),
  };
}

/** A task that returns the ImportedFont of a font dictionary. */
export function* readFont(importer, dictionary, resources) {
  const [descendant] = dictionary.listDictionaries('DescendantFonts');
  const descriptor =
    (descendant ?? dictionary).getDictionary('FontDescriptor') ??
    EMPTY_DICTIONARY;
  const format = readFormat(descendant ?? dictionary, descriptor);
  const damageMessage = REPORT_MESSAGES.damagedFont(format.fontFamily);
  const {program, widthScale, emMatrix, artwork} =
    dictionary.get('Subtype') === 'Type3'
      ? yield* readType3Program(importer, dictionary, resources)
      : yield* readEmbeddedProgram(importer, descriptor, damageMessage);
  const codes = descendant
    ? yield* readCompositeCodes(importer, dictionary, {descendant, program})
    : readSimpleCodes(dictionary, {
        descriptor,
        program,
        widthScale,
        fontName: format.postscriptName,
      });
  const unicodeStream = dictionary.getStream('ToUnicode');
  const unicodeMap =
    unicodeStream &&
    (yield* importer.recoverFromDamage(
      importer.readOnce(readCMap, unicodeStream),
    ));
  const findArtwork =
    artwork && ((code) => artwork.get(readEncodingNames(dictionary)[code]));

  const font = new ImportedFont(importer, {
    format,
    codes,
    program,
    unicodeMap,
    emMatrix,
    findArtwork,
  });
  if (program)
    yield* importer.recoverFromDamage(font.loadEmbeddedFace(), damageMessage);
  if (!font.loadedFont)
    yield* font.loadSubstituteFace(descriptor.getNumber('Flags'));
  return font;
}
