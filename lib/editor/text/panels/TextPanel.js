import Panel from '../../panels/Panel';
import TextControls from './TextControls';

export default function TextPanel() {
  return (
    <Panel title="Text">
      <TextControls />
    </Panel>
  );
}
