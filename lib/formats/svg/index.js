import {hasSignature} from '../../runtime';
import {GZIP_SIGNATURE} from './constants';

const BYTES_PER_LAYER = 2048;

function matchesSvg(header) {
  if (hasSignature(header, GZIP_SIGNATURE)) return true;
  // Without its zero bytes, UTF-16 markup reads as ASCII.
  const text = new TextDecoder().decode(header).replaceAll('\0', '');
  return /^[\s\ufffd]*</.test(text) && /<(\w+:)?svg[\s>/]/.test(text);
}

export const svgFormat = {
  id: 'svg',
  label: 'SVG',
  extensions: ['svg', 'svgz'],
  mimeType: 'image/svg+xml',
  isScalable: true,
  importer: {matches: matchesSvg, load: () => import('./import/import-svg')},
  exporter: {
    isSinglePage: true,
    description: 'Vector artwork for the web and other drawing programs.',
    listSettings: () => ['selection', 'pages', 'size', 'textAsOutlines'],
    estimateByteSize: ({document}) =>
      [...document.assets.values()].reduce(
        (sum, {byteSize}) => sum + 2 * byteSize,
        document.layers.size * BYTES_PER_LAYER,
      ),
    load: () => import('./export/export-svg'),
  },
};
