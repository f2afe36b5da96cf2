import {z} from 'zod';

import {PRESS_PROFILES} from '../../color';
import {
  assertLayerCount,
  assertNestingDepth,
  assertPageCount,
} from '../../document';
import {BLEND_MODES, LAYER_TYPES} from '../../render';
import {CorruptFileError, runTask} from '../../runtime';

// An id becomes part of a path in the document's directory.
const idSchema = z.string().regex(/^[^/\\.]+$/);
const lengthSchema = z.number().positive();
const recordsSchema = z.map(z.string(), z.looseObject({}));

const pageSchema = z.looseObject({
  id: idSchema,
  width: lengthSchema,
  height: lengthSchema,
  bleed: z.number().nonnegative(),
  margins: z.looseObject({}),
  hiddenMasterLayerIds: z.array(z.string()),
});

const documentSchema = z.looseObject({
  name: z.string(),
  width: lengthSchema,
  height: lengthSchema,
  dpi: lengthSchema,
  colorMode: z.enum(['RGB', 'CMYK']),
  iccProfile: z.string(),
  renderingIntent: z.enum(['relative', 'perceptual', 'saturation']),
  pages: z.array(pageSchema).min(1),
  masterPages: z.array(pageSchema.extend({masterPageId: z.null()})),
  layers: z.instanceof(Map),
  assets: z.map(
    idSchema,
    z.looseObject({
      id: idSchema,
      storedPath: z.string().regex(/^assets\/[\w-]+$/),
    }),
  ),
  stories: z.map(
    z.string(),
    z.looseObject({
      frameIds: z.array(z.string()),
      paragraphs: z.instanceof(Map),
    }),
  ),
  brushes: recordsSchema,
  paragraphStyles: recordsSchema,
  characterStyles: recordsSchema,
  swatches: recordsSchema,
  guides: recordsSchema,
  fontSubstitutes: z.instanceof(Map),
  importReport: z.array(z.looseObject({message: z.string()})),
});

const layerSchema = z.looseObject({
  id: idSchema,
  type: z.enum(['group', ...Object.keys(LAYER_TYPES)]),
  name: z.string(),
  opacity: z.number(),
  order: z.number(),
  blendMode: z.enum(['passThrough', ...Object.keys(BLEND_MODES)]),
  transform: z.array(z.number()).length(6),
  effects: z.array(z.looseObject({})),
  params: z.looseObject({}),
});

function assertValid(isValid, detail) {
  if (!isValid) throw new CorruptFileError(detail);
}

function assertSchema(schema, value) {
  const {error} = schema.safeParse(value);
  assertValid(!error, error?.message);
}

/** Follows `key` from record to record. A cycle exceeds the nesting limit. */
function assertFiniteChain(records, record, key) {
  for (
    let current = record, depth = 0;
    current;
    current = records.get(current[key]), depth += 1
  ) {
    assertNestingDepth(depth);
  }
}

function* validateLayers({layers, assets, stories, pages, masterPages}) {
  const pageIds = new Set([...pages, ...masterPages].map(({id}) => id));
  for (const [id, layer] of layers) {
    assertSchema(layerSchema, layer);
    const {pageId, parentId, maskId, type, params} = layer;
    const assetIds = Object.keys(params)
      .filter((key) => /assetId$/i.test(key))
      .map((key) => params[key]);
    assertValid(
      layer.id === id &&
        pageIds.has(pageId) &&
        [parentId, maskId].every(
          (layerId) => !layerId || layers.has(layerId),
        ) &&
        assetIds.every((assetId) => !assetId || assets.has(assetId)) &&
        (type !== 'text' || stories.get(params.storyId)?.frameIds.includes(id)),
      `layer ${id} refers to a record that does not exist`,
    );
    ['parentId', 'maskId'].forEach((key) =>
      assertFiniteChain(layers, layer, key),
    );
    yield;
  }
}

/** Rejects a document from a file unless it has the structure that opening it relies on. */
export async function validateDocument(document, signal) {
  assertSchema(documentSchema, document);
  const {pages, layers, assets, iccProfile} = document;
  assertPageCount(pages.length);
  assertLayerCount(layers.size);
  assertValid(
    assets.has(iccProfile) ||
      PRESS_PROFILES.some(({fileName}) => fileName === iccProfile),
    `iccProfile ${iccProfile} does not exist`,
  );
  [document.paragraphStyles, document.characterStyles].forEach((styles) =>
    styles.forEach((style) => assertFiniteChain(styles, style, 'basedOnId')),
  );
  await runTask(validateLayers(document), signal);
}
