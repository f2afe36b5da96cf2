import {
  createBounds,
  getDeterminant,
  intersectBounds,
  transformBounds,
  transformSubpaths,
} from '../../../../geometry';
import {attachMask} from '../../../common/layer-nodes';
import {getRowByteSize} from '../images/decode-samples';
import {readImageLayout} from '../images/read-image';
import {readImageNode} from '../images/store-image';
import {REPORT_MESSAGES} from '../messages';
import {Dictionary} from '../syntax/objects';
import {decodeLayerName, decodeText} from '../syntax/text-strings';
import {createDictionary, isWhitespace} from '../syntax/tokenizer';
import {paintForm} from './forms';
import {createBoxSubpaths, readPaint} from './paints';
import {createPaintedNode} from './path-operators';

const UNIT_SQUARE = createBounds(0, 0, 1, 1);
const INLINE_IMAGE_KEYS = new Map(
  Object.entries({
    BPC: 'BitsPerComponent',
    CS: 'ColorSpace',
    D: 'Decode',
    DP: 'DecodeParms',
    F: 'Filter',
    H: 'Height',
    I: 'Interpolate',
    IM: 'ImageMask',
    W: 'Width',
  }),
);
const [LETTER_E, LETTER_I] = [0x45, 0x49];
const LOOKAHEAD_BYTE_COUNT = 10;

/** A stencil becomes a filled rectangle with the image as its mask, which keeps the exact color. In a glyph it is traced. */
function* readStencilNode(scope, stream, bounds) {
  const {matrix} = scope.state;
  const paint = yield* readPaint(scope, 'fill', bounds);
  if (!paint) return null;
  if (scope.traceStencil) {
    const subpaths = transformSubpaths(
      matrix,
      yield* scope.traceStencil(scope, stream),
    );
    return yield* createPaintedNode(scope, {subpaths, bounds}, 'fill', paint);
  }
  const node = yield* createPaintedNode(
    scope,
    {subpaths: createBoxSubpaths(UNIT_SQUARE, matrix), bounds},
    'fill',
    paint,
  );
  const maskNode = yield* readImageNode(scope, stream, matrix);
  attachMask(node, maskNode, 'luminance');
  Object.assign(maskNode.layer.maskSettings, {isInverted: true, background: 1});
  node.layer.name = 'Bitmap';
  return node;
}

function* paintImage(scope, stream) {
  const {matrix, clipBounds, fillAlpha} = scope.state;
  const bounds = transformBounds(matrix, UNIT_SQUARE);
  if (
    !clipBounds ||
    !getDeterminant(matrix) ||
    !intersectBounds(bounds, clipBounds)
  )
    return;
  const node = yield* scope.importer.recoverFromDamage(
    stream.get('ImageMask') === true
      ? readStencilNode(scope, stream, bounds)
      : readImageNode(scope, stream, matrix),
    REPORT_MESSAGES.damagedImage,
  );
  if (node) scope.addNode(node, bounds, fillAlpha);
}

/** Returns the offset of the first `EI` from `start` on that is followed by operators, not by more binary data. */
function findInlineImageEnd(bytes, start) {
  const isText = (byte) =>
    byte < 0x7f && (byte >= 0x20 || (byte > 0 && isWhitespace(byte)));
  for (
    let offset = bytes.indexOf(LETTER_E, start);
    offset >= 0;
    offset = bytes.indexOf(LETTER_E, offset + 1)
  ) {
    const isKeyword =
      bytes[offset + 1] === LETTER_I &&
      (offset + 2 === bytes.length || isWhitespace(bytes[offset + 2]));
    const followsData =
      offset === start ||
      isWhitespace(bytes[offset - 1]) ||
      !isText(bytes[offset - 1]) ||
      bytes[offset - 1] === '>'.charCodeAt(0);
    if (
      isKeyword &&
      followsData &&
      bytes.subarray(offset, offset + LOOKAHEAD_BYTE_COUNT).every(isText)
    )
      return offset;
  }
  return bytes.length;
}

function* paintInlineImage(scope, operands) {
  const {importer, resources, tokenizer} = scope;
  const stream = createDictionary(
    operands.map(
      (item, index) => (index % 2 === 0 && INLINE_IMAGE_KEYS.get(item)) || item,
    ),
  );
  const start = tokenizer.offset + 1;
  const layout = stream.get('Filter')
    ? null
    : yield* importer.recoverFromDamage(
        readImageLayout(importer, stream, resources),
      );
  const end = findInlineImageEnd(
    tokenizer.bytes,
    start + (layout ? getRowByteSize(layout) * layout.height : 0),
  );
  stream.data = tokenizer.bytes.subarray(start, end);
  tokenizer.offset = end;
  yield* paintImage(scope, stream);
}

function* paintObject(scope, [name]) {
  const stream = scope.getResource('XObject', name);
  scope.beginMarkedContent({
    groups: scope.importer.optionalContent.getPath(stream.get('OC')),
  });
  try {
    if (stream.get('Subtype') === 'Image') yield* paintImage(scope, stream);
    else if (stream.get('Subtype') === 'Form') yield* paintForm(scope, stream);
  } finally {
    scope.endMarkedContent();
  }
}

/** Before it used optional content, Illustrator marked layers with `Layer`, and kept hidden artwork in the properties of `AltAI8`. */
function* beginMarkedContent(scope, [tag, value]) {
  const properties =
    value instanceof Dictionary
      ? value
      : scope.resources.getDictionary('Properties')?.getDictionary(value);
  if (tag === 'OC') {
    scope.beginMarkedContent({
      groups: scope.importer.optionalContent.getPath(properties),
    });
  } else if (tag === 'Layer' && properties) {
    const group = {
      name: decodeLayerName(properties.get('Title')),
      visible: properties.get('Visible') !== false,
      locked: properties.get('Editable') === false,
    };
    scope.beginMarkedContent({groups: [group]});
  } else {
    scope.beginMarkedContent({
      actualText: decodeText(properties?.get('ActualText')),
    });
    const hiddenContent =
      properties?.get('AIType') === 'HiddenLayer' &&
      properties.getStream('Contents');
    if (hiddenContent && scope.mark.groups.some(({visible}) => !visible))
      yield* paintForm(
        scope,
        hiddenContent,
        scope.state,
        properties.getDictionary('Resources'),
      );
  }
}

export const OBJECT_OPERATORS = {
  Do: paintObject,
  ID: paintInlineImage,
  BDC: beginMarkedContent,
  BMC: (scope) => scope.beginMarkedContent({}),
  EMC: (scope) => scope.endMarkedContent(),
};
