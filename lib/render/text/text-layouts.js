import {
  getAncestorIds,
  getChangedLayerIds,
  getChildIds,
  isImageFrame,
  isLinkableFrame,
} from '../../document';
import {
  createPolygonSubpath,
  getBoundsCorners,
  transformSubpaths,
} from '../../geometry';
import {CancellationError, runTask} from '../../runtime';
import {TextEngine, getChangedLineBounds} from '../../text';
import {getVectorSubpaths} from '../vector';

// The longest that drawing a frame or an overlay waits for layout.
const IMMEDIATE_LAYOUT_TIMEOUT_MS = 30;
// A change to one of these document fields can reflow any story.
const SHARED_FIELDS = [
  'paragraphStyles',
  'characterStyles',
  'fontSubstitutes',
  'assets',
  'baselineGrid',
  'pages',
  'masterPages',
  'facingPages',
  'colorMode',
  'dpi',
];

/** Runs `task` until it needs a promise or `timeoutMs` has passed. Returns its result or undefined. */
export function runTaskWithin(task, timeoutMs = IMMEDIATE_LAYOUT_TIMEOUT_MS) {
  const deadline = performance.now() + timeoutMs;
  let step = task.next();
  while (!step.done && !step.value && performance.now() < deadline)
    step = task.next();
  if (step.done) return step.value;
  // The caller that waits for this promise reports its failure.
  step.value?.catch(() => {});
  task.return();
  return undefined;
}

/** The text engine of a RenderContext. It redraws the frames that an edit reflows. */
class TextLayouts {
  constructor(context) {
    const {document, services, assetStore} = context;
    this.context = context;
    this.engine = new TextEngine({
      document,
      services,
      assetStore,
      getLayerOutline: (layer) => this.getLayerOutline(layer),
    });
    /** Frame id to the FrameLayout that cached pixels and bounds show, or null if none was ready. */
    this.shownLayouts = new Map();
    /** The frames of which a later layout was drawn too. */
    this.mixedFrameIds = new Set();
    this.uncheckedStoryIds = new Set();
    this.checkPromise = null;
    this.checkSignal = {aborted: false};
  }

  getLayerOutline(layer) {
    const {context} = this;
    if (layer.type === 'vector') return getVectorSubpaths(layer, context);
    if (isImageFrame(layer)) return layer.payload.subpaths;
    if (layer.type === 'group') {
      return getChildIds(context.document, layer.id)
        .map((id) => context.document.layers.get(id))
        .filter((child) => child.visible && child.type !== 'adjustment')
        .flatMap((child) =>
          transformSubpaths(child.transform, this.getLayerOutline(child)),
        );
    }
    const bounds =
      layer.type === 'text'
        ? this.getFrameBox(layer)
        : context.scene.getContentBounds(layer);
    return bounds ? [createPolygonSubpath(getBoundsCorners(bounds))] : [];
  }

  /** Returns the box of a text layer. It is null while automatically sized text waits for a font. */
  getFrameBox(layer) {
    const {sizing, path, width, height} = layer.params;
    return sizing === 'fixed' && !path
      ? {minX: 0, minY: 0, maxX: width, maxY: height}
      : (this.getLayoutNow(layer, Infinity)?.box ?? null);
  }

  /** Records that cached pixels or bounds depend on `layout`. */
  trackLayout(frameId, layout) {
    if (!this.shownLayouts.has(frameId)) this.shownLayouts.set(frameId, layout);
    else if (this.shownLayouts.get(frameId) !== layout)
      this.mixedFrameIds.add(frameId);
  }

  /** Redraws a frame that was reflowed to `layout`. Of a plain frame, only the changed lines are redrawn. */
  invalidateFrame(frameId, layout) {
    const layer = this.context.document.layers.get(frameId);
    const shownLayout =
      !this.mixedFrameIds.has(frameId) && this.shownLayouts.get(frameId);
    const isPlain =
      shownLayout &&
      layout &&
      isLinkableFrame(layer) &&
      !layer.maskSettings &&
      layer.effects.length === 0;
    const keepsLines =
      isPlain &&
      [0, -1].some(
        (index) =>
          shownLayout.lines.at(index)?.pieces ===
          layout.lines.at(index)?.pieces,
      );
    const changedBounds = keepsLines
      ? getChangedLineBounds(shownLayout, layout)
      : null;
    this.context.invalidateLayers([frameId], changedBounds);
    if (changedBounds) this.shownLayouts.set(frameId, layout);
    else this.shownLayouts.delete(frameId);
    this.mixedFrameIds.delete(frameId);
  }

  /** Returns the current FrameLayout. If it is not ready, returns null and redraws the frame later. */
  getLayoutNow(layer, timeoutMs) {
    const layout =
      runTaskWithin(this.engine.layOutFrame(layer.id), timeoutMs) ?? null;
    this.trackLayout(layer.id, layout);
    if (!layout && !this.uncheckedStoryIds.has(layer.params.storyId)) {
      this.uncheckedStoryIds.add(layer.params.storyId);
      // The caller is drawing, so the check must not invalidate anything before it returns.
      this.startCheck(Promise.resolve());
    }
    return layout;
  }

  getChangedStoryIds({previousDocument, patches}) {
    const {document} = this.context;
    const storyIds = patches
      .filter(({path}) => path[0] === 'stories')
      .map(({path}) => path[1]);
    let changesAll = patches.some(({path}) => SHARED_FIELDS.includes(path[0]));
    const addLayer = (source, id) => {
      const layer = source.layers.get(id);
      if (!layer) return;
      if (layer.type === 'text') storyIds.push(layer.params.storyId);
      changesAll ||= [id, ...getAncestorIds(source, id)].some(
        (ownerId) => source.layers.get(ownerId).textWrap,
      );
    };
    // Editing a story can resize its first frame, which other text can wrap around.
    storyIds
      .slice()
      .forEach((storyId) =>
        addLayer(document, document.stories.get(storyId)?.frameIds[0]),
      );
    getChangedLayerIds(patches).forEach((id) =>
      [previousDocument, document].forEach((source) => addLayer(source, id)),
    );
    return changesAll ? this.getShownStoryIds() : storyIds;
  }

  getShownStoryIds() {
    return [...this.shownLayouts.keys()].map(
      (id) => this.context.document.layers.get(id)?.params.storyId,
    );
  }

  applyChange(change) {
    this.engine.setDocument(
      this.context.document,
      getChangedLayerIds(change.patches),
    );
    this.getChangedStoryIds(change).forEach((storyId) =>
      this.uncheckedStoryIds.add(storyId),
    );
    if (this.uncheckedStoryIds.size > 0) this.startCheck();
  }

  startCheck(startPromise) {
    this.checkSignal.aborted = true;
    this.checkSignal = {aborted: false};
    this.checkPromise = runTask(
      this.checkStories(startPromise),
      this.checkSignal,
    ).catch((error) => {
      if (!(error instanceof CancellationError)) console.error(error);
    });
  }

  /** A task that invalidates each shown frame of the unchecked stories whose layout has changed. */
  *checkStories(startPromise) {
    const {context, engine, shownLayouts} = this;
    yield startPromise;
    for (const storyId of this.uncheckedStoryIds) {
      const frameIds = context.document.stories.get(storyId)?.frameIds ?? [];
      for (const frameId of frameIds.filter((id) => shownLayouts.has(id))) {
        const layout = yield* engine.layOutFrame(frameId);
        if (layout !== shownLayouts.get(frameId))
          this.invalidateFrame(frameId, layout);
      }
      this.uncheckedStoryIds.delete(storyId);
    }
  }

  /** Resolves when every frame that was reflowed has been invalidated. */
  async waitUntilChecked() {
    let promise = null;
    while (promise !== this.checkPromise) {
      promise = this.checkPromise;
      await promise;
    }
  }

  dispose() {
    this.checkSignal.aborted = true;
  }
}

function createTextLayouts(context) {
  return new TextLayouts(context);
}

export function getTextLayouts(context) {
  return context.getResource(createTextLayouts);
}

export function getTextEngine(context) {
  return getTextLayouts(context).engine;
}
