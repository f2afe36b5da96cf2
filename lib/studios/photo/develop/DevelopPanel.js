import {useEffect} from 'react';
import {View} from 'react-native';

import {
  Button,
  EmptyState,
  FormScrollView,
  IconButton,
  Label,
  MenuButton,
  Section,
  SliderField,
} from '../../../components';
import {
  Panel,
  createEditHandlers,
  useEditor,
  useEditorState,
} from '../../../editor';
import AdjustmentsPanel from '../adjustments/AdjustmentsPanel';
import CompareButton from '../adjustments/CompareButton';
import Histogram from '../adjustments/Histogram';
import {useHistogram} from '../adjustments/use-histogram';
import WhiteBalanceControls from './WhiteBalanceControls';
import {describeCamera} from './describe-camera';
import {
  findDevelopedLayer,
  getDevelopMenuItems,
  resetDevelopSettings,
  updateDevelopSettings,
} from './develop-actions';
import {DEVELOP_SECTIONS, EXPOSURE_CONTROL} from './develop-controls';

const styles = {
  histogram: {paddingHorizontal: 16},
  controls: {paddingHorizontal: 16, paddingVertical: 8},
  camera: {marginBottom: 12},
};

export default function DevelopPanel() {
  const editor = useEditor();
  const layer = useEditorState(() => findDevelopedLayer(editor));
  const histogram = useHistogram();
  useEffect(
    () => () => editor.renderer.setViewOptions({clippingLayerId: null}),
    [editor],
  );
  if (!layer) {
    return (
      <Panel title="Develop">
        <EmptyState
          title="No RAW photo here"
          message="Import or place a RAW file to develop it. If you have one on this page, unlock it."
        />
      </Panel>
    );
  }
  const {sensor, camera} = editor
    .getDocument()
    .assets.get(layer.params.assetId);
  if (!sensor) {
    return (
      <Panel title="Develop">
        <Label variant="caption">{describeCamera(camera)}</Label>
        <Label>
          This is the JPEG preview from the camera, because Deckle cannot
          develop this kind of RAW file. To develop it, convert the file to DNG.
        </Label>
        <Button
          label="Adjust the preview"
          variant="primary"
          onPress={() => editor.openPanel(AdjustmentsPanel)}
        />
      </Panel>
    );
  }

  const renderSlider = ({field, ...control}) => (
    <SliderField
      key={field}
      {...control}
      value={layer.params.settings[field]}
      {...createEditHandlers(editor, control.label, (draft, value) =>
        updateDevelopSettings(draft, layer.id, {[field]: value}),
      )}
    />
  );
  const actions = (
    <>
      <CompareButton />
      <IconButton
        icon="restore"
        label="Reset"
        onPress={() => resetDevelopSettings(editor, layer)}
      />
      <MenuButton
        label="Develop actions"
        getItems={() => getDevelopMenuItems(editor, layer)}
      />
    </>
  );
  return (
    <Panel title="Develop" actions={actions} scrolls={false}>
      <View style={styles.histogram}>
        <Histogram histogram={histogram} />
      </View>
      <FormScrollView contentContainerStyle={styles.controls}>
        <Label variant="caption" style={styles.camera}>
          {describeCamera(camera)}
        </Label>
        {renderSlider(EXPOSURE_CONTROL)}
        <WhiteBalanceControls layer={layer} sensor={sensor} />
        {DEVELOP_SECTIONS.map(({title, controls}) => (
          <Section key={controls[0].field} title={title}>
            {controls.map(renderSlider)}
          </Section>
        ))}
      </FormScrollView>
    </Panel>
  );
}
