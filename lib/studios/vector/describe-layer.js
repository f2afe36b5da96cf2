import {BOOLEAN_OPERATION_LABELS} from '../../document';
import {SHAPES, countNodes} from '../../geometry';

export function describeVectorLayer({type, params, payload}) {
  if (type !== 'vector') return null;
  if (params.kind === 'path')
    return `Path, ${countNodes(payload.subpaths)} nodes`;
  return params.kind === 'boolean'
    ? `Live ${BOOLEAN_OPERATION_LABELS[params.operation].toLowerCase()}`
    : SHAPES[params.kind].label;
}
