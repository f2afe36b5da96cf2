import {SliderField} from '../../components';
import {AI_TOOLS} from './ai-tools';

export default function StrengthSlider({tool, onCommit, ...props}) {
  return (
    <SliderField
      label={AI_TOOLS[tool].strengthLabel}
      min={0}
      max={100}
      onCommit={(strength) => onCommit(Math.round(strength))}
      {...props}
    />
  );
}
