import { useEffect, useState } from 'react';
import type { RoutePoint } from '../domain/route';
import { loadRoutePoints } from '../store/routes/thunks';
import { useAppDispatch } from './useAppStore';

interface LoadedPoints {
  points: RoutePoint[];
  isComplete: boolean;
}

/** Returns null while loading. A storage failure yields an incomplete route without points. */
export function useRoutePoints(routeId: string): LoadedPoints | null {
  const dispatch = useAppDispatch();
  const [loadedPoints, setLoadedPoints] = useState<LoadedPoints | null>(null);

  useEffect(() => {
    dispatch(loadRoutePoints(routeId)).then(setLoadedPoints, () =>
      setLoadedPoints({ points: [], isComplete: false }),
    );
  }, [dispatch, routeId]);

  return loadedPoints;
}
