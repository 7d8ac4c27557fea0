import { useEffect } from 'react';
import { AppState, type AppStateStatus } from 'react-native';
import { appBackgrounded, appForegrounded } from '../store/events';
import { useAppDispatch } from './useAppStore';

/** Dispatches an event on each change between foreground and background. */
export function useAppStateEvents(): void {
  const dispatch = useAppDispatch();
  useEffect(() => {
    // iOS also mounts the component tree when it launches the app for a background task.
    let wasForeground = false;
    function handleStatus(status: AppStateStatus): void {
      const isForeground = status !== 'background';
      if (isForeground === wasForeground) return;
      wasForeground = isForeground;
      dispatch(isForeground ? appForegrounded() : appBackgrounded());
    }
    handleStatus(AppState.currentState);
    const subscription = AppState.addEventListener('change', handleStatus);
    return () => subscription.remove();
  }, [dispatch]);
}
