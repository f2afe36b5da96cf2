import {useStore} from 'zustand';

import {IconButton, Label, Select} from '../../../components';
import {
  ColorButton,
  DrawingToggle,
  deleteStop,
  updateStop,
  useEditor,
  useEditorState,
} from '../../../editor';
import {GRADIENT_TYPE_OPTIONS, isGradient} from '../gradients';
import {convertStylePaint} from '../vector-style';
import {createGradientToolStore, getGradientTarget} from './gradient-tool';

const TARGET_OPTIONS = [
  {value: 'fill', label: 'Fill'},
  {value: 'stroke', label: 'Stroke'},
];

export default function GradientOptions() {
  const editor = useEditor();
  const store = editor.getResource(createGradientToolStore);
  const options = useStore(store);
  const layer = useEditorState(() => getGradientTarget(editor)?.layer);
  if (!layer)
    return (
      <Label variant="caption">
        Drag across a shape to give it a gradient.
      </Label>
    );

  const {paint, onCommit} = getGradientTarget(editor);
  const stopIndex =
    isGradient(paint) && Math.min(options.stopIndex, paint.stops.length - 1);

  function selectTarget(target) {
    store.setState({target, stopIndex: 0});
    editor.requestFrame();
  }

  function selectType(type) {
    store.setState({type});
    onCommit(convertStylePaint(editor, {layer, target: options.target, type}));
  }

  return (
    <>
      <Select
        label="Apply to"
        value={options.target}
        options={TARGET_OPTIONS}
        onChange={selectTarget}
      />
      <Select
        label="Gradient type"
        value={isGradient(paint) ? paint.type : options.type}
        options={GRADIENT_TYPE_OPTIONS}
        onChange={selectType}
      />
      {isGradient(paint) ? (
        <>
          <ColorButton
            label="Stop color"
            hasAlpha
            color={paint.stops[stopIndex].color}
            onChange={(color) =>
              onCommit(updateStop(paint, stopIndex, {color}))
            }
          />
          <IconButton
            icon="trash-can-outline"
            label="Delete stop"
            disabled={paint.stops.length <= 2}
            onPress={() => onCommit(deleteStop(paint, stopIndex))}
          />
          <DrawingToggle name="usesAngleSteps" />
        </>
      ) : (
        <Label variant="caption">Drag across the shape.</Label>
      )}
    </>
  );
}
