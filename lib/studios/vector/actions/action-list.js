import {getEditableLayerIds} from '../../../editor';
import {getSelectedVectorLayers} from '../vector-style';
import ConvertStrokesDialog from './ConvertStrokesDialog';
import {hasBrushStrokes} from './convert-strokes';
import {
  convertToCurves,
  expandStrokes,
  joinLayers,
  releaseOperands,
} from './path-actions';

function hasOpenSubpath({params, payload}) {
  return (
    params.kind === 'line' ||
    (params.kind === 'path' && payload.subpaths.some(({isClosed}) => !isClosed))
  );
}

/** Returns the live boolean that `layers` consists of, or null. */
export function getSingleBoolean(layers) {
  return layers.length === 1 && layers[0].params.kind === 'boolean'
    ? layers[0]
    : null;
}

/** Returns `{label, icon, disabled, onPress}` for each conversion of the selection. */
export function getConversionActions(editor) {
  const layers = getSelectedVectorLayers(editor);
  const shapeLayers = layers.filter(({params}) => params.kind !== 'path');
  const strokedLayers = layers.filter(({params}) => params.stroke?.width > 0);
  const openLayers = layers.filter(hasOpenSubpath);
  const sketchLayer = getEditableLayerIds(editor)
    .map((id) => editor.getDocument().layers.get(id))
    .find(hasBrushStrokes);
  return [
    {
      label: 'Convert to curves',
      icon: 'vector-curve',
      disabled: shapeLayers.length === 0 && !sketchLayer,
      onPress: () =>
        shapeLayers.length > 0
          ? convertToCurves(editor, shapeLayers)
          : editor.openDialog(ConvertStrokesDialog, {layer: sketchLayer}),
    },
    {
      label: 'Expand stroke',
      icon: 'vector-polygon',
      disabled: strokedLayers.length === 0,
      onPress: () => expandStrokes(editor, strokedLayers),
    },
    {
      label: 'Join paths',
      icon: 'vector-link',
      disabled: openLayers.length < 2,
      onPress: () => joinLayers(editor, openLayers),
    },
    {
      label: 'Release shapes',
      icon: 'ungroup',
      disabled: !getSingleBoolean(layers),
      onPress: () => releaseOperands(editor, layers[0]),
    },
  ];
}
