import { millisecondsInMinute } from 'date-fns/constants';
import { useEffect, useState } from 'react';
import { Platform } from 'react-native';
import type { NoticeContent } from '../components/sharing/NoticeList';
import { useServices } from '../contexts/ServicesContext';
import type { StepPermission } from '../services/steps/StepSource';
import {
  selectActiveStride,
  selectIsBatteryTipDismissed,
  selectIsRecordingRoute,
} from '../store/stride/selectors';
import { dismissBatteryTip } from '../store/stride/thunks';
import { useAppDispatch, useAppSelector } from './useAppStore';
import { useDelayedFlag } from './useDelayedFlag';

function useBatteryTip(): NoticeContent | null {
  const dispatch = useAppDispatch();
  const isRecordingRoute = useAppSelector(selectIsRecordingRoute);
  const isDismissed = useAppSelector(selectIsBatteryTipDismissed);

  if (Platform.OS !== 'android' || !isRecordingRoute || isDismissed) return null;
  return {
    icon: 'battery-half',
    title: 'Keep your walk running',
    message:
      'Some phones stop apps to save power. In Settings, set Alongside’s battery use to Unrestricted.',
    action: { label: 'Got it', onPress: () => dispatch(dismissBatteryTip()) },
  };
}

/** A health store reports steps minutes late, and its users have not been asked for the pedometer. */
function usePedometerTip(): NoticeContent | null {
  const { stepSources, crashReporter } = useServices();
  const hasNoSteps = useAppSelector(selectActiveStride)?.steps === 0;
  const areStepsLate = useDelayedFlag(hasNoSteps, millisecondsInMinute);
  const [permission, setPermission] = useState<StepPermission | null>(null);
  const { pedometer } = stepSources;

  useEffect(() => {
    if (areStepsLate) pedometer.getPermission().then(setPermission, crashReporter.reportError);
  }, [areStepsLate, pedometer, crashReporter]);

  if (!areStepsLate || permission !== 'undetermined') return null;
  return {
    icon: 'footsteps',
    title: 'No steps yet',
    message: 'Health apps can be a few minutes behind. Allow motion access to see steps as you go.',
    action: {
      label: 'Count steps live',
      onPress: () => pedometer.requestPermission().then(setPermission, crashReporter.reportError),
    },
  };
}

export function useStrideTips(): NoticeContent[] {
  return [usePedometerTip(), useBatteryTip()].filter((tip) => tip !== null);
}
