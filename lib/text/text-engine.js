import {
  getAncestorIds,
  getParagraphs,
  getSubtreeIds,
  locatePage,
} from '../document';
import {areArraysEqual} from '../runtime';
import {STORY_START} from './column-flow';
import {listFontFaces} from './fonts/font-faces';
import {FontLoader} from './fonts/font-files';
import {flowFrame} from './frame-flow';
import {createFrameGeometry, findWrapLayers} from './frame-geometry';
import {Typesetter} from './typesetter';

export {getTextColumns} from './frame-geometry';
export {AUTO_LEADING_RATIO} from './run-style';

const PAGE_FIELDS = ['pages', 'masterPages', 'facingPages', 'baselineGrid'];

function isSameStart(first, second) {
  return (
    first.pieceIndex === second.pieceIndex &&
    first.glyphIndex === second.glyphIndex &&
    first.listCount === second.listCount
  );
}

/** Returns whether a cached frame was laid out from the same inputs. */
function isReusable(cached, {typesetter, geometry, paragraphs}, start) {
  if (
    cached?.typesetter !== typesetter ||
    cached.geometry !== geometry ||
    !isSameStart(cached.start, start)
  )
    return false;
  for (let index = 0; index < cached.readCount; index += 1) {
    if (
      cached.readParagraphs[index] !== paragraphs[start.paragraphIndex + index]
    )
      return false;
  }
  return true;
}

/**
 * Lays out the stories of a document, on demand and only as far as the requested frame. A frame
 * keeps its FrameLayout object while its geometry, its start and the paragraphs that it read are
 * unchanged. So reflow starts at an edit and stops where the text lines up again.
 */
export class TextEngine {
  /** `getLayerOutline(layer)` returns the subpaths that text wraps around, in layer coordinates. */
  constructor({
    document,
    services,
    assetStore,
    getLayerOutline = () => [],
    fontLoader = new FontLoader({services, assetStore}),
  }) {
    Object.assign(this, {services, getLayerOutline, fontLoader});
    this.document = null;
    this.wrapLayerIds = new Set();
    this.geometries = new Map();
    this.cachedFrames = new Map();
    this.flowedFrameCount = 0;
    this.setDocument(document, document.layers.keys());
  }

  /** Returns an engine for a variant of the document, which shares the shaped text. */
  createVariant(document) {
    const {services, getLayerOutline, fontLoader, typesetter} = this;
    const engine = new TextEngine({
      document,
      services,
      getLayerOutline,
      fontLoader,
    });
    if (typesetter.hasSameStyles(document)) engine.typesetter = typesetter;
    return engine;
  }

  /** Takes over the fonts, shaped text and frames of an engine for a variant of the document. */
  reuseLayouts({fontLoader, typesetter, cachedFrames}) {
    if (!typesetter.hasSameStyles(this.document)) return;
    Object.assign(this, {
      fontLoader,
      typesetter,
      cachedFrames: new Map(cachedFrames),
    });
  }

  setDocument(document, changedLayerIds) {
    const previous = this.document;
    this.document = document;
    /** The frames of each story that are known to be current, with the Cursor after them. */
    this.flows = new Map();
    if (PAGE_FIELDS.some((field) => previous?.[field] !== document[field]))
      this.geometries.clear();
    if (previous?.layers !== document.layers) this.indexLayers(changedLayerIds);

    const faces =
      previous?.assets === document.assets
        ? this.faces
        : listFontFaces(document, this.services);
    if (
      !this.typesetter?.hasSameStyles(document) ||
      !areArraysEqual(faces, this.faces)
    ) {
      this.faces = faces;
      this.typesetter = new Typesetter({
        document,
        faces,
        fontLoader: this.fontLoader,
      });
    }
  }

  /** For an importer, which changes a document in place: takes added or changed layers into account. */
  refreshLayers(layerIds) {
    layerIds.forEach((id) => this.geometries.delete(id));
    this.flows = new Map();
    this.indexLayers(layerIds);
  }

  indexLayers(changedLayerIds) {
    const {layers} = this.document;
    for (const id of changedLayerIds) {
      if (layers.get(id)?.textWrap) this.wrapLayerIds.add(id);
      else this.wrapLayerIds.delete(id);
      if (!layers.has(id)) this.cachedFrames.delete(id);
    }
    this.wrapIdsByPageId = new Map();
    this.wrapLayerIds.forEach((id) => {
      const {pageId} = layers.get(id);
      this.wrapIdsByPageId.set(pageId, [
        ...(this.wrapIdsByPageId.get(pageId) ?? []),
        id,
      ]);
    });
  }

  /** Returns the layers that a frame wraps around. A caption or pull quote that wraps has none. */
  findFrameWrapLayers(layer, spread) {
    const {document, wrapLayerIds} = this;
    const wrapLayers = findWrapLayers(document, spread, this.wrapIdsByPageId);
    const isObstacle =
      wrapLayers.length > 0 &&
      [layer.id, ...getAncestorIds(document, layer.id)].some((id) =>
        wrapLayerIds.has(id),
      );
    return isObstacle ? [] : wrapLayers;
  }

  /** Returns the same object as long as the geometry of the frame is equal. */
  getGeometry(key, layer, {pageIndex, isLastFrame}) {
    const {document, getLayerOutline} = this;
    const cached = this.geometries.get(key);
    const isCached = cached?.geometry.isLastFrame === isLastFrame;
    if (isCached && cached.layers === document.layers) return cached.geometry;

    const location = locatePage(document, layer.pageId);
    const wrapLayers = this.findFrameWrapLayers(layer, location.spread);
    const source = wrapLayers.length > 0 || layer.parentId ? document : layer;
    // Typing changes no layer, so it changes a geometry only through the outline of other text.
    const wrapsAroundText = wrapLayers.some(({id}) =>
      getSubtreeIds(document, id).some(
        (innerId) => document.layers.get(innerId).type === 'text',
      ),
    );
    const layers = wrapsAroundText ? null : document.layers;
    if (isCached && cached.source === source) {
      cached.layers = layers;
      return cached.geometry;
    }

    const created = createFrameGeometry(document, layer, {
      pageIndex: pageIndex ?? location.pageIndex,
      isLastFrame,
      wrapLayers,
      getLayerOutline,
    });
    const previous = this.cachedFrames.get(key)?.geometry;
    const geometry =
      previous && JSON.stringify(previous) === JSON.stringify(created)
        ? previous
        : created;
    this.geometries.set(key, {source, layers, geometry});
    return geometry;
  }

  /** `pageIndex` is set for a story on a master page, which has one flow for each page that shows it. */
  getFlow(storyId, pageIndex) {
    const keySuffix = pageIndex === null ? '' : `/${pageIndex}`;
    if (!this.flows.has(storyId + keySuffix)) {
      const story = this.document.stories.get(storyId);
      this.flows.set(storyId + keySuffix, {
        frameIds: story.frameIds,
        paragraphs: getParagraphs(story),
        pageIndex,
        keySuffix,
        layouts: [],
        cursor: STORY_START,
      });
    }
    return this.flows.get(storyId + keySuffix);
  }

  /** Adds cached frames to `flow`, up to `frameIndex`. Returns the first that needs layout, or null. */
  reuseFrames(flow, frameIndex) {
    const {frameIds, paragraphs, pageIndex, layouts} = flow;
    while (layouts.length <= frameIndex) {
      const frameId = frameIds[layouts.length];
      const key = frameId + flow.keySuffix;
      const geometry = this.getGeometry(
        key,
        this.document.layers.get(frameId),
        {pageIndex, isLastFrame: layouts.length === frameIds.length - 1},
      );
      const source = {typesetter: this.typesetter, geometry, paragraphs};
      const cached = this.cachedFrames.get(key);
      if (!isReusable(cached, source, flow.cursor))
        return {key, source, start: flow.cursor};
      const indexShift =
        flow.cursor.paragraphIndex - cached.start.paragraphIndex;
      flow.cursor =
        indexShift === 0
          ? cached.end
          : {
              ...cached.end,
              paragraphIndex: cached.end.paragraphIndex + indexShift,
            };
      layouts.push(cached.layout);
    }
    return null;
  }

  *cacheFrame({key, source, start}) {
    const {layout, end, lastReadIndex} = yield* flowFrame(source, start);
    // Another task can have finished the same frame meanwhile, and its layout is already in use.
    if (isReusable(this.cachedFrames.get(key), source, start)) return;
    this.flowedFrameCount += 1;
    this.cachedFrames.set(key, {
      typesetter: source.typesetter,
      geometry: source.geometry,
      readParagraphs: source.paragraphs.slice(
        start.paragraphIndex,
        lastReadIndex + 1,
      ),
      readCount: lastReadIndex + 1 - start.paragraphIndex,
      start,
      end,
      layout,
    });
  }

  /**
   * A task that returns the FrameLayout of a text layer, or null if it no longer exists. For a layer
   * of a master page, `pageIndex` is the page that shows it.
   */
  *layOutFrame(frameId, pageIndex = -1) {
    for (;;) {
      const layer = this.document.layers.get(frameId);
      if (layer?.type !== 'text') return null;
      const isShownByPage =
        pageIndex >= 0 &&
        locatePage(this.document, layer.pageId).spread.isMaster;
      const flow = this.getFlow(
        layer.params.storyId,
        isShownByPage ? pageIndex : null,
      );
      const frameIndex = flow.frameIds.indexOf(frameId);
      if (frameIndex < 0)
        throw new Error(
          `frameId ${frameId} is not a frame of story ${layer.params.storyId}`,
        );
      const staleFrame = this.reuseFrames(flow, frameIndex);
      if (!staleFrame) return flow.layouts[frameIndex];
      yield* this.cacheFrame(staleFrame);
    }
  }

  /** A task that returns the FrameLayout of each frame of a story. */
  *layOutStory(storyId) {
    const layouts = [];
    for (const frameId of this.document.stories.get(storyId).frameIds) {
      layouts.push(yield* this.layOutFrame(frameId));
    }
    return layouts;
  }
}
