import {Panel} from '../../../editor';
import StyleSections from './StyleSections';
import {useVectorStyle} from './use-vector-style';

export default function StylePanel() {
  const {layers} = useVectorStyle();
  return (
    <Panel
      title={
        layers.length > 0 ? 'Fill and stroke' : 'Fill and stroke of new shapes'
      }>
      <StyleSections />
    </Panel>
  );
}
