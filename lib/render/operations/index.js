import {BRUSH_OPERATION_TYPES} from '../brushes';

/**
 * By `operation.type`. Coordinates are those of the layer. Each has `getBounds(operation, context)`
 * and either `record(canvas, operation, context)`, whose picture is cached, or the task
 * `draw(canvas, operation, view)`.
 */
export const OPERATION_TYPES = {...BRUSH_OPERATION_TYPES};
