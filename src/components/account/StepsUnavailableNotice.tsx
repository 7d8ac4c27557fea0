import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import type { CountSource } from '../../domain/days';
import { Notice } from '../ui';

interface StepsUnavailableNoticeProps {
  source: CountSource;
  /** The phone lacks the source, as opposed to the user having refused access. */
  isMissing: boolean;
  onOpenSettings: () => void;
}

interface Help {
  message: string;
  actionLabel?: string;
}

const OPEN_SETTINGS = 'Open Settings';

function getHelp(source: CountSource, isMissing: boolean): Help {
  const isAndroid = Platform.OS === 'android';
  if (isMissing) {
    return source === 'health' && isAndroid
      ? { message: 'Health Connect is missing or out of date.', actionLabel: 'Get Health Connect' }
      : { message: 'This phone can’t count steps this way. Try the other source.' };
  }
  if (source === 'pedometer') {
    const permissionName = isAndroid ? 'Physical activity' : 'Motion & Fitness';
    return { message: `Allow ${permissionName} for Alongside.`, actionLabel: OPEN_SETTINGS };
  }
  return {
    message: isAndroid
      ? 'In Health Connect, open App permissions and let Alongside read Steps.'
      : 'In Health, tap your picture, then Apps, and let Alongside read Steps.',
    actionLabel: OPEN_SETTINGS,
  };
}

export function StepsUnavailableNotice({
  source,
  isMissing,
  onOpenSettings,
}: StepsUnavailableNoticeProps): ReactElement {
  const { message, actionLabel } = getHelp(source, isMissing);
  return (
    <Notice
      tone="warning"
      icon="footsteps-outline"
      title="Steps unavailable"
      message={message}
      action={actionLabel ? { label: actionLabel, onPress: onOpenSettings } : undefined}
    />
  );
}
