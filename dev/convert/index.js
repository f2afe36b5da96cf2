import {mkdir} from 'node:fs/promises';
import {parseArgs} from 'node:util';

import {EXPORT_FORMATS} from '../../lib/formats';
import {convertFile} from './convert-file';
import {readFontDirectory} from './font-directory';

const USAGE = `usage: npm run convert -- --format ${EXPORT_FORMATS.map(({id}) => id).join('|')} --output-directory DIR [--max-size PX] [--font-directory DIR] [--options JSON] FILE...`;

function parseCommandLine() {
  const optionNames = [
    'format',
    'output-directory',
    'max-size',
    'font-directory',
    'options',
  ];
  const {values, positionals} = parseArgs({
    allowPositionals: true,
    options: Object.fromEntries(
      optionNames.map((name) => [name, {type: 'string'}]),
    ),
  });
  const format = EXPORT_FORMATS.find(({id}) => id === values.format);
  if (!format)
    throw new Error(`--format must be an export format, got ${values.format}`);
  if (!values['output-directory'] || positionals.length === 0)
    throw new Error('--output-directory and at least one FILE are required');
  const maxSize =
    values['max-size'] === undefined ? null : Number(values['max-size']);
  if (maxSize !== null && !(maxSize >= 1))
    throw new Error(`--max-size must be at least 1, got ${values['max-size']}`);
  return {
    inputPaths: positionals,
    format,
    outputDirectory: values['output-directory'],
    maxSize,
    fontDirectory: values['font-directory'],
    exportOptions: JSON.parse(values.options ?? '{}'),
  };
}

async function main() {
  const {inputPaths, fontDirectory, ...settings} = parseCommandLine();
  const installedFonts = fontDirectory
    ? await readFontDirectory(fontDirectory)
    : [];
  await mkdir(settings.outputDirectory, {recursive: true});
  for (const inputPath of inputPaths) {
    const {error} = await convertFile(inputPath, {...settings, installedFonts});
    console.log(`${inputPath}: ${error ?? 'converted'}`);
    if (error) process.exitCode = 1;
  }
}

main().catch((error) => {
  console.error(`${error.message}\n${USAGE}`);
  process.exitCode = 2;
});
