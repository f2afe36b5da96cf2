import {IDENTITY_MATRIX, invertMatrix, multiplyMatrices} from '../geometry';
import {createId} from '../runtime';
import {insertLayers} from './commands/layers';
import {getOutermostLayerIds, getSubtreeIds} from './layer-tree';
import {getContainerMatrix, getLayerMatrix} from './spreads';

/**
 * Layers with everything that they refer to, independent of a document. A root layer has no
 * `parentId`, and its transform maps to spread coordinates.
 * @typedef {{layers: object[], resources: Object<string, Map>}} Fragment
 */

// A field whose name matches holds an id in that Map of the document.
const REFERENCE_PATTERNS = {
  assets: /assetId$/i,
  swatches: /^swatchId$/,
  brushes: /^brushId$/,
};

function collectResources(document, value, resources) {
  if (value instanceof Map || Array.isArray(value)) {
    value.forEach((element) => collectResources(document, element, resources));
  } else if (value && typeof value === 'object' && !ArrayBuffer.isView(value)) {
    Object.keys(value).forEach((key) => {
      const child = value[key];
      const mapName =
        typeof child === 'string' &&
        Object.keys(resources).find((name) =>
          REFERENCE_PATTERNS[name].test(key),
        );
      if (!mapName) {
        collectResources(document, child, resources);
      } else if (
        document[mapName].has(child) &&
        !resources[mapName].has(child)
      ) {
        resources[mapName].set(child, document[mapName].get(child));
        collectResources(document, document[mapName].get(child), resources);
      }
    });
  }
}

export function createFragment(document, layerIds) {
  const layers = getOutermostLayerIds(document, layerIds).flatMap((rootId) => {
    const [root, ...descendants] = getSubtreeIds(document, rootId).map((id) =>
      document.layers.get(id),
    );
    return [
      {
        ...root,
        parentId: null,
        maskSettings: null,
        transform: getLayerMatrix(document, rootId),
      },
      ...descendants,
    ];
  });
  const resources = Object.fromEntries(
    Object.keys(REFERENCE_PATTERNS).map((name) => [name, new Map()]),
  );
  collectResources(document, layers, resources);
  return {layers, resources};
}

/** Returns a copy of `fragment` in which every layer has a new id. */
export function renewFragmentIds(fragment) {
  const newIds = new Map(fragment.layers.map(({id}) => [id, createId()]));
  const replaceIds = (record) =>
    Object.fromEntries(
      Object.entries(record).map(([key, value]) => [
        key,
        (/id$/i.test(key) && newIds.get(value)) || value,
      ]),
    );
  return {
    ...fragment,
    layers: fragment.layers.map((layer) => ({
      ...replaceIds(layer),
      params: replaceIds(layer.params),
    })),
  };
}

export function getFragmentRootIds(fragment) {
  return fragment.layers.filter(({parentId}) => !parentId).map(({id}) => id);
}

/** Inserts a fragment whose ids are unused, under `matrix` in spread coordinates. */
export function insertFragment(
  draft,
  {fragment, position, matrix = IDENTITY_MATRIX},
) {
  Object.entries(fragment.resources).forEach(([mapName, resources]) =>
    resources.forEach((resource, id) => {
      if (!draft[mapName].has(id)) draft[mapName].set(id, resource);
    }),
  );
  const rootMatrix = multiplyMatrices(
    invertMatrix(getContainerMatrix(draft, position)),
    matrix,
  );
  const layers = fragment.layers.map((layer) =>
    layer.parentId
      ? layer
      : {...layer, transform: multiplyMatrices(rootMatrix, layer.transform)},
  );
  insertLayers(draft, {layers, position});
}
