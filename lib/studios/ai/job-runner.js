import {createStore} from 'zustand';

import {createAiResultLayers, createAiResultRecipes} from '../../document';
import {
  UserError,
  createId,
  getUserMessage,
  throwIfCancelled,
} from '../../runtime';
import {TEMPORARY_DIRECTORY} from '../../storage';
import {AI_TOOLS} from './ai-tools';
import {storeOutput, writeUpload} from './job-images';
import {createJobRequests} from './job-requests';
import {readJob, writeJob} from './job-rows';
import {isSourceLayer} from './source-layer';

export function isJobActive(job) {
  return ['uploading', 'queued', 'processing'].includes(job?.state);
}

/** Returns the AiResult of a job that is done. */
export function getJobResult({tool, layerId, original, output}) {
  return {
    tool,
    original,
    output,
    name: AI_TOOLS[tool].label,
    sourceLayerId: layerId,
  };
}

/** Runs the AI job of an open document, which has one at a time. Only applyResult edits the document. */
class JobRunner {
  constructor(editor) {
    const {app} = editor;
    const documentId = editor.getDocument().id;
    Object.assign(this, {
      editor,
      documentId,
      requests: createJobRequests(app),
      controller: null,
    });
    /** `progress` is that of the current upload or download, or null. */
    this.store = createStore(() => ({
      job: readJob(app, documentId),
      progress: null,
    }));
    this.store.subscribe(({job}, previous) => {
      if (job !== previous.job) writeJob(app, documentId, job);
    });
    this.resumeJob();
  }

  getJob() {
    return this.store.getState().job;
  }

  updateJob(fields) {
    this.store.setState({job: {...this.getJob(), ...fields}, progress: null});
  }

  resumeJob() {
    if (this.getJob()?.state === 'uploading')
      this.endJob('failed', 'The upload was interrupted.');
    else if (isJobActive(this.getJob())) this.runJob();
  }

  /** Resolves when the job has ended in any way. */
  startJob({layerId, tool, strength}) {
    const job = {
      id: createId(),
      documentId: this.documentId,
      layerId,
      tool,
      strength,
      state: 'uploading',
      resultPath: null,
      error: null,
    };
    this.store.setState({job});
    return this.runJob();
  }

  async runJob() {
    this.controller = new AbortController();
    const {signal} = this.controller;
    const onProgress = (progress) => {
      if (!signal.aborted) this.store.setState({progress});
    };
    try {
      if (!this.getJob().serverJobId)
        await this.submitImage({signal, onProgress});
      await this.receiveResult({signal, onProgress});
    } catch (error) {
      if (signal.aborted) return;
      this.endJob(
        'failed',
        getUserMessage(error, 'That did not work. Please try again.'),
      );
    }
    if (!this.editor.store.getState().panel) {
      this.editor.showMessage(
        this.getJob().error ?? 'Your result is ready in AI Studio.',
      );
    }
  }

  async submitImage({signal, onProgress}) {
    const {
      context,
      services: {fileSystem},
    } = this.editor;
    const {id, layerId, tool, strength} = this.getJob();
    const layer = context.document.layers.get(layerId);
    if (!isSourceLayer(context, layer))
      throw new UserError(
        'The layer is hidden or was deleted. Show it, or choose another.',
      );
    const path = `${TEMPORARY_DIRECTORY}/${id}`;
    await fileSystem.makeDirectory(TEMPORARY_DIRECTORY);
    try {
      this.recordStep(
        {original: await writeUpload(context, layer, {tool, path, signal})},
        signal,
      );
      const serverJobId = await this.requests.uploadImage({
        path,
        tool,
        strength,
        signal,
        onProgress,
      });
      this.recordStep({serverJobId, state: 'queued'}, signal);
    } finally {
      await fileSystem.remove(path);
    }
  }

  async receiveResult({signal, onProgress}) {
    throwIfCancelled(signal);
    const {editor, requests} = this;
    const job = this.getJob();
    const resultUrl = await requests.pollJob({
      jobId: job.serverJobId,
      signal,
      onStateChange: (state) => this.recordStep({state}, signal),
    });
    const output = await storeOutput(editor.context, job, (path) =>
      requests.downloadResult({resultUrl, path, signal, onProgress}),
    );
    this.recordStep(
      {
        state: 'done',
        output,
        resultPath: editor.assetStore.getAssetPath(output.asset),
        serverJobId: null,
      },
      signal,
    );
    requests.deleteJob(job.serverJobId);
  }

  /** Stores what a step has produced, or releases it if the job was stopped meanwhile. */
  recordStep(fields, signal) {
    if (signal.aborted) this.releaseResources(fields);
    throwIfCancelled(signal);
    this.updateJob(fields);
  }

  releaseResources({serverJobId, original, output}) {
    const removeAsset = ({asset}) =>
      this.editor.assetStore.removeAsset(asset).catch(console.error);
    if (serverJobId) this.requests.deleteJob(serverJobId);
    if (original?.isCopy) removeAsset(original);
    if (output) removeAsset(output);
  }

  endJob(state, error = null) {
    this.controller?.abort();
    this.releaseResources(this.getJob());
    this.updateJob({
      state,
      error,
      serverJobId: null,
      original: null,
      output: null,
      resultPath: null,
    });
  }

  cancelJob() {
    this.endJob('cancelled');
  }

  applyResult() {
    const {editor} = this;
    const {strength} = this.getJob();
    const result = getJobResult(this.getJob());
    const layers = createAiResultLayers(editor.getDocument(), result);
    if (
      editor.execute(
        result.name,
        ...createAiResultRecipes(result, {layers, strength}),
      )
    ) {
      this.store.setState({job: null});
      editor.setActivePage(layers[0].pageId);
      editor.selectLayers([layers[0].id]);
      editor.closePanel();
    }
  }

  /** The job continues on the server, and the next runner of this document resumes it. */
  dispose() {
    this.controller?.abort();
  }
}

export function createJobRunner(editor) {
  return new JobRunner(editor);
}
