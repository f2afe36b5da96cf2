import {getSiblingIds, getSpreads, locatePage} from '../../document';
import {UNBOUNDED, expandBounds, uniteBounds} from '../../geometry';
import {getLayerType} from '../layer-types';

/** The parts of spreads that a change makes stale. Call its methods before and after the change. */
export class DirtyRegions {
  constructor(context) {
    this.context = context;
    this.boundsBySpreadId = new Map();
    this.includesMaster = false;
  }

  addLocalBounds(layer, localBounds) {
    const {document, scene} = this.context;
    const {spread} = locatePage(document, layer.pageId);
    if (spread.isMaster && !this.includesMaster) {
      this.includesMaster = true;
      getSpreads(document).forEach(({id}) =>
        this.boundsBySpreadId.set(id, UNBOUNDED),
      );
    }
    if (localBounds) {
      const bounds = expandBounds(
        scene.mapToSpread(layer, localBounds),
        scene.getFilterMargin(spread),
      );
      this.boundsBySpreadId.set(
        spread.id,
        uniteBounds(this.boundsBySpreadId.get(spread.id), bounds),
      );
    }
  }

  /** Adds all that `layer` affects. For a mask or an operand of a live boolean, that is its parent. */
  addLayer(layer) {
    const parent = this.context.document.layers.get(layer.parentId);
    if (layer.maskSettings || parent?.type === 'vector') {
      this.addLayer(parent);
    } else {
      this.addLocalBounds(layer, this.context.scene.getContentBounds(layer));
    }
  }

  /** Adds what `patches` change in `layer`, which is less than the layer for a paint operation. */
  addPatches(layer, patches) {
    const {getPayloadPatchBounds} = getLayerType(layer);
    if (
      getPayloadPatchBounds &&
      patches.every(({path}) => path[2] === 'payload' && path.length > 3)
    ) {
      patches.forEach(({path}) =>
        this.addLocalBounds(
          layer,
          getPayloadPatchBounds(layer, path.slice(3), this.context),
        ),
      );
    } else {
      this.addLayer(layer);
    }
  }

  /** Adds the clipped layers directly above `layer`, whose base changes when `layer` moves. */
  addClippedLayersAbove(layer) {
    const {document, scene} = this.context;
    if (layer.maskSettings || scene.getStackIndex().clipBaseIds.size === 0)
      return;
    const siblingIds = getSiblingIds(document, layer);
    for (
      let index = siblingIds.indexOf(layer.id) + 1;
      document.layers.get(siblingIds[index])?.isClipped;
      index += 1
    ) {
      this.addLayer(document.layers.get(siblingIds[index]));
    }
  }
}
