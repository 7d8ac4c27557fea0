import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import type { AppRuntime } from '../store/createAppRuntime';

interface Restoration {
  status: 'pending' | 'restored' | 'failed';
  retryRestoration: () => void;
}

/** Tracks the loading of persisted state. */
export function useRestoration(runtime: AppRuntime): Restoration {
  const [status, setStatus] = useState<Restoration['status']>('pending');

  useEffect(() => {
    if (status !== 'pending') return;
    runtime.waitUntilRestored().then(
      () => setStatus('restored'),
      () => setStatus('failed'),
    );
  }, [runtime, status]);

  // iOS can launch the app in the background while storage is locked.
  useEffect(() => {
    if (status !== 'failed') return;
    const subscription = AppState.addEventListener('change', () => setStatus('pending'));
    return () => subscription.remove();
  }, [status]);

  return { status, retryRestoration: () => setStatus('pending') };
}
