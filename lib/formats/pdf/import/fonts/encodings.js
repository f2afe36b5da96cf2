import {getEncoding} from 'pdfjs-dist/lib/core/encodings.js';
import {
  getDingbatsGlyphsUnicode,
  getGlyphsUnicode,
} from 'pdfjs-dist/lib/core/glyphlist.js';

import {toArray} from '../syntax/objects';

export const STANDARD_NAMES = getEncoding('StandardEncoding');
export const MAC_ROMAN_NAMES = getEncoding('MacRomanEncoding');

function getComponentText(name) {
  const codePoint = getGlyphsUnicode()[name];
  if (codePoint) return String.fromCodePoint(codePoint);
  if (/^uni([\dA-F]{4})+$/.test(name))
    return name
      .slice(3)
      .replace(/.{4}/g, (digits) => String.fromCharCode(parseInt(digits, 16)));
  return /^u[\dA-F]{4,5}$/.test(name)
    ? String.fromCodePoint(parseInt(name.slice(1), 16))
    : '';
}

/** Returns the text of a glyph name such as "f_i.alt" by the rules of the Adobe Glyph List, or ''. */
export function getGlyphNameText(name, fontName = '') {
  const dingbat =
    /dingbats/i.test(fontName) && getDingbatsGlyphsUnicode()[name];
  return dingbat
    ? String.fromCodePoint(dingbat)
    : (name ?? '').split('.')[0].split('_').map(getComponentText).join('');
}

/** Returns the glyph names, by code, that the Encoding of a simple font gives. */
export function readEncodingNames(dictionary) {
  const encoding = dictionary.getDictionary('Encoding');
  const names = [
    ...(getEncoding(
      encoding ? encoding.get('BaseEncoding') : dictionary.get('Encoding'),
    ) ?? []),
  ];
  let code = 0;
  toArray(encoding?.get('Differences')).forEach((item) => {
    if (typeof item === 'number') {
      code = item;
    } else if (typeof item === 'string' && code < 256) {
      names[code] = item;
      code += 1;
    }
  });
  return names;
}

/** Returns the glyph names, by code, of a font that has no encoding of its own. */
export function getDefaultNames(fontName, subtype) {
  if (/^symbol/i.test(fontName)) return getEncoding('SymbolSetEncoding');
  if (/dingbats/i.test(fontName)) return getEncoding('ZapfDingbatsEncoding');
  return subtype === 'TrueType'
    ? getEncoding('WinAnsiEncoding')
    : STANDARD_NAMES;
}
