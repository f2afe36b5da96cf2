import {inflateSync} from 'node:zlib';

/** Returns the syntax of a PDF that Deckle wrote, with its compressed streams expanded. */
export function readPdfSyntax(bytes) {
  return bytes
    .toString('latin1')
    .replace(
      /(?<=\/FlateDecode \/Length \d+>>\nstream\n)[^]*?(?=\nendstream)/g,
      (data) => inflateSync(Buffer.from(data, 'latin1')).toString('latin1'),
    );
}
