import {
  CancellationError,
  createTimeSlicer,
  runTask,
  yieldToEventLoop,
} from '../../runtime';

/** Runs the jobs `{task}` from `findJob()` one at a time, in time slices, until it returns null. */
export class TileScheduler {
  constructor({findJob, onJobDone}) {
    Object.assign(this, {findJob, onJobDone});
    this.currentJob = null;
    this.idlePromise = null;
    this.completedJobCount = 0;
  }

  /** Starts the loop unless it is running. Resolves when no job is left. */
  start() {
    this.idlePromise ??= this.runJobs().catch((error) => {
      this.idlePromise = null;
      console.error(error);
    });
    return this.idlePromise;
  }

  cancelJobIf(predicate) {
    if (this.currentJob && predicate(this.currentJob)) {
      this.currentJob.signal.aborted = true;
    }
  }

  async runJobs() {
    await yieldToEventLoop();
    const yieldIfDue = createTimeSlicer();
    for (let job = this.findJob(); job; job = this.findJob()) {
      this.currentJob = {...job, signal: {aborted: false}};
      try {
        await runTask(job.task, this.currentJob.signal);
        this.completedJobCount += 1;
        this.onJobDone();
      } catch (error) {
        if (!(error instanceof CancellationError)) throw error;
      }
      this.currentJob = null;
      await yieldIfDue();
    }
    this.idlePromise = null;
  }
}
