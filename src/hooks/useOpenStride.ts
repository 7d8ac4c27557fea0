import { useNavigation } from '@react-navigation/native';
import { startStride } from '../store/stride/thunks';
import { useAppDispatch } from './useAppStore';

/** Returns a handler that opens the Stride screen, after starting a stride if none is running. */
export function useOpenStride(): () => void {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  return () => {
    void dispatch(startStride());
    navigation.navigate('Stride');
  };
}
