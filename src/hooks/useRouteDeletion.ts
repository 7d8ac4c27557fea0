import { useCallback, useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { playHaptic, showToast } from '../components/ui';
import { deleteRoute, undoRouteDeletion } from '../store/routes/thunks';
import { useAppDispatch } from './useAppStore';

interface RouteDeletion {
  /** Resolves to false, after telling the user, if the route could not be deleted. */
  requestDeletion: (routeId: string) => Promise<boolean>;
  /** Restores the route deleted last. Null when there is nothing to restore. */
  undoDeletion: (() => Promise<void>) | null;
}

/** Shorter than the period for which the store keeps a deleted route. */
const UNDO_OFFER_DURATION_MS = 8000;

export function useRouteDeletion(): RouteDeletion {
  const dispatch = useAppDispatch();
  const [deletedRouteId, setDeletedRouteId] = useState<string | null>(null);

  useEffect(() => {
    if (deletedRouteId === null) return;
    const timeout = setTimeout(() => setDeletedRouteId(null), UNDO_OFFER_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [deletedRouteId]);

  const requestDeletion = useCallback(
    async (routeId: string) => {
      const isDeleted = await dispatch(deleteRoute(routeId));
      if (isDeleted) {
        playHaptic('medium');
        AccessibilityInfo.announceForAccessibility('Route deleted');
        setDeletedRouteId(routeId);
      } else {
        showToast('That route couldn’t be deleted. Please try again.', 'error');
      }
      return isDeleted;
    },
    [dispatch],
  );

  async function restoreRoute(routeId: string): Promise<void> {
    setDeletedRouteId(null);
    const isRestored = await dispatch(undoRouteDeletion(routeId));
    if (!isRestored) showToast('That route couldn’t be brought back.', 'error');
  }

  return {
    requestDeletion,
    undoDeletion: deletedRouteId === null ? null : () => restoreRoute(deletedRouteId),
  };
}
