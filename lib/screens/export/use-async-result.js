import {useEffect, useState} from 'react';

import {getUserMessage} from '../../runtime';

/** Returns `{value, errorMessage}` of the memoized `load(signal)`. The last result stays until the next is ready. */
export function useAsyncResult(load) {
  const [result, setResult] = useState({value: null, errorMessage: null});
  useEffect(() => {
    const controller = new AbortController();
    const {signal} = controller;
    load(signal).then(
      (value) => signal.aborted || setResult({value, errorMessage: null}),
      (error) =>
        signal.aborted ||
        setResult({
          value: null,
          errorMessage: getUserMessage(error, 'No preview is available.'),
        }),
    );
    return () => controller.abort();
  }, [load]);
  return result;
}
