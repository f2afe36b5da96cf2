import {
  applyRecipes,
  createAiResultLayers,
  createAiResultRecipes,
} from '../../document';
import {
  CanvasRenderer,
  RenderContext,
  TRANSPARENT,
  clipToBounds,
} from '../../render';

/**
 * Shows the document with an AiResult applied, to the right of a divider. It has a renderer of its
 * own, so the editor's document, and therefore its saves and exports, never include the result.
 */
export class Comparison {
  constructor(editor, result, strength) {
    const {services, assetStore, colorTransforms} = editor.context;
    const document = editor.getDocument();
    Object.assign(this, {
      editor,
      result,
      strength,
      dividerRatio: 0.5,
      resultPatches: [],
      isReady: false,
    });
    this.layers = createAiResultLayers(document, result);
    this.context = new RenderContext({
      services,
      document,
      assetStore,
      colorTransforms,
    });
    this.renderer = new CanvasRenderer(this.context, {
      onFrameNeeded: () => editor.requestFrame(),
      onLayerError: (layer, error) => editor.reportLayerError(layer, error),
    });
    this.unsubscribe = editor.history.subscribe((change) =>
      this.followChange(change),
    );
    this.updateDocument();
    this.followView();
  }

  /** Nothing is drawn before this resolves, because missing tiles would show as blank paper. */
  async waitUntilReady() {
    await this.renderer.waitUntilIdle();
    this.isReady = true;
    this.editor.requestFrame();
  }

  followChange({document, committedPatches}) {
    if (
      committedPatches.length > 0 &&
      document.layers.has(this.result.sourceLayerId)
    ) {
      this.layers = createAiResultLayers(document, this.result);
      this.updateDocument({editPatches: committedPatches});
    }
  }

  followView() {
    const {viewport, viewOptions} = this.editor.renderer;
    this.renderer.setViewOptions(viewOptions);
    if (viewport !== this.renderer.viewport)
      this.renderer.setViewport(viewport);
  }

  updateDocument({editPatches = [], isPreview = false} = {}) {
    const {editor, layers, strength} = this;
    editor.runGuarded(() => {
      const {document, patches} = applyRecipes(
        editor.getDocument(),
        createAiResultRecipes(this.result, {layers, strength}),
      );
      this.context.applyChange({
        document,
        isPreview,
        patches: [...this.resultPatches, ...editPatches, ...patches],
      });
      this.resultPatches = patches;
    });
  }

  setStrength(strength, {isPreview}) {
    this.strength = strength;
    this.updateDocument({isPreview});
  }

  setDividerRatio(dividerRatio) {
    this.dividerRatio = dividerRatio;
    this.editor.requestFrame();
  }

  drawOverlay(canvas) {
    this.followView();
    if (!this.isReady) return;
    const {width, height} = this.renderer.viewport;
    const picture = this.renderer.recordFrame();
    const saveCount = canvas.save();
    clipToBounds(canvas, {
      minX: this.dividerRatio * width,
      minY: 0,
      maxX: width,
      maxY: height,
    });
    canvas.clear(TRANSPARENT);
    canvas.drawPicture(picture);
    canvas.restoreToCount(saveCount);
    picture.dispose();
  }

  dispose() {
    this.unsubscribe();
    this.renderer.dispose();
    this.context.dispose();
  }
}
