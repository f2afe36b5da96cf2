import {parseColor} from '../../color';
import {createPersistentStore} from '../../stores';

/** An app resource with the current brush settings. */
export function createSketchStore({services}) {
  return createPersistentStore(services.keyValueStore, 'sketch', {
    brushId: 'round',
    size: 12,
    color: parseColor('#333333'),
  });
}
