import {ImageFormat} from '../../render';
import {UserError} from '../../runtime';
import {writeJpegMetadata} from './jpeg-metadata';
import {writePngMetadata} from './png-metadata';
import {getExportDpi, renderRgbImage} from './render-rgb';

const MAX_JPEG_SIZE_PX = 65500;

function encodeJpeg(image, quality) {
  const size = Math.max(image.width(), image.height());
  if (size > MAX_JPEG_SIZE_PX) {
    throw new UserError(
      `This image is ${size} pixels long. The limit for a JPEG is ${MAX_JPEG_SIZE_PX}.`,
    );
  }
  return image.encodeToBytes(ImageFormat.JPEG, quality);
}

const ENCODERS = {
  jpeg: {encode: encodeJpeg, writeMetadata: writeJpegMetadata},
  png: {
    encode: (image) => image.encodeToBytes(ImageFormat.PNG),
    writeMetadata: writePngMetadata,
  },
};

export async function exportDocument(request) {
  const {context, options, output} = request;
  const {encode, writeMetadata} = ENCODERS[options.format];
  const {image, profileBytes} = await renderRgbImage(request);
  try {
    const dpi = getExportDpi(context.document, options);
    for (const part of writeMetadata(encode(image, options.quality), {
      dpi,
      profileBytes,
    })) {
      await output.write(part);
    }
  } finally {
    image.dispose();
  }
  return {report: []};
}
