// Renders docs/images/brushes.png: each built-in brush, as the brush engine draws it.
import {readFile, writeFile} from 'node:fs/promises';

import {parseColor} from '../../lib/color';
import {BUILT_IN_BRUSHES, createDocument} from '../../lib/document';
import {
  ImageFormat,
  createPaint,
  createRenderContext,
  createSkiaData,
  drawRasterImage,
  renderBrushSample,
} from '../../lib/render';
import {createNodeServices} from '../stand-ins/node-services';

const COLUMN_COUNT = 3;
const CELL = {width: 520, height: 200};
const LABEL_HEIGHT = 36;
const COLORS = {
  marker: '#ff1654',
  airbrush: '#247ba0',
  crayon: '#e0582b',
  watercolor: '#247ba0',
  sprayPaint: '#2d8a78',
};

async function renderBrushSheet() {
  const services = await createNodeServices();
  const context = await createRenderContext({
    services,
    document: createDocument(CELL),
  });
  const {Skia} = context;
  const typeface = Skia.Typeface.MakeFreeTypeFaceFromData(
    createSkiaData(Skia, await readFile('assets/fonts/Arimo-400.ttf')),
  );
  const size = {
    width: COLUMN_COUNT * CELL.width,
    height: Math.ceil(BUILT_IN_BRUSHES.length / COLUMN_COUNT) * CELL.height,
  };
  const sheet = drawRasterImage(services.graphics, size, (canvas) => {
    canvas.clear(Skia.Color('white'));
    BUILT_IN_BRUSHES.forEach((brush, index) => {
      const x = (index % COLUMN_COUNT) * CELL.width;
      const y = Math.floor(index / COLUMN_COUNT) * CELL.height + LABEL_HEIGHT;
      const color = parseColor(COLORS[brush.id] ?? '#222222');
      canvas.drawText(
        brush.name,
        x + 24,
        y,
        createPaint(Skia, {color: '#555555'}),
        Skia.Font(typeface, 22),
      );
      canvas.drawImage(
        renderBrushSample(context, brush, {
          width: CELL.width,
          height: CELL.height - LABEL_HEIGHT,
          color,
        }),
        x,
        y,
      );
    });
  });
  await writeFile(
    'docs/images/brushes.png',
    sheet.encodeToBytes(ImageFormat.PNG),
  );
}

renderBrushSheet();
