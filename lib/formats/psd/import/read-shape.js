import {createPathLayer, createStrokeStyle} from '../../../document';
import {convertToPixels, getSubpathsBounds} from '../../../geometry';
import {createLayerNode} from '../../common/layer-nodes';
import {readBox} from '../records';
import {MESSAGES} from './messages';
import {applyPaintOpacity, describeRasterContent, readPaint} from './paints';
import {createBoxOutline, readOutline} from './paths';
import {findLayerImage, findPixelMask} from './planar-images';
import {attachVectorMask} from './read-masks';
import {
  createContentShader,
  runWithPainter,
  storeShader,
} from './shader-images';
import {storePixelNode} from './store-image';

/** Returns whether the vector mask of a fill is just its outline, with nothing that only a mask can do. */
function hasPlainOutline({vectorMask, mask = {}}) {
  const {vectorMaskDensity = 1, vectorMaskFeather = 0} = mask;
  return (
    Boolean(vectorMask) &&
    !vectorMask.disable &&
    !vectorMask.invert &&
    vectorMaskDensity === 1 &&
    vectorMaskFeather === 0
  );
}

/** Returns the bounds of the path or mask that confines a fill, or null. */
function getFillFrame(record, outline) {
  if (outline && !record.vectorMask.disable)
    return getSubpathsBounds(outline.subpaths);
  const mask = findPixelMask(record);
  return mask && !mask.disabled && mask.defaultColor === 0
    ? readBox(mask)
    : null;
}

function readStroke(conversion, vectorStroke, frame) {
  const {content, opacity, lineWidth, lineDashSet, lineDashOffset, resolution} =
    vectorStroke;
  const width =
    lineWidth.units === 'Points'
      ? convertToPixels(
          lineWidth.value,
          'pt',
          resolution ?? conversion.document.dpi,
        )
      : lineWidth.value;
  // Dashes are in widths of the stroke.
  const dashes = lineDashSet.map(({value}) => value * width);
  return createStrokeStyle({
    paint: applyPaintOpacity(readPaint(conversion, content, frame), opacity),
    width,
    cap: vectorStroke.lineCapType,
    join: vectorStroke.lineJoinType,
    // Photoshop's default of 100 would make the bounds of every stroked shape very large.
    miterLimit: Math.min(vectorStroke.miterLimit, 10),
    alignment: vectorStroke.lineAlignment,
    dashes: dashes.some((length) => length > 0)
      ? dashes.concat(dashes.length % 2 ? dashes : [])
      : [],
    dashOffset: lineDashOffset.value * width,
  });
}

/** Photoshop usually stores its own rendering of the layer, which already has the outline and stroke. */
async function rasterizeFill(conversion, record, frame) {
  const image = findLayerImage(conversion.psd, record);
  const node = image
    ? await storePixelNode(conversion, image)
    : await runWithPainter(conversion, (painter) =>
        storeShader(
          painter,
          createContentShader(painter, record, record.vectorFill, frame),
          conversion.pageBounds,
        ),
      );
  if (record.vectorMask) {
    const isApplied =
      image && hasPlainOutline(record) && !record.mask?.fromVectorData;
    attachVectorMask(conversion, record, node);
    if (isApplied) node.mask.layer.visible = false;
  }
  return node;
}

/** Resolves to the LayerNode of a shape or fill layer, with its vector mask. A fill is a path around the page. */
export async function readShape(conversion, record) {
  const {vectorMask, vectorFill, vectorStroke} = record;
  const outline = vectorMask && readOutline(conversion, vectorMask);
  const frame = getFillFrame(record, outline);
  const hasFill = vectorStroke?.fillEnabled ?? true;
  const hasStroke = Boolean(vectorMask && vectorStroke?.strokeEnabled);
  const rasterLabel =
    (hasFill && describeRasterContent(vectorFill)) ||
    (hasStroke && describeRasterContent(vectorStroke.content));
  if (rasterLabel) {
    conversion.addReportEntry(MESSAGES.rasterizedFill(rasterLabel));
    return rasterizeFill(conversion, record, frame);
  }
  const isOutlined =
    hasPlainOutline(record) || (hasStroke && !vectorMask.disable);
  const node = createLayerNode(
    createPathLayer({
      ...(isOutlined ? outline : createBoxOutline(conversion.pageBounds)),
      fill: hasFill ? readPaint(conversion, vectorFill, frame) : null,
      stroke:
        hasStroke && isOutlined
          ? readStroke(conversion, vectorStroke, frame)
          : null,
    }),
  );
  if (vectorMask && !hasPlainOutline(record))
    attachVectorMask(conversion, record, node);
  return node;
}
