import {Button, Label} from '../../components';
import ActionRow from './ActionRow';
import StrengthSlider from './StrengthSlider';
import {useComparison} from './use-comparison';

export default function ResultReview({runner, job}) {
  const comparison = useComparison(runner);

  function commitStrength(strength) {
    comparison.setStrength(strength, {isPreview: false});
    runner.updateJob({strength});
  }

  return (
    <>
      <Label variant="caption">
        Drag the divider to compare, and pinch to zoom. Apply adds a new layer.
      </Label>
      <StrengthSlider
        tool={job.tool}
        value={job.strength}
        onPreview={(strength) =>
          comparison.setStrength(strength, {isPreview: true})
        }
        onCommit={commitStrength}
      />
      <ActionRow>
        <Button label="Cancel" onPress={() => runner.cancelJob()} />
        <Button
          label="Apply"
          variant="primary"
          onPress={() => runner.applyResult()}
        />
      </ActionRow>
    </>
  );
}
