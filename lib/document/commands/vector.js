import {createScale, transformSubpaths} from '../../geometry';
import {getBaseState} from '../drafts';
import {getChildIds} from '../layer-tree';
import {createGroupLayer} from '../schema';
import {createPathLayer, transformPaint} from '../vector-schema';
import {deleteLayers, insertLayers} from './layers';

/** Replaces the outline of a vector layer, which becomes a plain path. An empty outline deletes it. */
export function setSubpaths(draft, {layerId, subpaths}) {
  if (subpaths.length === 0) {
    deleteLayers(draft, {layerIds: [layerId]});
    return;
  }
  const layer = draft.layers.get(layerId);
  const {kind, fill, stroke, fillRule} = getBaseState(layer.params);
  if (kind !== 'path') {
    deleteLayers(draft, {layerIds: getChildIds(draft, layerId)});
    layer.params = {kind: 'path', fill, stroke, fillRule};
  }
  layer.payload = {subpaths};
}

/** Replaces single nodes of a path. `changes` holds NodeReferences, each with its new `node`. */
export function replaceNodes(draft, {layerId, changes}) {
  const {subpaths} = draft.layers.get(layerId).payload;
  changes.forEach(({subpathIndex, nodeIndex, node}) => {
    subpaths[subpathIndex].nodes[nodeIndex] = node;
  });
}

/** Scales the outline of a path or shape about its origin. Its stroke width and corner radius stay. */
export function resizeVectorLayer(draft, {layerId, scaleX, scaleY}) {
  const layer = draft.layers.get(layerId);
  const {params} = layer;
  const matrix = createScale(scaleX, scaleY);
  if (params.kind === 'path') {
    layer.payload = {
      subpaths: transformSubpaths(matrix, getBaseState(layer.payload).subpaths),
    };
  } else {
    params.width *= scaleX;
    params.height *= scaleY;
  }
  const {fill, stroke} = getBaseState(params);
  params.fill = transformPaint(matrix, fill);
  if (stroke) params.stroke.paint = transformPaint(matrix, stroke.paint);
}

/** Replaces the stroke of a layer by a filled `outline`. A layer with a fill becomes a group of both. */
export function expandStroke(draft, {layerId, subpaths, outline}) {
  const {fill, stroke, fillRule} =
    getBaseState(draft).layers.get(layerId).params;
  const outlineLayer = createPathLayer({
    name: 'Stroke',
    subpaths: outline,
    fill: stroke.paint,
  });
  const layer = draft.layers.get(layerId);
  const {type, params, payload} = fill ? createGroupLayer() : outlineLayer;
  deleteLayers(draft, {layerIds: getChildIds(draft, layerId)});
  Object.assign(layer, {type, params, payload});
  if (fill) {
    const layers = [
      createPathLayer({name: 'Fill', subpaths, fill, fillRule}),
      outlineLayer,
    ];
    insertLayers(draft, {
      layers: stroke.isBehindFill ? layers.reverse() : layers,
      position: {pageId: layer.pageId, parentId: layerId},
    });
  }
}
