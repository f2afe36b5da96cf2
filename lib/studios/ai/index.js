import {IconButton} from '../../components';
import {isLayerReplaced} from '../../document';
import {useEditor} from '../../editor';
import AiPanel from './AiPanel';
import AiResultSection from './AiResultSection';

const LABEL = 'AI Studio';
const ICON = 'creation-outline';

function HeaderButton() {
  const editor = useEditor();
  return (
    <IconButton
      icon={ICON}
      label={LABEL}
      onPress={() => editor.openPanel(AiPanel)}
    />
  );
}

export const aiStudio = {
  id: 'ai',
  label: LABEL,
  icon: ICON,
  panels: [{label: LABEL, icon: ICON, Component: AiPanel}],
  HeaderButton,
  getMenuItems: (editor) => [
    {label: LABEL, icon: ICON, onPress: () => editor.openPanel(AiPanel)},
  ],
  propertySections: [
    {
      id: 'ai-result',
      appliesTo: (layers) =>
        layers.length === 1 && layers[0].type === 'ai-result',
      Component: AiResultSection,
    },
  ],
  describeLayer: (layer, editor) =>
    isLayerReplaced(editor.getDocument(), layer.id)
      ? 'Hidden by its AI result'
      : null,
};
