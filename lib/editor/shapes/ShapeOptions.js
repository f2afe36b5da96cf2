import {useStore} from 'zustand';

import {IconButton, SegmentedControl} from '../../components';
import {SHAPES} from '../../geometry';
import {useEditor} from '../editor-context';
import {SnappingToggle} from '../selection';
import DrawingToggle from './DrawingToggle';
import ShapePanel from './ShapePanel';
import {createDrawingOptionsStore} from './drawing-options';

const SHAPE_OPTIONS = Object.entries({
  rectangle: 'rectangle-outline',
  ellipse: 'circle-outline',
  polygon: 'hexagon-outline',
  star: 'star-outline',
  line: 'vector-line',
}).map(([value, icon]) => ({value, icon, label: SHAPES[value].label}));

export default function ShapeOptions() {
  const editor = useEditor();
  const store = editor.getResource(createDrawingOptionsStore);
  const kind = useStore(store, ({shapeKind}) => shapeKind);
  return (
    <>
      <SegmentedControl
        hidesLabels
        value={kind}
        options={SHAPE_OPTIONS}
        onChange={(shapeKind) => store.setState({shapeKind})}
      />
      <DrawingToggle
        name={kind === 'line' ? 'usesAngleSteps' : 'keepsProportions'}
      />
      <SnappingToggle />
      <IconButton
        icon="cog-outline"
        label="Shape settings"
        onPress={() => editor.openPanel(ShapePanel)}
      />
    </>
  );
}
