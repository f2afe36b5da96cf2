import {View} from 'react-native';

import {Button, IconButton, Select} from '../../../components';
import {moveTool, useEditor} from '../../../editor';
import CanvasSizePanel from './CanvasSizePanel';
import {commitCrop, setCropAspect} from './crop-store';
import {useCrop} from './use-crop';

const RATIOS = [
  '1:1',
  '4:5',
  '5:4',
  '3:4',
  '4:3',
  '2:3',
  '3:2',
  '9:16',
  '16:9',
];

const styles = {
  spacer: {flexGrow: 1},
};

export default function CropOptions() {
  const editor = useEditor();
  const crop = useCrop();
  const originalAspect = crop.page.width / crop.page.height;
  const presets = RATIOS.map((label) => ({
    label,
    value: label.split(':').reduce((width, height) => width / height),
  }));
  const options = [
    {value: null, label: 'Free'},
    ...(presets.some(({value}) => value === originalAspect)
      ? []
      : [{value: originalAspect, label: 'Original'}]),
    ...presets,
  ];

  function applyCrop() {
    commitCrop(editor, 'Crop', crop);
    editor.selectTool(moveTool);
  }

  return (
    <>
      <Select
        label="Aspect ratio"
        value={crop.aspect}
        options={options}
        onChange={(aspect) => setCropAspect(editor, aspect)}
      />
      <IconButton
        icon="resize"
        label="Canvas size"
        onPress={() => editor.openPanel(CanvasSizePanel)}
      />
      <View style={styles.spacer} />
      <Button
        label="Cancel"
        variant="flat"
        onPress={() => editor.selectTool(moveTool)}
      />
      <Button label="Apply" variant="primary" onPress={applyCrop} />
    </>
  );
}
