import {createColor} from '../../../color';
import {createPathLayer, createSolidPaint} from '../../../document';
import {
  IDENTITY_MATRIX,
  createPolygonSubpath,
  expandBounds,
  getBoundsCorners,
  getMatrixScale,
  transformSubpaths,
} from '../../../geometry';
import {getItemMatrix, getMaskItems, getVectorSubpaths} from '../../../render';
import {clipContent, wrapInState} from './syntax';
import {writeCoverageMask} from './write-raster';

const OPAQUE_FILL = createSolidPaint(createColor('gray', [1]));

function isClipPath({layer: {type, params, opacity, maskSettings}}) {
  const {mode, isInverted, feather} = maskSettings;
  return (
    mode === 'alpha' &&
    !isInverted &&
    feather === 0 &&
    opacity === 1 &&
    type === 'vector' &&
    !params.stroke &&
    params.fill?.color?.alpha === 1
  );
}

/** Returns the overrides that turn a layer into an opaque rectangle, so that only its masks show. */
function createCoverageOverrides(item, {scene}) {
  const bounds = expandBounds(
    scene.getContentBounds(item.layer),
    2 / getMatrixScale(getItemMatrix(item)),
  );
  const {type, params, payload} = createPathLayer({
    subpaths: [createPolygonSubpath(getBoundsCorners(bounds))],
    fill: OPAQUE_FILL,
  });
  return {type, params, payload, effects: [], fillOpacity: 1};
}

/** Resolves to `content`, which is in the container of the item and within `bounds`, with the item's masks. */
export async function applyMasks(content, item, bounds, exporter) {
  const {context, writer} = exporter;
  const maskItems = getMaskItems(context.document, {
    ...item,
    parentMatrix: IDENTITY_MATRIX,
  });
  if (maskItems.every(isClipPath)) {
    return maskItems.reduce((result, maskItem) => {
      const subpaths = transformSubpaths(
        getItemMatrix(maskItem),
        getVectorSubpaths(maskItem.layer, context),
      );
      return clipContent(subpaths, maskItem.layer.params.fillRule, result);
    }, content);
  }
  const mask = await writeCoverageMask(
    item,
    {key: 'mask', overrides: createCoverageOverrides(item, context)},
    exporter,
  );
  const isIsolated = item.layer.blendMode !== 'passThrough';
  return (
    mask && wrapInState(mask, writer.wrapInGroup(content, bounds, {isIsolated}))
  );
}
