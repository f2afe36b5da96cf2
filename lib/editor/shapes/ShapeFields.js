import {useStore} from 'zustand';

import {SliderField} from '../../components';
import {updateLayerParams} from '../../document';
import {formatLength, parseLength} from '../../geometry';
import {
  createEditHandlers,
  useDocumentUnits,
  useEditor,
} from '../editor-context';
import {createDrawingOptionsStore} from './drawing-options';

function getSliders({width, height}, units) {
  return {
    cornerRadius: {
      label: 'Corner radius',
      min: 0,
      max: Math.ceil(Math.min(width, height) / 2),
      formatValue: (pixels) => formatLength(pixels, units),
      parseValue: (text) => parseLength(text, units),
    },
    sideCount: {label: 'Sides', min: 3, max: 48, isInteger: true},
    pointCount: {label: 'Points', min: 3, max: 48, isInteger: true},
    innerRatio: {
      label: 'Inner radius',
      min: 1,
      max: 100,
      unit: '%',
      factor: 100,
    },
  };
}

/** Edits the parameters of `layers`, which are shapes of `kind`, and those of the next such shape. */
export default function ShapeFields({kind, layers}) {
  const editor = useEditor();
  const units = useDocumentUnits();
  const store = editor.getResource(createDrawingOptionsStore);
  const shapeParams = useStore(store, (options) => options.shapeParams);
  const params = layers[0]?.params ?? shapeParams[kind];
  const sliders = getSliders(layers[0]?.params ?? editor.getDocument(), units);

  return Object.keys(shapeParams[kind]).map((key) => {
    const {factor = 1, isInteger, ...sliderProps} = sliders[key];
    const getFields = (value) => ({
      [key]: isInteger ? Math.round(value) : value / factor,
    });
    const {onPreview, onCommit} = createEditHandlers(
      editor,
      sliderProps.label,
      (draft, value) =>
        layers.forEach(({id}) =>
          updateLayerParams(draft, {layerId: id, ...getFields(value)}),
        ),
    );
    function commitValue(value) {
      onCommit(value);
      store.setState({
        shapeParams: {
          ...shapeParams,
          [kind]: {...shapeParams[kind], ...getFields(value)},
        },
      });
    }
    return (
      <SliderField
        key={key}
        {...sliderProps}
        value={params[key] * factor}
        onPreview={onPreview}
        onCommit={commitValue}
      />
    );
  });
}
