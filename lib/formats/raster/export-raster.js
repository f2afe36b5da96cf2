import {getPageBounds, locatePage} from '../../document';
import {ImageFormat, renderSpreadImage} from '../../render';
import {writeJpegMetadata} from './jpeg-metadata';
import {writePngMetadata} from './png-metadata';

const ENCODERS = {
  jpeg: {
    encode: (image, quality) => image.encodeToBytes(ImageFormat.JPEG, quality),
    writeMetadata: writeJpegMetadata,
  },
  png: {
    encode: (image) => image.encodeToBytes(ImageFormat.PNG),
    writeMetadata: writePngMetadata,
  },
};

export async function exportDocument({
  context,
  pageIndexes,
  options,
  output,
  signal,
  onProgress,
}) {
  const {document} = context;
  const {format, scale, quality, isTransparent} = options;
  const location = locatePage(document, document.pages[pageIndexes[0]].id);
  const image = await renderSpreadImage(context, {
    spread: location.spread,
    bounds: getPageBounds(location),
    scale,
    backgroundColor: format === 'png' && isTransparent ? null : 'white',
    signal,
    onProgress,
  });
  try {
    const {encode, writeMetadata} = ENCODERS[format];
    for (const part of writeMetadata(encode(image, quality), {
      dpi: document.dpi * scale,
    })) {
      await output.write(part);
    }
  } finally {
    image.dispose();
  }
  return {report: []};
}
