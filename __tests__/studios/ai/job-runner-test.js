import {createAccountStore, createApp, getAiAccess} from '../../../lib/stores';
import {getUploadSize} from '../../../lib/studios/ai/job-images';
import {createJobRunner} from '../../../lib/studios/ai/job-runner';
import {TEST_LOGINS} from '../../support/account';
import {openPhoto} from '../../support/ai';
import {openTestEditor} from '../../support/editor';

function waitForState(runner, state) {
  return new Promise((resolve) => {
    runner.store.subscribe(({job}) => job?.state === state && resolve());
  });
}

/** Returns the runner of the same document in a newly launched app. */
async function relaunchApp({editor, runner}) {
  runner.dispose();
  const app = createApp(editor.services);
  jest
    .spyOn(app.repository, 'addDocument')
    .mockResolvedValue(editor.getDocument());
  return (await openTestEditor(editor.getDocument(), app)).getResource(
    createJobRunner,
  );
}

async function startHangingJob() {
  const photo = await openPhoto();
  photo.fakeServer.mode = 'hangJobs';
  jest.useFakeTimers({advanceTimers: true, doNotFake: ['performance']});
  photo.startJob();
  await waitForState(photo.runner, 'processing');
  return photo;
}

afterEach(() => jest.useRealTimers());

it('polls every 2 seconds', async () => {
  const {fakeServer} = await startHangingJob();
  fakeServer.requestLog.length = 0;

  await jest.advanceTimersByTimeAsync(6500);

  expect(fakeServer.requestLog).toEqual(new Array(3).fill('GET /ai/jobs/{id}'));
});

it.each([
  [110, 'processing'],
  [122, 'failed'],
])(
  'after %i seconds without a result, the job is %s',
  async (seconds, expectedState) => {
    const {runner} = await startHangingJob();

    await jest.advanceTimersByTimeAsync(1000 * seconds);

    expect(runner.getJob().state).toBe(expectedState);
  },
);

it('times out an upload that hangs', async () => {
  const {runner, fakeServer, startJob} = await startHangingJob();
  runner.cancelJob();
  fakeServer.mode = 'hang';
  startJob();

  await jest.advanceTimersByTimeAsync(125000);

  expect(runner.getJob().error).toBe(
    'This is taking too long. Please try again.',
  );
});

it('cancels the job on the server', async () => {
  const {runner, fakeServer} = await startHangingJob();
  fakeServer.requestLog.length = 0;

  runner.cancelJob();

  await jest.advanceTimersByTimeAsync(10000);
  expect(fakeServer.requestLog).toEqual(['DELETE /ai/jobs/{id}']);
});

it.each(['fail', 'failJobs'])(
  'leaves the document unchanged in the server mode %s',
  async (mode) => {
    const {editor, runner, fakeServer, startJob} = await openPhoto();
    const document = editor.getDocument();
    fakeServer.mode = mode;

    await startJob();

    expect(runner.getJob().state).toBe('failed');
    expect(editor.getDocument()).toBe(document);
  },
);

it('retries a failed job with its settings', async () => {
  const {runner, fakeServer, startJob} = await openPhoto();
  fakeServer.mode = 'fail';
  await startJob('deblur', 30);
  fakeServer.mode = 'normal';

  await runner.startJob(runner.getJob());

  expect(runner.getJob()).toMatchObject({
    state: 'done',
    tool: 'deblur',
    strength: 30,
  });
});

it('locks the tools when the server refuses the plan', async () => {
  const {editor, fakeServer, startJob} = await openPhoto();
  fakeServer.accountsByEmail.get(TEST_LOGINS.premium).plan = 'free';

  await startJob();

  expect(
    getAiAccess(editor.app.getResource(createAccountStore).getState()),
  ).toBe('locked');
});

it('deletes the file of a discarded result', async () => {
  const {editor, runner, startJob} = await openPhoto();
  await startJob();
  const {resultPath} = runner.getJob();
  expect(await editor.services.fileSystem.exists(resultPath)).toBe(true);

  runner.cancelJob();

  expect(await editor.services.fileSystem.exists(resultPath)).toBe(false);
});

it('resumes polling after a relaunch', async () => {
  const photo = await startHangingJob();
  photo.fakeServer.mode = 'normal';

  await waitForState(await relaunchApp(photo), 'done');

  expect(photo.fakeServer.jobs.size).toBe(1);
});

it('fails an upload that a relaunch interrupted', async () => {
  const photo = await openPhoto();
  photo.startJob();

  const runner = await relaunchApp(photo);

  expect(runner.getJob()).toMatchObject({
    state: 'failed',
    error: 'The upload was interrupted.',
  });
});

describe('image over the upload limit', () => {
  const size = {width: 8000, height: 6000};

  it('is reduced for a cutout', () => {
    expect(getUploadSize(size, 'cutout')).toEqual({width: 4000, height: 3000});
  });

  it('is refused for other tools', () => {
    expect(() => getUploadSize(size, 'denoise')).toThrow(
      'This image has 48 megapixels. The limit for this tool is 26.',
    );
  });
});
