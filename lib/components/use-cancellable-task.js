import {useCallback, useEffect, useRef, useState} from 'react';

import {CancellationError, getUserMessage} from '../runtime';

const IDLE_STATE = {isRunning: false, progress: 0, errorMessage: null};

/**
 * Tracks long work for a screen. `startTask(run)` calls `run({signal, onProgress})`, and resolves
 * to its result, or to null after a failure or cancellation. Unmounting cancels the work.
 */
export function useCancellableTask(defaultErrorMessage) {
  const [state, setState] = useState(IDLE_STATE);
  const controllerRef = useRef(null);
  const cancelTask = useCallback(() => controllerRef.current?.abort(), []);
  useEffect(() => cancelTask, [cancelTask]);

  const startTask = useCallback(
    async (run) => {
      controllerRef.current = new AbortController();
      setState({...IDLE_STATE, isRunning: true});
      const onProgress = (ratio) =>
        setState((current) =>
          Math.abs(ratio - current.progress) < 0.01
            ? current
            : {...current, progress: ratio},
        );
      try {
        const result = await run({
          signal: controllerRef.current.signal,
          onProgress,
        });
        setState(IDLE_STATE);
        return result;
      } catch (error) {
        setState({
          ...IDLE_STATE,
          errorMessage:
            error instanceof CancellationError
              ? null
              : getUserMessage(error, defaultErrorMessage),
        });
        return null;
      }
    },
    [defaultErrorMessage],
  );
  return {...state, startTask, cancelTask};
}
