import {applyPatches, produceWithPatches} from 'immer';

import './drafts';
import {deriveLayerTree} from './layer-tree';

/** Returns the ids of the layers that `patches` add, change or delete. */
export function getChangedLayerIds(patches) {
  const layerIds = new Set();
  patches.forEach(({path}) => {
    if (path[0] === 'layers') layerIds.add(path[1]);
  });
  return layerIds;
}

/**
 * Applies each recipe `(draft) => void` to the result of the previous one. Tree queries in a
 * recipe see the state at its start, so a step that depends on another is a separate recipe.
 */
export function applyRecipes(initialDocument, recipes) {
  let document = initialDocument;
  let patches = [];
  let inverse = [];
  recipes.forEach((recipe) => {
    const [next, recipePatches, recipeInverse] = produceWithPatches(
      document,
      (draft) => {
        recipe(draft);
      },
    );
    deriveLayerTree(
      document.layers,
      next.layers,
      getChangedLayerIds(recipePatches),
    );
    document = next;
    patches = patches.concat(recipePatches);
    inverse = recipeInverse.concat(inverse);
  });
  return {document, patches, inverse};
}

export function applyDocumentPatches(document, patches) {
  const next = applyPatches(document, patches);
  deriveLayerTree(document.layers, next.layers, getChangedLayerIds(patches));
  return next;
}
