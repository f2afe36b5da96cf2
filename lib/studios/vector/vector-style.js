import {getAncestorIds, getChildIds, updateLayerParams} from '../../document';
import {
  createDefaultStyle,
  createDrawingOptionsStore,
  createEditHandlers,
  getEditableLayerIds,
} from '../../editor';
import {createBounds} from '../../geometry';
import {getLayerFrame} from '../../render';
import {convertPaint, getTargetPaint} from './gradients';

function collectVectorLayers(document, layerIds) {
  return layerIds.flatMap((id) => {
    const layer = document.layers.get(id);
    if (layer.locked) return [];
    return layer.type === 'vector'
      ? [layer]
      : collectVectorLayers(document, getChildIds(document, id));
  });
}

/** Returns the unlocked vector layers of the selection and of the groups in it, bottom to top. */
export function getSelectedVectorLayers(editor) {
  return collectVectorLayers(editor.getDocument(), getEditableLayerIds(editor));
}

/** Returns the layer in whose style `layer` is drawn: the outermost live boolean around it, or itself. */
export function getStyleOwner(document, layer) {
  const ancestors = layer.maskSettings
    ? []
    : getAncestorIds(document, layer.id).map((id) => document.layers.get(id));
  return (
    ancestors.reverse().find(({params}) => params.kind === 'boolean') ?? layer
  );
}

export function getStyledLayers(editor) {
  return [
    ...new Set(
      getSelectedVectorLayers(editor).map((layer) =>
        getStyleOwner(editor.getDocument(), layer),
      ),
    ),
  ];
}

/** Returns the field of a VectorStyle that gives its 'fill' or 'stroke' the `paint`, which can be null. */
export function getPaintFields(editor, style, target, paint) {
  if (target === 'fill') return {fill: paint};
  return {
    stroke: paint && {
      ...(style.stroke ?? createDefaultStyle(editor.getDocument()).stroke),
      paint,
    },
  };
}

/** Returns the 'fill' or 'stroke' paint of a VectorStyle, converted to `type`. A gradient spans `layer`. */
export function convertStylePaint(
  editor,
  {layer, style = layer.params, target, type},
) {
  return convertPaint(getTargetPaint(style, target), {
    type,
    defaultColor: getTargetPaint(
      createDefaultStyle(editor.getDocument()),
      target,
    ).color,
    frame:
      (layer && getLayerFrame(editor.context, layer)) ??
      createBounds(0, 0, 1, 1),
  });
}

function isSolidOrNone(paint) {
  return !paint || paint.type === 'solid';
}

/** Makes `fields` the style of new layers. A gradient or pattern fits only its own layer, so it is not kept. */
function updateDefaultStyle(editor, fields) {
  const store = editor.getResource(createDrawingOptionsStore);
  if (isSolidOrNone(fields.fill) && isSolidOrNone(fields.stroke?.paint))
    store.setState({style: {...store.getState().style, ...fields}});
}

/**
 * Returns `{onPreview, onCommit}` for a control that changes the style of `layers` and of new layers.
 * `getFields(style, value, layer)` returns the changed fields. Without `layers`, it receives no layer.
 */
export function createStyleHandlers(editor, layers, action, getFields) {
  const {onPreview, onCommit} = createEditHandlers(
    editor,
    action,
    (draft, value) =>
      layers.forEach((layer) =>
        updateLayerParams(draft, {
          layerId: layer.id,
          ...getFields(layer.params, value, layer),
        }),
      ),
  );
  return {
    onPreview,
    onCommit(value) {
      const style =
        layers[0]?.params ??
        editor.getResource(createDrawingOptionsStore).getState().style;
      onCommit(value);
      updateDefaultStyle(editor, getFields(style, value, layers[0]));
    },
  };
}
