import { useCallback, useSyncExternalStore } from 'react';
import { useServices } from '../contexts/ServicesContext';
import { formatElapsedTime } from '../domain/formatTimes';
import { calculateElapsedMs } from '../domain/stride';
import { selectStrideTimer } from '../store/stride/selectors';
import { useAppSelector } from './useAppStore';

/** Below one second, so that timer drift never skips a reading. */
const POLL_INTERVAL_MS = 250;

/**
 * Returns the stride's time as "08:32", or null if no stride is running. The calling component
 * re-renders once a second, so it should be a leaf.
 */
export function useElapsedTime(): string | null {
  const { clock } = useServices();
  const timer = useAppSelector(selectStrideTimer);
  const isRunning = timer !== null && timer.resumedAt !== null;

  const subscribeToTicks = useCallback(
    (onTick: () => void) => {
      const interval = isRunning ? setInterval(onTick, POLL_INTERVAL_MS) : undefined;
      return () => clearInterval(interval);
    },
    [isRunning],
  );

  return useSyncExternalStore(
    subscribeToTicks,
    () => timer && formatElapsedTime(calculateElapsedMs(timer, clock.getTime())),
  );
}
