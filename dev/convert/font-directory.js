import {readFile, readdir} from 'node:fs/promises';
import {join} from 'node:path';

import {readFontMetadata} from '../../lib/text';

async function readFontFace(path) {
  const readBytes = async () => new Uint8Array(await readFile(path));
  try {
    return {
      ...(await readFontMetadata(await readBytes())),
      id: path,
      readBytes,
    };
  } catch (error) {
    throw new Error(`--font-directory holds an unreadable font: ${path}`, {
      cause: error,
    });
  }
}

/** Resolves to a FontFace for each TTF and OTF file under `directory`, for `services.installedFonts`. */
export async function readFontDirectory(directory) {
  const names = await readdir(directory, {recursive: true});
  return Promise.all(
    names
      .filter((name) => /\.[ot]tf$/i.test(name))
      .sort()
      .map((name) => readFontFace(join(directory, name))),
  );
}
