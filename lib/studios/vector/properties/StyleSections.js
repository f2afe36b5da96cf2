import {Section} from '../../../components';
import ChoiceField from './ChoiceField';
import PaintEditor from './PaintEditor';
import StrokeFields from './StrokeFields';
import {useVectorStyle} from './use-vector-style';

const FILL_RULE_OPTIONS = [
  {value: 'nonzero', label: 'Nonzero'},
  {value: 'evenodd', label: 'Even-odd'},
];

export default function StyleSections() {
  const {style, createHandlers} = useVectorStyle();
  return (
    <>
      <Section title="Fill">
        <PaintEditor target="fill" label="Fill" />
        {style.fill && (
          <ChoiceField
            label="Fill rule"
            value={style.fillRule}
            options={FILL_RULE_OPTIONS}
            onChange={
              createHandlers('Fill rule', (_, fillRule) => ({fillRule}))
                .onCommit
            }
          />
        )}
      </Section>
      <Section title="Stroke">
        <PaintEditor target="stroke" label="Stroke" />
        {style.stroke && <StrokeFields />}
      </Section>
    </>
  );
}
