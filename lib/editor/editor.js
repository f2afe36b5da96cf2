import {createStore} from 'zustand';

import {
  DocumentHistory,
  getPositionAbove,
  insertLayers,
  isLayerLocked,
  locatePage,
} from '../document';
import {CanvasRenderer, createRenderContext} from '../render';
import {createResourceRegistry, getUserMessage} from '../runtime';
import {createEditorInput} from './input/create-editor-input';
import {startPersistence} from './persistence';
import {Viewport} from './viewport';

/**
 * One open document with its history, canvas, selection and tool. It does not depend on React:
 * components read `store`, and tools and tests call its methods. docs/architecture.md describes
 * the studio and tool definitions that it takes.
 */
export class Editor {
  constructor({app, context, storage, studios}) {
    const {document} = context;
    Object.assign(this, {
      app,
      context,
      studios,
      services: app.services,
      assetStore: context.assetStore,
    });
    this.history = new DocumentHistory(document);
    this.store = createStore(() => ({
      document,
      canUndo: false,
      canRedo: false,
      studio: null,
      toolDefinition: null,
      temporaryTool: null,
      selectedLayerIds: [],
      activePageId: document.pages[0].id,
      panel: null,
      dialog: null,
      zoomPercent: 100,
      hasSaveError: false,
    }));
    this.tool = null;
    this.frameListener = null;
    this.pendingEdits = Promise.resolve();
    this.resources = createResourceRegistry(this);
    this.failedLayerIds = new Set();
    this.renderer = new CanvasRenderer(context, {
      onFrameNeeded: () => this.requestFrame(),
      onLayerError: (layer, error) => this.reportLayerError(layer, error),
    });
    this.viewport = new Viewport(this);
    this.input = createEditorInput(this);
    // Persistence subscribes first, so that an edit is journaled even if displaying it fails.
    this.persistence = startPersistence(this, storage);
    this.history.subscribe((change) => this.handleChange(change));
  }

  /** Returns the committed document. `context.document` includes the preview. */
  getDocument() {
    return this.history.document;
  }

  /** Returns the result of `createResource(editor)`, which is called once and disposed on close. */
  getResource(createResource) {
    return this.resources.getResource(createResource);
  }

  /** Commits `recipes` as one undo step named `action`. Shows a failure, and returns false for it. */
  execute(action, ...recipes) {
    return this.runGuarded(() => this.history.execute(action, ...recipes));
  }

  /** Shows `recipes` applied to the committed document, until execute or cancelPreview. */
  preview(...recipes) {
    return this.runGuarded(() => this.history.preview(...recipes));
  }

  cancelPreview() {
    this.history.cancelPreview();
  }

  /** Registers an edit that is committed when `promise` settles, so that a save waits for it. */
  trackPendingEdit(promise) {
    this.pendingEdits = Promise.allSettled([this.pendingEdits, promise]).then(
      () => {},
    );
  }

  runGuarded(change) {
    try {
      change();
      return true;
    } catch (error) {
      this.history.cancelPreview();
      this.showError(error);
      return false;
    }
  }

  undo() {
    this.input.cancelTool();
    return this.history.undo();
  }

  redo() {
    this.input.cancelTool();
    return this.history.redo();
  }

  handleChange(change) {
    const {document, isPreview} = change;
    this.context.applyChange(change);
    if (isPreview) return;
    const previous = this.store.getState();
    const remainingIds = previous.selectedLayerIds.filter((id) =>
      document.layers.has(id),
    );
    const hasActivePage = locatePage(document, previous.activePageId);
    const nearestPageIndex = Math.min(
      Math.max(
        0,
        locatePage(previous.document, previous.activePageId).pageIndex,
      ),
      document.pages.length - 1,
    );
    this.store.setState({
      document,
      canUndo: this.history.undoEntries.length > 0,
      canRedo: this.history.redoEntries.length > 0,
      selectedLayerIds:
        remainingIds.length < previous.selectedLayerIds.length
          ? remainingIds
          : previous.selectedLayerIds,
      activePageId: hasActivePage
        ? previous.activePageId
        : document.pages[nearestPageIndex].id,
    });
    if (!hasActivePage)
      this.viewport.showPage(document.pages[nearestPageIndex].id);
  }

  selectLayers(selectedLayerIds) {
    this.store.setState({selectedLayerIds});
    this.requestFrame();
  }

  /** Shows the page of a layer, and selects the layer. */
  revealLayer(layerId) {
    const {pageId, name} = this.getDocument().layers.get(layerId);
    this.viewport.showPage(pageId);
    this.selectLayers([layerId]);
    this.showMessage(`Selected “${name}”`);
  }

  getSelectedLayers() {
    return this.store
      .getState()
      .selectedLayerIds.map((id) => this.getDocument().layers.get(id));
  }

  /** The selection is always on the active spread, so moving to another spread clears it. */
  setActivePage(activePageId) {
    if (activePageId === this.store.getState().activePageId) return;
    const changesSpread =
      locatePage(this.getDocument(), activePageId).spread !==
      this.getActiveSpread();
    this.store.setState(
      changesSpread ? {activePageId, selectedLayerIds: []} : {activePageId},
    );
  }

  getActiveSpread() {
    return locatePage(this.getDocument(), this.store.getState().activePageId)
      .spread;
  }

  /** Returns where a new layer goes: above the selection, or else on top of the active page. */
  getInsertionPosition() {
    const document = this.getDocument();
    const {selectedLayerIds, activePageId} = this.store.getState();
    const position =
      selectedLayerIds.length > 0 &&
      getPositionAbove(document, selectedLayerIds[selectedLayerIds.length - 1]);
    if (
      !position ||
      (position.parentId && isLayerLocked(document, position.parentId))
    ) {
      return {pageId: activePageId, parentId: null};
    }
    return position.parentId ? position : {...position, pageId: activePageId};
  }

  /** Inserts and selects `layer`. `recipes` run after the insertion, in the same undo step. */
  addLayer(action, layer, ...recipes) {
    const position = this.getInsertionPosition();
    const isAdded = this.execute(
      action,
      (draft) => insertLayers(draft, {layers: [layer], position}),
      ...recipes,
    );
    if (isAdded) this.selectLayers([layer.id]);
    return isAdded;
  }

  selectStudio(studioId) {
    const studio = this.studios.find(({id}) => id === studioId);
    this.store.setState({studio, panel: null});
    this.renderer.setViewOptions({
      getDisplayOpacity: studio.getDisplayOpacity ?? null,
    });
    this.selectTool(studio.defaultTool ?? studio.tools[0] ?? null);
  }

  /** Gives the input to a tool with a `prompt`, in place of the selected one, until it is set to null. */
  setTemporaryTool(temporaryTool) {
    this.input.cancelTool();
    this.store.getState().temporaryTool?.dispose();
    this.store.setState({temporaryTool});
    this.requestFrame();
  }

  getActiveTool() {
    return this.store.getState().temporaryTool ?? this.tool;
  }

  selectTool(toolDefinition) {
    this.setTemporaryTool(null);
    this.tool?.dispose?.();
    this.tool = toolDefinition?.createTool(this) ?? null;
    this.store.setState({toolDefinition});
    this.requestFrame();
  }

  /** Shows `<Component {...props} />` as the sheet, or on a tablet as the docked panel. */
  openPanel(Component, props = {}) {
    this.store.setState({panel: {Component, props}});
  }

  closePanel() {
    this.store.setState({panel: null});
  }

  /** Mounts `<Component {...props} onClose />` over the editor until it calls `onClose`. */
  openDialog(Component, props = {}) {
    this.store.setState({dialog: {Component, props}});
  }

  showMessage(text) {
    this.app.messageStore.getState().showMessage(text);
  }

  showError(error) {
    this.showMessage(
      getUserMessage(error, 'That did not work. Please try again.'),
    );
  }

  reportLayerError(layer, error) {
    if (!this.failedLayerIds.has(layer.id)) {
      this.failedLayerIds.add(layer.id);
      console.error(error);
      this.showMessage(`The layer “${layer.name}” could not be drawn.`);
    }
  }

  handlePointerSamples(samples) {
    if (!this.runGuarded(() => this.input.handleSamples(samples)))
      this.input.cancelTool();
    this.requestFrame();
  }

  requestFrame() {
    this.frameListener?.();
  }

  /** Returns the picture of the current frame, or null before the canvas has a size. */
  recordFrame() {
    if (!this.renderer.viewport) return null;
    return this.renderer.recordFrame((canvas, spreads) => {
      const createOverlayView = (spread) => ({
        editor: this,
        Skia: this.context.Skia,
        spread,
        matrix: this.viewport.getSpreadMatrix(spread),
        zoom: this.viewport.getZoom(),
      });
      spreads.forEach((spread) =>
        this.studios.forEach((studio) =>
          studio.drawOverlay?.(canvas, createOverlayView(spread)),
        ),
      );
      this.getActiveTool()?.drawOverlay?.(
        canvas,
        createOverlayView(this.getActiveSpread()),
      );
    });
  }

  /** Journals the remaining edits, and frees all resources. */
  async close() {
    this.selectTool(null);
    await this.pendingEdits;
    await this.persistence.stop();
    this.resources.dispose();
    this.renderer.dispose();
    this.context.dispose();
  }
}

/** An imported file never opens in Sketch, where the first touch would paint on it. */
function getInitialStudioId({kind, sourceAssetId, stories}) {
  if (kind === 'mixed' && stories.size > 0) return 'layout';
  return sourceAssetId && ['sketch', 'mixed'].includes(kind) ? 'photo' : kind;
}

export async function openEditor({app, documentId, studios}) {
  const {document, storage, assetStore} =
    await app.repository.openDocument(documentId);
  const context = await createRenderContext({
    services: app.services,
    document,
    assetStore,
  });
  const editor = new Editor({app, context, storage, studios});
  editor.selectStudio(
    (studios.find(({id}) => id === getInitialStudioId(document)) ?? studios[0])
      .id,
  );
  return editor;
}
