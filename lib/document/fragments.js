import {IDENTITY_MATRIX, invertMatrix, multiplyMatrices} from '../geometry';
import {createId} from '../runtime';
import {insertLayers} from './commands/layers';
import {getOutermostLayerIds, getSubtreeIds} from './layer-tree';
import {getContainerMatrix, getLayerMatrix} from './spreads';
import {getDefaultFormat, getStyleFormat, listFontFormats} from './text-format';

/**
 * Layers with everything that they refer to, independent of a document. A root layer has no
 * `parentId`, and its transform maps to spread coordinates.
 * @typedef {{layers: object[], resources: Object<string, Map>, defaultFontSize: number}} Fragment
 */

// A field whose name matches holds an id in that Map of the document.
const REFERENCE_PATTERNS = {
  assets: /assetId$|^fontId$/i,
  stories: /^storyId$/,
  paragraphStyles: /^(style|basedOn)Id$/,
  characterStyles: /^(style|basedOn)Id$/,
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
        Object.keys(resources).find(
          (name) =>
            document[name].has(child) && REFERENCE_PATTERNS[name].test(key),
        );
      if (!mapName) {
        collectResources(document, child, resources);
      } else if (!resources[mapName].has(child)) {
        resources[mapName].set(child, document[mapName].get(child));
        collectResources(document, document[mapName].get(child), resources);
      }
    });
  }
}

/** Text refers to a font asset by its name. */
function collectFontAssets(document, resources) {
  const formats = listFontFormats(resources);
  document.assets.forEach((asset) => {
    const isNamedBy = ({fontFamily, postscriptName}) =>
      asset.family === fontFamily || asset.postscriptName === postscriptName;
    if (asset.format === 'font' && formats.some(isNamedBy))
      resources.assets.set(asset.id, asset);
  });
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
  collectFontAssets(document, resources);
  return {
    layers,
    resources,
    defaultFontSize: getDefaultFormat(document).fontSize,
  };
}

/** Returns a copy of `fragment` in which every layer and story has a new id. A story keeps only its copied frames. */
export function renewFragmentIds(fragment) {
  const stories = [...fragment.resources.stories.values()];
  const newIds = new Map(
    [...fragment.layers, ...stories].map(({id}) => [id, createId()]),
  );
  const newStories = stories.map((story) => ({
    ...story,
    id: newIds.get(story.id),
    frameIds: story.frameIds.map((id) => newIds.get(id)).filter(Boolean),
  }));
  const replaceIds = (record) =>
    Object.fromEntries(
      Object.entries(record).map(([key, value]) => [
        key,
        (/id$/i.test(key) && newIds.get(value)) || value,
      ]),
    );
  return {
    ...fragment,
    resources: {
      ...fragment.resources,
      stories: new Map(newStories.map((story) => [story.id, story])),
    },
    layers: fragment.layers.map((layer) => ({
      ...replaceIds(layer),
      params: replaceIds(layer.params),
    })),
  };
}

export function getFragmentRootIds(fragment) {
  return fragment.layers.filter(({parentId}) => !parentId).map(({id}) => id);
}

/** The default size depends on the resolution, so text from another document needs it as an override. */
function keepDefaultFontSize(draft, {resources, defaultFontSize: fontSize}) {
  if (fontSize === getDefaultFormat(draft).fontSize) return;
  const addFontSize = (paragraph) =>
    'fontSize' in getStyleFormat(resources.paragraphStyles, paragraph.styleId)
      ? paragraph
      : {...paragraph, format: {fontSize, ...paragraph.format}};
  resources.stories.forEach((story) =>
    draft.stories.set(story.id, {
      ...story,
      paragraphs: new Map(
        [...story.paragraphs].map(([id, paragraph]) => [
          id,
          addFontSize(paragraph),
        ]),
      ),
    }),
  );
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
  keepDefaultFontSize(draft, fragment);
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
