import {useEffect, useState} from 'react';
import {useStore} from 'zustand';

import {Button, ErrorNotice, Label, SegmentedControl} from '../../components';
import {Panel, useEditor, useEditorState} from '../../editor';
import {getAiAccess, useAccountStore} from '../../stores';
import AccessNotice from './AccessNotice';
import ActionRow from './ActionRow';
import JobForm from './JobForm';
import JobProgress from './JobProgress';
import ResultReview from './ResultReview';
import {AI_TOOLS} from './ai-tools';
import {createJobRunner, isJobActive} from './job-runner';

const TOOL_OPTIONS = Object.entries(AI_TOOLS).map(([value, {label}]) => ({
  value,
  label,
}));

const styles = {
  tools: {flexWrap: 'wrap'},
};

export default function AiPanel() {
  const runner = useEditor().getResource(createJobRunner);
  const job = useStore(runner.store, (state) => state.job);
  const hasSourceLayer = useEditorState(({document}) =>
    document.layers.has(job?.layerId),
  );
  const access = useAccountStore(getAiAccess);
  const {refreshAccount} = useAccountStore();
  const [tool, setTool] = useState(job?.tool ?? 'denoise');

  useEffect(() => {
    if (access !== 'offline') refreshAccount();
  }, [access, refreshAccount]);

  const isResultLocked = job?.state === 'done' && access === 'locked';
  if (!job || job.state === 'cancelled' || isResultLocked) {
    return (
      <Panel title="AI Studio">
        <SegmentedControl
          value={tool}
          options={TOOL_OPTIONS}
          onChange={setTool}
          style={styles.tools}
        />
        <Label color="secondaryText">{AI_TOOLS[tool].description}</Label>
        {access === 'allowed' ? (
          <JobForm key={tool} runner={runner} tool={tool} />
        ) : (
          <AccessNotice access={access} />
        )}
      </Panel>
    );
  }
  const cancelButton = (
    <Button label="Cancel" onPress={() => runner.cancelJob()} />
  );
  return (
    <Panel title={AI_TOOLS[job.tool].label}>
      {isJobActive(job) && <JobProgress runner={runner} />}
      {job.state === 'done' && hasSourceLayer && (
        <ResultReview runner={runner} job={job} />
      )}
      {job.state === 'done' && !hasSourceLayer && (
        <ErrorNotice message="The layer was deleted. Undo that to use this result.">
          {cancelButton}
        </ErrorNotice>
      )}
      {job.state === 'failed' && (
        <>
          <ErrorNotice message={job.error} />
          {access !== 'allowed' && <AccessNotice access={access} />}
          <ActionRow>
            {cancelButton}
            <Button
              label="Retry"
              variant="primary"
              disabled={access !== 'allowed'}
              onPress={() => runner.startJob(job)}
            />
          </ActionRow>
        </>
      )}
    </Panel>
  );
}
