import {createColor, parseColor} from '../../../lib/color';
import {
  PAGE_NUMBER_FIELD,
  appendLayer,
  appendTextFrame,
  createBrush,
  createEffect,
  createGroupLayer,
  createImageFrameLayer,
  createImageLayer,
  createLayer,
  createMaskSettings,
  createPage,
  createParagraph,
  createPixelLayer,
  createShapeLayer,
  createSolidPaint,
  createStory,
  createStrokeStyle,
} from '../../../lib/document';
import {
  IDENTITY_MATRIX,
  createEllipseSubpath,
  createTranslation,
} from '../../../lib/geometry';
import {ImageFormat} from '../../../lib/render';
import {createTestAdjustment} from '../../support/adjustments';
import {
  createRectangleLayer,
  createTestDocument,
} from '../../support/documents';
import {addImageAsset} from '../../support/exporting';
import {createJpegSegment, insertJpegSegments} from '../../support/jpeg';
import {encodePixels} from '../../support/pixels';
import {
  createPolylinePoints,
  createSketchDocument,
  createStrokeOperation,
} from '../../support/strokes';

const RED = [200, 60, 50];
const BLUE = [50, 100, 170];
const STOPS = [
  {offset: 0.1, color: parseColor('#c83c32')},
  {offset: 0.5, color: parseColor('#e0c040')},
  {offset: 1, color: parseColor('#3264aa40')},
];
const ROTATION_EXIF = Buffer.from(
  '4578696600004d4d002a00000008000101120003000000010006000000000000',
  'hex',
);

const createBackground = () =>
  createRectangleLayer({width: 60, color: [220, 190, 90]});
const createSquare = (fields) =>
  createRectangleLayer({
    x: 25,
    y: 25,
    width: 50,
    height: 50,
    color: BLUE,
    ...fields,
  });
const createCircle = (fields) =>
  createShapeLayer({
    kind: 'ellipse',
    width: 60,
    height: 60,
    fill: createSolidPaint(parseColor('#c83c32')),
    transform: createTranslation(10, 10),
    ...fields,
  });
const createStroke = (fields) =>
  createStrokeStyle({
    paint: createSolidPaint(parseColor('#306040')),
    width: 8,
    ...fields,
  });
const createFillScene = (fill) => () =>
  createTestDocument([
    createBackground(),
    createCircle({fill, transform: [1.3, 0.2, -0.1, 1.2, 12, 4]}),
  ]);

function addText(document, text, {format, ...fields} = {}) {
  const paragraphs = [
    createParagraph({text, format: {fontSize: 22, ...format}}),
  ];
  appendTextFrame(document, createStory({paragraphs}), {
    width: 90,
    height: 90,
    transform: createTranslation(5, 5),
    ...fields,
  });
  return document;
}

/** `createLayers(assetId)` returns the layers over the background. */
function createImageScene(
  createLayers,
  {format = ImageFormat.PNG, segments} = {},
) {
  return async (environment) => {
    const document = createTestDocument([createBackground()]);
    const bytes = encodePixels(environment.services.graphics, {
      width: 100,
      height: 80,
      format,
      getPixel: (x, y) => [
        60 + x,
        90 + y,
        x < 40 ? 85 : 150,
        format === ImageFormat.PNG && y > 60 ? 90 : 255,
      ],
    });
    const assetId = await addImageAsset(
      environment,
      document,
      segments ? insertJpegSegments(bytes, ...segments) : bytes,
    );
    createLayers(assetId).forEach((layer) => appendLayer(document, layer));
    return document;
  };
}

function createFacingPages() {
  const master = createPage({
    width: 100,
    height: 100,
    name: 'A',
    masterSpreadId: 'master',
  });
  const document = createTestDocument([], {
    pageCount: 3,
    facingPages: true,
    masterPages: [master],
  });
  document.pages.forEach((page) =>
    Object.assign(page, {masterPageId: master.id}),
  );
  addText(document, `p. ${PAGE_NUMBER_FIELD}`, {
    pageId: master.id,
    effects: [createEffect('colorOverlay')],
  });
  appendLayer(
    document,
    createSquare({x: 70, y: 45, pageId: document.pages[1].id}),
  );
  return document;
}

/** Each resolves to a document whose last page shows one feature. */
export const PDF_SCENES = {
  'stroke alignments and dashes': () =>
    createTestDocument([
      createCircle({stroke: createStroke({alignment: 'outside'})}),
      createSquare({
        x: 45,
        stroke: createStroke({alignment: 'inside', dashes: [10, 5]}),
      }),
      createSquare({
        y: 60,
        height: 25,
        alpha: 0.5,
        stroke: createStroke({isBehindFill: true, join: 'round'}),
      }),
    ]),
  'a reflected gradient with alpha': createFillScene({
    type: 'linear',
    start: {x: 20, y: 0},
    end: {x: 35, y: 5},
    stops: STOPS,
    spread: 'reflect',
  }),
  'a radial gradient': createFillScene({
    type: 'radial',
    center: {x: 30, y: 30},
    focus: {x: 20, y: 25},
    radius: 28,
    stops: STOPS,
  }),
  'a pattern': createFillScene({
    type: 'pattern',
    width: 20,
    height: 20,
    shapes: [createRectangleLayer({width: 10, height: 14, color: RED})].map(
      ({params, payload}) => ({
        ...params,
        ...payload,
        transform: IDENTITY_MATRIX,
        opacity: 1,
      }),
    ),
  }),
  'styled text': () =>
    addText(createTestDocument(), 'Office AVA fjord', {
      format: {
        fontFamily: 'Caveat',
        color: STOPS[0].color,
        fontWeight: 700,
        isItalic: true,
        isUnderlined: true,
        horizontalScale: 1.2,
      },
    }),
  'gradient text in three scripts': () =>
    addText(createTestDocument(), 'Aa سلام किताब', {
      format: {
        capitals: 'all',
        fillPaint: {
          type: 'linear',
          start: {x: 0, y: 0},
          end: {x: 90, y: 0},
          stops: STOPS,
        },
      },
    }),
  'a paint layer': () => {
    const brush = createBrush({size: 20});
    const color = createColor('rgb', [0.8, 0.3, 0.2]);
    return createSketchDocument(brush, [
      createStrokeOperation(brush, createPolylinePoints([10, 20], [90, 70]), {
        color,
      }),
    ]);
  },
  'a clipping path': () =>
    createTestDocument([
      createSquare({id: 'square'}),
      createCircle({
        parentId: 'square',
        maskSettings: createMaskSettings({mode: 'alpha'}),
      }),
    ]),
  'a feathered mask on a group': () =>
    createTestDocument([
      createBackground(),
      createGroupLayer({
        id: 'group',
        opacity: 0.8,
        transform: createTranslation(10, 5),
      }),
      createSquare({parentId: 'group'}),
      createCircle({
        parentId: 'group',
        maskSettings: createMaskSettings({feather: 4}),
      }),
    ]),
  'clipped layers': createImageScene((assetId) => [
    createCircle({opacity: 0.8}),
    createImageLayer({
      assetId,
      isClipped: true,
      transform: createTranslation(40, 0),
    }),
    createSquare({y: 45, isClipped: true, blendMode: 'multiply'}),
  ]),
  'an isolated group': () =>
    createTestDocument([
      createBackground(),
      createGroupLayer({id: 'group', blendMode: 'normal'}),
      createSquare({parentId: 'group', blendMode: 'multiply'}),
    ]),
  ...Object.fromEntries(
    ['multiply', 'screen', 'overlay', 'difference', 'linearDodge'].map(
      (blendMode) => [
        `the blend mode ${blendMode}`,
        () =>
          createTestDocument([
            createBackground(),
            createSquare({blendMode, opacity: 0.9}),
          ]),
      ],
    ),
  ),
  'a shadow and an outline': () =>
    createTestDocument([
      createBackground(),
      createSquare({
        effects: [
          createEffect('dropShadow', {offsetX: 12}),
          createEffect('outline', {color: STOPS[0].color}),
        ],
      }),
    ]),
  'inner effects and a blur': () =>
    createTestDocument([
      createBackground(),
      createSquare({
        opacity: 0.7,
        effects: ['innerShadow', 'outerGlow', 'blur'].map((type) =>
          createEffect(type),
        ),
      }),
    ]),
  'an adjustment layer': () =>
    createTestDocument([
      createBackground(),
      createTestAdjustment('exposure', {stops: -1}),
      createSquare(),
    ]),
  'a transparent image': createImageScene((assetId) => [
    createImageLayer({assetId, transform: [0.7, 0.2, -0.2, 0.7, 25, 5]}),
  ]),
  'a JPEG with an orientation': createImageScene(
    (assetId) => [createImageLayer({assetId})],
    {
      format: ImageFormat.JPEG,
      segments: [createJpegSegment(0xe1, ROTATION_EXIF)],
    },
  ),
  'an image frame': createImageScene(
    (assetId) => [
      createImageFrameLayer({
        assetId,
        subpaths: [createEllipseSubpath(70, 60)],
        contentTransform: [2, 0, 0, 2, -50, -30],
        stroke: createStroke({width: 3}),
        transform: createTranslation(20, 20),
      }),
    ],
    {format: ImageFormat.JPEG},
  ),
  'a cutout, which hides its source': createImageScene((assetId) => [
    createImageLayer({id: 'source', assetId}),
    createLayer({
      id: 'cutout',
      type: 'ai-result',
      name: 'Cutout',
      params: {
        tool: 'cutout',
        sourceLayerId: 'source',
        hidesSource: true,
        originalAssetId: assetId,
        strength: 50,
      },
    }),
    createPixelLayer({
      parentId: 'cutout',
      baseAssetId: assetId,
      transform: [0.5, 0, 0, 0.5, 30, 20],
      maskSettings: createMaskSettings({background: 0}),
    }),
  ]),
  'a master page and an object across the spine': createFacingPages,
};
