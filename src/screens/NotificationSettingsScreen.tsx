import type { ReactElement } from 'react';
import { ListSection, Notice, PlusBadge, Screen, SwitchRow } from '../components/ui';
import { useServices } from '../contexts/ServicesContext';
import { useAppDispatch, useAppSelector } from '../hooks/useAppStore';
import type { RootScreenProps } from '../navigation/types';
import { selectHasPlus } from '../store/entitlement/selectors';
import {
  selectNotificationPermission,
  selectNotificationPreferences,
} from '../store/notifications/selectors';
import type { NotificationGroup } from '../store/notifications/slice';
import {
  requestNotificationPermission,
  setNotificationPreference,
} from '../store/notifications/thunks';

interface SwitchProps {
  value: boolean;
  onValueChange: (isEnabled: boolean) => void;
}

export function NotificationSettingsScreen({
  navigation,
}: RootScreenProps<'NotificationSettings'>): ReactElement {
  const dispatch = useAppDispatch();
  const { notifications } = useServices();
  const permission = useAppSelector(selectNotificationPermission);
  const preferences = useAppSelector(selectNotificationPreferences);
  const hasPlus = useAppSelector(selectHasPlus);

  function getSwitchProps(group: NotificationGroup): SwitchProps {
    if (group === 'goalProgress' && !hasPlus) {
      return { value: false, onValueChange: () => navigation.navigate('Plus') };
    }
    return {
      value: preferences[group],
      onValueChange: (isEnabled) => void dispatch(setNotificationPreference(group, isEnabled)),
    };
  }

  return (
    <Screen title="Notifications" onBack={navigation.goBack}>
      {permission === 'denied' && (
        <Notice
          tone="warning"
          icon="notifications-off-outline"
          title="Notifications are blocked"
          message="Your phone’s settings block them for Alongside. Encouragements still appear in Together."
          action={{ label: 'Open Settings', onPress: () => void notifications.openSettings() }}
        />
      )}
      {permission === 'undetermined' && (
        <Notice
          tone="partner"
          icon="notifications-outline"
          title="Notifications aren’t on yet"
          message="Your phone will ask first. You’ll only get the ones you choose below."
          action={{
            label: 'Turn on notifications',
            onPress: () => void dispatch(requestNotificationPermission()),
          }}
        />
      )}
      <ListSection title="From your partner">
        <SwitchRow
          title="Encouragements"
          description="A cheer, or an invitation to walk"
          {...getSwitchProps('encouragements')}
        />
        <SwitchRow
          title="Arrivals"
          description="When they tap Arrive on a shared walk"
          {...getSwitchProps('arrivals')}
        />
        <SwitchRow
          title="Pairing"
          description="Requests and confirmations"
          {...getSwitchProps('pairing')}
        />
      </ListSection>
      <ListSection
        title="From Alongside"
        footnote="Reminders about a running walk or your own location sharing are always sent. No notification ever includes a location."
      >
        <SwitchRow
          title="Goal progress"
          description="At 80% and 100% of your goal, and when your partner meets theirs"
          badge={!hasPlus && <PlusBadge />}
          {...getSwitchProps('goalProgress')}
        />
        <SwitchRow
          title="Plus updates"
          description="Before your preview ends, and if Precise sharing stops"
          {...getSwitchProps('plus')}
        />
      </ListSection>
    </Screen>
  );
}
