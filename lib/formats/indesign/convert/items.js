import {
  MAX_NAME_LENGTH,
  createGroupLayer,
  createPathLayer,
  createShapeLayer,
} from '../../../document';
import {
  createScale,
  invertMatrix,
  multiplyMatrices,
  uniteBounds,
} from '../../../geometry';
import {MESSAGES} from '../messages';
import {convertPaint, convertSwatchColor} from './colors';
import {
  addMasks,
  convertTransparency,
  createFeatherMasks,
  createPathMask,
  listUnsupportedEffects,
} from './effects';
import {addImageFrame, addPlacedDrawing, loadGraphic} from './graphics';
import {createOutline, getItemBounds} from './outlines';
import {scaleSides} from './pages';
import {
  convertStroke,
  createArrowheadLayers,
  isSupportedStrokeType,
} from './strokes';
import {
  addItemTextFrame,
  addTextPath,
  getStoryName,
  hasInlines,
} from './text-frames';

const WRAP_MODES = {
  BoundingBoxTextWrap: 'bounds',
  Contour: 'shape',
  JumpObjectTextWrap: 'jump',
  NextColumnTextWrap: 'jump',
};
const NO_OFFSETS = {top: 0, right: 0, bottom: 0, left: 0};

function convertTextWrap(
  {scale},
  {TextWrapMode, TextWrapOffset = NO_OFFSETS} = {},
) {
  const mode = WRAP_MODES[TextWrapMode];
  if (!mode) return null;
  const {top, right, bottom, left} = scaleSides(TextWrapOffset, scale);
  const offset =
    mode === 'shape' ? top : Math.max(0, Math.min(top, right, bottom, left));
  const isUniform =
    mode === 'shape' ||
    [top, right, bottom, left].every((value) => value === offset);
  return isUniform
    ? {mode, offset}
    : {
        mode,
        offset,
        sideOffsets: {
          top: top - offset,
          right: right - offset,
          bottom: bottom - offset,
          left: left - offset,
        },
      };
}

function createOutlineLayer({shape, width, height, subpaths}, fields) {
  return shape
    ? createShapeLayer({...shape, width, height, ...fields})
    : createPathLayer({subpaths, ...fields});
}

async function addChildren(conversion, item, scope) {
  for (const child of item.children) await addItem(conversion, child, scope);
}

/** Adds what needs several layers: a frame with a fill and text, with pasted items, or with a drawing. */
async function addCompositeFrame(
  conversion,
  item,
  {outline, fill, stroke, placed, arrowheads},
  outerScope,
) {
  const {textFrame, textPath, graphic, children} = item;
  const storyId = (textFrame ?? textPath)?.storyId;
  const name =
    graphic?.linkName ??
    (storyId ? getStoryName(conversion, storyId) : 'Frame');
  const group = conversion.addLayer(outerScope, createGroupLayer({name}));
  const scope = {...outerScope, parentId: group.id, matrix: outline.toLayer};
  const hasContent = graphic || children.length > 0;
  if (fill || !hasContent)
    conversion.addLayer(
      scope,
      createOutlineLayer(outline, {fill, stroke: hasContent ? null : stroke}),
    );
  if (hasContent) {
    const content = conversion.addLayer(
      scope,
      createGroupLayer({name: 'Content'}),
    );
    const contentScope = {...scope, parentId: content.id};
    addMasks(conversion, content, [createPathMask(outline.subpaths)]);
    if (placed?.fragment)
      addPlacedDrawing(conversion, {graphic, placed}, contentScope);
    else if (placed)
      addImageFrame(conversion, {graphic, placed, outline}, contentScope);
    await addChildren(conversion, item, contentScope);
    if (stroke)
      conversion.addLayer(scope, createOutlineLayer(outline, {stroke}));
  }
  arrowheads.forEach((layer) =>
    conversion.addReportEntry(
      MESSAGES.arrowhead,
      conversion.addLayer(scope, layer).id,
    ),
  );
  if (textFrame) addItemTextFrame(conversion, item, {outline, stroke}, scope);
  if (textPath) addTextPath(conversion, textPath, outline, scope);
  return group;
}

/** Resolves to the outermost layer for an item that has a path. */
async function addFrame(conversion, item, outline, scope) {
  const {attributes, textFrame, textPath, graphic, children} = item;
  const fill = convertPaint(conversion, attributes, 'Fill', outline);
  const stroke = convertStroke(conversion, attributes, outline);
  const placed = graphic && (await loadGraphic(conversion, graphic));
  const arrowheads = createArrowheadLayers(attributes, outline, stroke);
  const isOnMaster = conversion.document.masterPages.some(
    ({id}) => id === scope.pageId,
  );
  // A page overrides a master's frame together with the objects that are anchored in it.
  const isCompositeText =
    textFrame &&
    (fill ||
      stroke ||
      (isOnMaster && hasInlines(conversion, textFrame.storyId)));

  let layer;
  if (
    isCompositeText ||
    textPath ||
    placed?.fragment ||
    children.length + arrowheads.length > 0
  )
    layer = await addCompositeFrame(
      conversion,
      item,
      {outline, fill, stroke, placed, arrowheads},
      scope,
    );
  else if (textFrame)
    layer = addItemTextFrame(conversion, item, {outline, stroke}, scope);
  else if (graphic)
    layer = addImageFrame(
      conversion,
      {graphic, placed, outline, fill, stroke},
      scope,
    );
  else
    layer = conversion.addLayer(
      scope,
      createOutlineLayer(outline, {fill, stroke}),
    );
  if (stroke && !isSupportedStrokeType(attributes.StrokeType))
    conversion.addReportEntry(MESSAGES.strokeType, layer.id);
  if (
    stroke?.dashes.length > 0 &&
    convertSwatchColor(conversion, attributes.GapColor)
  )
    conversion.addReportEntry(MESSAGES.gapColor, layer.id);
  if (
    (fill && attributes.OverprintFill) ||
    (stroke && attributes.OverprintStroke)
  )
    conversion.addReportEntry(MESSAGES.overprint, layer.id);
  return layer;
}

function applyAppearance(conversion, layer, item, outline) {
  const {attributes} = item;
  const {opacity, blendMode, effects} = convertTransparency(
    conversion,
    attributes,
  );
  const textWrap =
    convertTextWrap(conversion, attributes) ??
    convertTextWrap(conversion, item.graphic?.attributes);
  // An image frame already has the transparency of its image.
  Object.assign(layer, {
    name: (item.name || layer.name).slice(0, MAX_NAME_LENGTH),
    visible: attributes.Visible !== false && !attributes.Nonprinting,
    locked: Boolean(attributes.Locked),
    opacity: layer.opacity * opacity,
    effects: [...layer.effects, ...effects],
  });
  if (blendMode !== 'normal' || attributes['BlendingSetting.IsolateBlending'])
    layer.blendMode = blendMode;
  if (textWrap) layer.textWrap = textWrap;
  addMasks(
    conversion,
    layer,
    createFeatherMasks(conversion, attributes, outline),
  );

  if (attributes.Nonprinting)
    conversion.addReportEntry(MESSAGES.nonprinting, layer.id);
  if (item.subpaths && attributes.TopLeftCornerOption === 'FancyCorner')
    conversion.addReportEntry(MESSAGES.cornerStyle, layer.id);
  listUnsupportedEffects(attributes).forEach((label) =>
    conversion.addReportEntry(MESSAGES.effect(label), layer.id),
  );
}

function createGroupOutline({scale}, {children}) {
  const bounds = children.map(getItemBounds).reduce(uniteBounds, null);
  return bounds && {bounds, toLayer: createScale(scale)};
}

/** Adds the layers for an Item. Resolves to the outermost one, or to null if the item has no geometry. */
export async function addItem(conversion, item, scope) {
  await conversion.yieldIfDue();
  const outline = item.subpaths
    ? createOutline(conversion, item)
    : createGroupOutline(conversion, item);
  if (!outline) return null;
  const layer = item.subpaths
    ? await addFrame(conversion, item, outline, scope)
    : conversion.addLayer(scope, createGroupLayer());
  layer.transform = multiplyMatrices(
    scope.matrix,
    item.transform,
    invertMatrix(outline.toLayer),
  );
  if (!item.subpaths)
    await addChildren(conversion, item, {
      ...scope,
      parentId: layer.id,
      matrix: outline.toLayer,
    });
  applyAppearance(conversion, layer, item, outline);
  return layer;
}
