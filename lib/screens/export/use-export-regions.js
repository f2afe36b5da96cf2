import {useCallback} from 'react';

import {listExportRegions} from '../../formats';
import {useAsyncResult} from './use-async-result';

/** Returns `{regions, errorMessage}` for resolved export options. `regions` is empty at first. */
export function useExportRegions(
  {context, store},
  {layerIds, pageFrom, pageTo, asSpreads},
) {
  // The form copies its arrays on every change, whereas the editor's keeps its identity.
  const selectedIds = layerIds && store.getState().selectedLayerIds;
  const {value, errorMessage} = useAsyncResult(
    useCallback(
      (signal) =>
        listExportRegions(
          context,
          {layerIds: selectedIds, pageFrom, pageTo, asSpreads},
          signal,
        ),
      [context, selectedIds, pageFrom, pageTo, asSpreads],
    ),
  );
  return {regions: value ?? [], errorMessage};
}
