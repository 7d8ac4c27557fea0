import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { selectIsSignedIn } from '../store/session/selectors';
import type { AppThunk } from '../store/types';
import { useAppDispatch, useAppSelector } from './useAppStore';

/**
 * Returns a dispatch for subscription thunks. Without a session it opens Sign In first, and
 * dispatches the thunk on return to the calling screen, unless the user left without signing in.
 */
export function useSignedInDispatch(): (thunk: AppThunk<unknown>) => void {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const isSignedIn = useAppSelector(selectIsSignedIn);
  const deferredThunk = useRef<AppThunk<unknown> | null>(null);

  useFocusEffect(
    useCallback(() => {
      if (isSignedIn && deferredThunk.current) dispatch(deferredThunk.current);
      deferredThunk.current = null;
    }, [dispatch, isSignedIn]),
  );

  return (thunk) => {
    if (isSignedIn) {
      dispatch(thunk);
    } else {
      deferredThunk.current = thunk;
      navigation.navigate('SignIn', { reason: 'subscription' });
    }
  };
}
