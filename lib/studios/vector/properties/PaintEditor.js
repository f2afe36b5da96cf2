import {View} from 'react-native';

import {Label, SegmentedControl} from '../../../components';
import {createSolidPaint} from '../../../document';
import {ColorButton, GradientStops, useEditor} from '../../../editor';
import {createGradientToolStore, gradientTool} from '../gradient-tool';
import {GRADIENT_TYPE_OPTIONS, getTargetPaint, isGradient} from '../gradients';
import {convertStylePaint, getPaintFields} from '../vector-style';
import {useVectorStyle} from './use-vector-style';

const SOLID_TYPE_OPTIONS = [
  {value: 'none', label: 'None'},
  {value: 'solid', label: 'Solid'},
];

const styles = {
  editor: {gap: 8},
};

/** Edits the paint of the 'fill' or 'stroke' of the selection. */
export default function PaintEditor({target, label}) {
  const editor = useEditor();
  const {layers, style, createHandlers} = useVectorStyle();
  const paint = getTargetPaint(style, target);
  const createPaintHandlers = (getPaint) =>
    createHandlers(label, (layerStyle, value, layer) =>
      getPaintFields(editor, layerStyle, target, getPaint(value, layer)),
    );
  const convertToType = (type, layer) =>
    convertStylePaint(editor, {
      layer,
      style: layer?.params ?? style,
      target,
      type,
    });

  function showGradientHandles() {
    editor
      .getResource(createGradientToolStore)
      .setState({target, stopIndex: 0});
    editor.closePanel();
    const {tools} = editor.store.getState().studio;
    editor.selectTool(
      tools.find(({id}) => id === gradientTool.id) ?? gradientTool,
    );
  }

  return (
    <View role="group" aria-label={label} style={styles.editor}>
      <SegmentedControl
        value={paint?.type ?? 'none'}
        options={
          layers.length > 0
            ? [...SOLID_TYPE_OPTIONS, ...GRADIENT_TYPE_OPTIONS]
            : SOLID_TYPE_OPTIONS
        }
        onChange={createPaintHandlers(convertToType).onCommit}
      />
      {paint?.type === 'solid' && (
        <ColorButton
          label={`${label} color`}
          hasAlpha
          color={paint.color}
          onChange={createPaintHandlers(createSolidPaint).onCommit}
        />
      )}
      {paint?.type === 'pattern' && (
        <Label variant="caption">
          An imported pattern. Choose a type above to replace it.
        </Label>
      )}
      {isGradient(paint) && (
        <GradientStops
          gradient={paint}
          onEditOnCanvas={showGradientHandles}
          {...createPaintHandlers(({type, stops}, layer) => ({
            ...convertToType(type, layer),
            stops,
          }))}
        />
      )}
    </View>
  );
}
