import {getPhotoStore} from './photo-store';

/** Returns `createTool` for a tool whose behavior is the member of `methods` that `field` names. */
export function createMethodTool(field, methods) {
  return (editor) =>
    methods
      .find(({value}) => value === getPhotoStore(editor).getState()[field])
      .createTool(editor);
}
