import {SegmentedControl} from '../../../components';
import MethodSelect from '../MethodSelect';
import {usePhotoState} from '../photo-store';
import {SELECTION_METHODS} from './selection-tools';

const MODES = [
  {value: 'new', label: 'New selection', icon: 'square-outline'},
  {value: 'add', label: 'Add to selection', icon: 'vector-union'},
  {
    value: 'subtract',
    label: 'Subtract from selection',
    icon: 'vector-difference-ba',
  },
  {
    value: 'intersect',
    label: 'Intersect with selection',
    icon: 'vector-intersection',
  },
];

export default function SelectionOptions() {
  const [{selectionMode}, setState] = usePhotoState();
  return (
    <>
      <MethodSelect
        label="Selection method"
        field="selectionMethod"
        methods={SELECTION_METHODS}
      />
      <SegmentedControl
        hidesLabels
        value={selectionMode}
        options={MODES}
        onChange={(value) => setState({selectionMode: value})}
      />
    </>
  );
}
