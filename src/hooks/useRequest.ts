import { useCallback, useRef, useState } from 'react';

import { ApiError } from '../api/ApiError';
import { playHaptic } from '../components/ui';
import { useServices } from '../contexts/ServicesContext';
import type { AppThunk } from '../store/types';
import { describeError } from './describeError';
import { useAppDispatch } from './useAppStore';

interface RequestState {
  isPending: boolean;
  errorMessage: string | undefined;
  /** Dispatches `thunk` unless one is pending, and resolves to whether it succeeded. */
  sendRequest: (thunk: AppThunk<Promise<unknown>>) => Promise<boolean>;
  clearError: () => void;
}

/** Tracks a request that the user started and waits for. */
export function useRequest(): RequestState {
  const dispatch = useAppDispatch();
  const { crashReporter } = useServices();
  const [isPending, setIsPending] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string>();
  // State alone would let a second submission through before the next render.
  const isInFlight = useRef(false);

  const sendRequest = useCallback<RequestState['sendRequest']>(
    async (thunk) => {
      if (isInFlight.current) return false;
      isInFlight.current = true;
      setIsPending(true);
      setErrorMessage(undefined);
      try {
        await dispatch(thunk);
        return true;
      } catch (error) {
        if (!(error instanceof ApiError)) crashReporter.reportError(error);
        playHaptic('error');
        setErrorMessage(describeError(error));
        return false;
      } finally {
        isInFlight.current = false;
        setIsPending(false);
      }
    },
    [crashReporter, dispatch],
  );

  return { isPending, errorMessage, sendRequest, clearError: () => setErrorMessage(undefined) };
}
