import {getMatrixScale, invertMatrix, multiplyMatrices} from '../../geometry';
import {createFragment, renewFragmentIds} from '../fragments';
import {createMaskSettings, createPixelLayer} from '../schema';
import {addAsset} from './document';
import {getPositionAbove, insertLayers} from './layers';

// The feather of a cutout at strength 100, relative to the mean side of its image.
const MAX_FEATHER_RATIO = 0.008;

/**
 * @typedef {object} AiResult
 * @property {'denoise' | 'deblur' | 'cutout'} tool
 * @property {string} sourceLayerId
 * @property {{asset: Asset, matrix: Matrix}} original The pixels of the source layer, which
 *   `matrix` maps to its coordinates.
 * @property {{asset: Asset, matrix: Matrix}} output The restored image, or the mask of a cutout,
 *   which `matrix` maps to `original`.
 */

export function getCutoutFeather({width, height}, strength) {
  return (strength / 100) ** 2 * MAX_FEATHER_RATIO * Math.sqrt(width * height);
}

export function setAiStrength(draft, {layerId, strength}) {
  const {params, maskId} = draft.layers.get(layerId);
  params.strength = strength;
  if (params.tool === 'cutout' && maskId) {
    draft.layers.get(maskId).maskSettings.feather = getCutoutFeather(
      draft.assets.get(params.originalAssetId),
      strength,
    );
  }
}

/** Keeps `mask` in place under a new parent, whose coordinates `matrix` maps to the old parent's. */
function reparentMask(mask, parentId, matrix) {
  const {maskSettings, transform} = mask;
  return {
    ...mask,
    parentId,
    transform: multiplyMatrices(invertMatrix(matrix), transform),
    maskSettings: {
      ...maskSettings,
      feather: maskSettings.feather / getMatrixScale(matrix),
    },
  };
}

/**
 * Returns an ai-result layer, followed by its masks. It takes over the position, opacity, blend
 * mode, effects and masks of its source.
 */
export function createAiResultLayers(
  document,
  {name, tool, sourceLayerId, original, output},
) {
  const source = document.layers.get(sourceLayerId);
  const [sourceCopy, sourceMask, ...innerMasks] = renewFragmentIds(
    createFragment(document, [sourceLayerId]),
  ).layers;
  const isCutout = tool === 'cutout';
  const coversSource =
    original.isOpaque &&
    source.opacity * source.fillOpacity === 1 &&
    source.blendMode === 'normal' &&
    source.effects.length === 0 &&
    !sourceMask;
  const cutoutMask = isCutout
    ? createPixelLayer({
        name: 'Mask',
        baseAssetId: output.asset.id,
        parentId: sourceCopy.id,
        maskId: sourceCopy.maskId,
        maskSettings: createMaskSettings({background: 0}),
        transform: output.matrix,
      })
    : null;
  const layer = {
    ...sourceCopy,
    type: 'ai-result',
    name,
    visible: true,
    locked: false,
    maskId: cutoutMask?.id ?? sourceCopy.maskId,
    transform: multiplyMatrices(source.transform, original.matrix),
    params: {
      tool,
      strength: 100,
      sourceLayerId,
      hidesSource: isCutout || !coversSource,
      originalAssetId: original.asset.id,
      resultAssetId: isCutout ? null : output.asset.id,
    },
    payload: null,
  };
  const inheritedMask =
    sourceMask &&
    reparentMask(
      sourceMask,
      (cutoutMask ?? layer).id,
      multiplyMatrices(original.matrix, output.matrix),
    );
  return [layer, cutoutMask, inheritedMask, ...innerMasks].filter(Boolean);
}

/** Returns the recipes that insert the `layers` of createAiResultLayers above their source. */
export function createAiResultRecipes(
  {sourceLayerId, original, output},
  {layers, strength},
) {
  return [
    (draft) => {
      addAsset(draft, original);
      addAsset(draft, output);
      insertLayers(draft, {
        layers,
        position: getPositionAbove(draft, sourceLayerId),
      });
    },
    (draft) => setAiStrength(draft, {layerId: layers[0].id, strength}),
  ];
}
