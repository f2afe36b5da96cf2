import {
  getLayerMatrix,
  getPageBounds,
  isLeftOfSpine,
  locatePage,
} from '../../../document';
import {createBounds, invertMatrix, transformBounds} from '../../../geometry';

/** Returns 0, 0.5 or 1 for a name such as 'TopLeftAnchor' or 'RightAlign'. */
function getRatio(name, startWord, endWord) {
  if (name.includes(startWord)) return 0;
  return name.includes(endWord) ? 1 : 0.5;
}

/** Returns the boxes that an anchored object can be aligned to, in the coordinates of its text frame. */
function getReferenceBoxes(document, frame, {span}) {
  const location = locatePage(document, frame.pageId);
  const {minX, minY, maxX, maxY} = getPageBounds(location);
  const {top, right, bottom, left} = location.page.margins;
  const toFrame = (bounds) =>
    transformBounds(invertMatrix(getLayerMatrix(document, frame.id)), bounds);
  const frameBox = createBounds(0, 0, frame.params.width, frame.params.height);
  return {
    TextFrame: frameBox,
    ColumnEdge: {...frameBox, minX: span.minX, maxX: span.maxX},
    PageEdge: toFrame({minX, minY, maxX, maxY}),
    PageMargins: toFrame({
      minX: minX + left,
      minY: minY + top,
      maxX: maxX - right,
      maxY: maxY - bottom,
    }),
  };
}

function getCustomPosition(
  {document, scale},
  attributes,
  {frame, line, x, size},
) {
  const {
    AnchorPoint = 'BottomRightAnchor',
    HorizontalAlignment = 'LeftAlign',
    VerticalAlignment = 'TopAlign',
    HorizontalReferencePoint = 'TextFrame',
    VerticalReferencePoint = 'LineBaseline',
    AnchorXoffset = 0,
    AnchorYoffset = 0,
  } = attributes;
  const boxes = getReferenceBoxes(document, frame, line);
  const lineY =
    line.baseline -
    (VerticalReferencePoint === 'LineBaseline' ? 0 : line.ascent);
  const {minX, maxX} = boxes[HorizontalReferencePoint] ?? {minX: x, maxX: x};
  const {minY, maxY} = boxes[VerticalReferencePoint] ?? {
    minY: lineY,
    maxY: lineY,
  };
  // Settings that are relative to the spine are those of a left-hand page.
  const isMirrored =
    attributes.SpineRelative && !isLeftOfSpine(document, frame.pageId);
  const sides = isMirrored ? ['Right', 'Left'] : ['Left', 'Right'];
  const referenceRatio = getRatio(HorizontalAlignment, ...sides);
  // The horizontal offset points away from the reference box.
  const offsetX =
    (referenceRatio === 0 ? -AnchorXoffset : AnchorXoffset) * scale;
  return {
    x:
      minX +
      (maxX - minX) * referenceRatio +
      offsetX -
      size.width * getRatio(AnchorPoint, ...sides),
    y:
      minY +
      (maxY - minY) * getRatio(VerticalAlignment, 'Top', 'Bottom') +
      AnchorYoffset * scale -
      size.height * getRatio(AnchorPoint, 'Top', 'Bottom'),
  };
}

/**
 * Returns the top left corner of an anchored item in its text frame. `anchor` has that `frame`, the
 * `line` and `x` of the anchor, and the `size` of the item in pixels.
 */
export function getAnchoredPosition(conversion, attributes, anchor) {
  const {
    AnchoredPosition,
    HorizontalAlignment = 'LeftAlign',
    AnchorYoffset = 0,
  } = attributes;
  const {line, x, size} = anchor;
  if (AnchoredPosition === 'Anchored')
    return getCustomPosition(conversion, attributes, anchor);
  if (AnchoredPosition !== 'AboveLine')
    return {
      x,
      y: line.baseline - size.height - AnchorYoffset * conversion.scale,
    };
  const freeWidth = line.span.maxX - line.span.minX - size.width;
  return {
    x:
      line.span.minX +
      freeWidth * getRatio(HorizontalAlignment, 'Left', 'Right'),
    y: line.baseline - size.height,
  };
}
