import {useStore} from 'zustand';

import {Label, SegmentedControl} from '../../../components';
import {DrawingToggle, useEditor} from '../../../editor';
import {createPencilStore} from './pencil-tool';

const SMOOTHING_OPTIONS = [
  {value: 'low', label: 'Low'},
  {value: 'medium', label: 'Medium'},
  {value: 'high', label: 'High'},
];

export default function PencilOptions() {
  const store = useEditor().getResource(createPencilStore);
  return (
    <>
      <Label variant="caption">Smoothing</Label>
      <SegmentedControl
        value={useStore(store).smoothing}
        options={SMOOTHING_OPTIONS}
        onChange={(smoothing) => store.setState({smoothing})}
      />
      <DrawingToggle name="fillsPaths" />
    </>
  );
}
