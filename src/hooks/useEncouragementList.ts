import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import type { Encouragement } from '../domain/encouragements';
import { selectIsForeground } from '../store/connection/selectors';
import {
  selectEncouragements,
  selectUnreadEncouragementCount,
} from '../store/encouragements/selectors';
import { markEncouragementsRead } from '../store/encouragements/thunks';
import { useAppDispatch, useAppSelector } from './useAppStore';

/** Returns the encouragements, and marks them read while the calling screen is visible. */
export function useEncouragementList(): Encouragement[] {
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const isForeground = useAppSelector(selectIsForeground);
  const unreadCount = useAppSelector(selectUnreadEncouragementCount);

  useEffect(() => {
    if (isFocused && isForeground && unreadCount > 0) dispatch(markEncouragementsRead());
  }, [dispatch, isFocused, isForeground, unreadCount]);

  return useAppSelector(selectEncouragements);
}
