import {useStore} from 'zustand';

import {ProgressView} from '../../components';

function describeProgress(state, progress) {
  if (progress !== null) {
    return `${state === 'uploading' ? 'Uploading' : 'Downloading'} ${Math.round(100 * progress)}%`;
  }
  return {
    uploading: 'Preparing the image',
    queued: 'Waiting in the queue',
    processing: 'Processing',
  }[state];
}

export default function JobProgress({runner}) {
  const {job, progress} = useStore(runner.store);
  return (
    <ProgressView
      label={describeProgress(job.state, progress)}
      progress={progress ?? 0}
      onCancel={() => runner.cancelJob()}
    />
  );
}
