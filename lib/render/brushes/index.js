import {brushOperationType} from './round-brush';

export {drawBrushSegments} from './round-brush';

export const BRUSH_OPERATION_TYPES = {brush: brushOperationType};
