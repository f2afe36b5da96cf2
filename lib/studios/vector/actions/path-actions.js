import {
  BOOLEAN_OPERATION_LABELS,
  createBooleanLayer,
  createGroupRecipes,
  createUngroupRecipes,
  deleteLayers,
  expandStroke,
  getChildIds,
  getContainerMatrix,
  getLayerMatrix,
  setSubpaths,
  transformPaint,
  updateLayer,
  updateLayerParams,
} from '../../../document';
import {
  getMatrixScale,
  invertMatrix,
  joinOpenSubpaths,
  multiplyMatrices,
  transformSubpaths,
} from '../../../geometry';
import {getVectorSubpaths, outlineStroke} from '../../../render';
import {UserError} from '../../../runtime';

// In these functions, `layers` are vector layers from bottom to top.

/** Returns the VectorStyle that looks the same on geometry to which `matrix` was applied. */
function transformStyle(matrix, {fill, stroke}) {
  const scale = getMatrixScale(matrix);
  return {
    fill: transformPaint(matrix, fill),
    stroke: stroke && {
      ...stroke,
      paint: transformPaint(matrix, stroke.paint),
      width: stroke.width * scale,
      dashes: stroke.dashes.map((length) => length * scale),
      dashOffset: stroke.dashOffset * scale,
    },
  };
}

/** Makes `layers` the operands of a live boolean, which takes the style of the bottom one. */
export function combineLayers(editor, layers, operation) {
  const document = editor.getDocument();
  const matrix = multiplyMatrices(
    invertMatrix(getContainerMatrix(document, layers.at(-1))),
    getLayerMatrix(document, layers[0].id),
  );
  const group = createBooleanLayer({
    operation,
    opacity: layers[0].opacity,
    ...transformStyle(matrix, layers[0].params),
  });
  if (
    editor.execute(
      group.name,
      ...createGroupRecipes({layerIds: layers.map(({id}) => id), group}),
    )
  )
    editor.selectLayers([group.id]);
}

/** A layer that is still named after its operation is renamed too. */
export function setBooleanOperation(
  editor,
  {id: layerId, name, params},
  operation,
) {
  const label = BOOLEAN_OPERATION_LABELS[operation];
  editor.execute(label, (draft) => {
    updateLayerParams(draft, {layerId, operation});
    if (name === BOOLEAN_OPERATION_LABELS[params.operation])
      updateLayer(draft, {layerId, name: label});
  });
}

export function releaseOperands(editor, {id: layerId}) {
  const operandIds = getChildIds(editor.getDocument(), layerId);
  const isReleased = editor.execute(
    'Release shapes',
    (draft) => updateLayer(draft, {layerId, opacity: 1}),
    ...createUngroupRecipes({layerId}),
  );
  if (isReleased) editor.selectLayers(operandIds);
}

export function convertToCurves(editor, layers) {
  editor.execute('Convert to curves', (draft) =>
    layers.forEach((layer) => {
      const subpaths = getVectorSubpaths(layer, editor.context);
      if (subpaths.length === 0)
        throw new UserError(`“${layer.name}” is empty, so it has no curves.`);
      setSubpaths(draft, {layerId: layer.id, subpaths});
    }),
  );
}

export function expandStrokes(editor, layers) {
  editor.execute('Expand stroke', (draft) =>
    layers.forEach((layer) => {
      const subpaths = getVectorSubpaths(layer, editor.context);
      expandStroke(draft, {
        layerId: layer.id,
        subpaths,
        outline: outlineStroke(editor.context.Skia, {
          ...layer.params,
          subpaths,
        }),
      });
    }),
  );
}

/** Merges `layers` into the bottom one, and connects their nearest open ends. */
export function joinLayers(editor, layers) {
  const document = editor.getDocument();
  const [layerId, ...otherIds] = layers.map(({id}) => id);
  const inverseMatrix = invertMatrix(getLayerMatrix(document, layerId));
  const subpaths = layers.flatMap((layer) =>
    transformSubpaths(
      multiplyMatrices(inverseMatrix, getLayerMatrix(document, layer.id)),
      getVectorSubpaths(layer, editor.context),
    ),
  );
  editor.execute('Join paths', (draft) => {
    setSubpaths(draft, {layerId, subpaths: joinOpenSubpaths(subpaths)});
    deleteLayers(draft, {layerIds: otherIds});
  });
}
