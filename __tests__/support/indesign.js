import {createIdml, formatItem} from '../../dev/fixtures/idml';
import {createNodeGraphics} from '../../dev/stand-ins/node-graphics';
import {getLayerMatrix, getStoryText} from '../../lib/document';
import {createRenderContext, getTextEngine} from '../../lib/render';
import {runTask} from '../../lib/runtime';
import {importAndReopen} from './imports';
import {encodePixels} from './pixels';

/** Imports a file and opens it again. Resolves to `{document, services, assetStore, layers, report}`. */
export async function importPublication(bytes) {
  const {document, services, assetStore} = await importAndReopen(bytes);
  return {
    document,
    services,
    assetStore,
    layers: [...document.layers.values()].sort(
      (first, second) => first.order - second.order,
    ),
    report: document.importReport.map(({message}) => message).join('\n'),
  };
}

export function importIdml(options) {
  return importPublication(createIdml(options));
}

/** Imports the story "body" in one frame of 160 × 200 at (20, 30). */
export function importStory(story, options) {
  return importIdml({
    items: [
      formatItem('TextFrame', {
        Self: 'frame',
        Name: 'Body',
        ParentStory: 'body',
        box: [20, 30, 160, 200],
      }),
    ],
    ...options,
    stories: [story, ...(options?.stories ?? [])],
  });
}

export function findLayer({layers}, name) {
  return layers.find((layer) => layer.name === name);
}

export function getLayerText({document}, layer) {
  return getStoryText(document.stories.get(layer.params.storyId));
}

/** Returns `[x, y]` of the origin of a layer on its spread, to the nearest pixel. */
export function getLayerPosition({document}, layer) {
  return getLayerMatrix(document, layer.id).slice(4).map(Math.round);
}

export async function layOutLayer(imported, layer, pageIndex) {
  const context = await createRenderContext(imported);
  return runTask(
    getTextEngine(context).layOutFrame(layer.id, pageIndex),
  ).finally(() => context.dispose());
}

/** Resolves to a PNG that is red on the left and blue on the right. */
export async function createTwoColorPng(width = 40, height = 20) {
  return encodePixels(await createNodeGraphics(), {
    width,
    height,
    getPixel: (x) => (x < width / 2 ? [255, 0, 0, 255] : [0, 0, 255, 255]),
  });
}
