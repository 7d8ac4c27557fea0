import { useState, type ReactElement } from 'react';

import { ChoiceRow } from '../components/account/ChoiceRow';
import { ProfileCard } from '../components/account/ProfileCard';
import { STEP_SOURCE_NAMES } from '../components/account/stepSources';
import { formatDaysLeft } from '../components/plus/labels';
import { NoticeList } from '../components/sharing/NoticeList';
import {
  ConfirmSheet,
  ListRow,
  ListSection,
  SafetyDisclaimer,
  Screen,
  showToast,
  Text,
} from '../components/ui';
import { useServices } from '../contexts/ServicesContext';
import type { Weekday } from '../domain/dates';
import type { Entitlement } from '../domain/entitlement';
import { formatNumber, type Units } from '../domain/formatNumbers';
import { useAppDispatch, useAppSelector } from '../hooks/useAppStore';
import { useLocationNotices } from '../hooks/useLocationNotices';
import type { RootScreenProps } from '../navigation/types';
import { selectCurrentTime } from '../store/clock/slice';
import { selectEntitlement } from '../store/entitlement/selectors';
import { selectPartner } from '../store/partner/selectors';
import { selectProfile } from '../store/profile/selectors';
import { unitsChosen, weekStartChosen } from '../store/profile/slice';
import { selectAccountAddress, selectIsSignedIn } from '../store/session/selectors';
import { signOut } from '../store/session/thunks';

const UNIT_OPTIONS: { value: Units; label: string }[] = [
  { value: 'metric', label: 'Kilometres' },
  { value: 'imperial', label: 'Miles' },
];

/** Every first weekday that some locale uses. */
const WEEK_START_OPTIONS: { value: Weekday; label: string }[] = [
  { value: 1, label: 'Monday' },
  { value: 0, label: 'Sunday' },
  { value: 6, label: 'Saturday' },
  { value: 5, label: 'Friday' },
];

function describeEntitlement(entitlement: Entitlement | null, currentTime: number): string {
  switch (entitlement?.source) {
    case 'own':
      return 'You’re subscribed';
    case 'partner':
      return 'Unlocked by partner';
    case 'preview':
      return `Free preview · ${formatDaysLeft(entitlement.expiresAt - currentTime)}`;
    default:
      return 'One subscription covers you both';
  }
}

function describeSignOut(partnerName: string | undefined, entitlement: Entitlement | null): string {
  const hasAccountPlus = entitlement !== null && entitlement.source !== 'preview';
  return [
    partnerName && `Location sharing stops, and ${partnerName} gets no new steps.`,
    hasAccountPlus && 'Plus comes back when you sign in again.',
    'Your steps keep counting on this phone.',
  ]
    .filter(Boolean)
    .join(' ');
}

export function AccountScreen({ navigation }: RootScreenProps<'Account'>): ReactElement {
  const dispatch = useAppDispatch();
  const { config } = useServices();
  const profile = useAppSelector(selectProfile);
  const isSignedIn = useAppSelector(selectIsSignedIn);
  const address = useAppSelector(selectAccountAddress);
  const partnerName = useAppSelector((state) => selectPartner(state)?.displayName);
  const entitlement = useAppSelector(selectEntitlement);
  const currentTime = useAppSelector(selectCurrentTime);
  const notices = useLocationNotices();
  const [isConfirmingSignOut, setIsConfirmingSignOut] = useState(false);

  return (
    <Screen title="Account" onBack={navigation.goBack}>
      <ProfileCard
        isSignedIn={isSignedIn}
        displayName={profile.displayName}
        address={address}
        onEditName={() => navigation.navigate('DisplayName')}
        onSignIn={() => navigation.navigate('SignIn')}
      />
      <ListSection>
        <ListRow
          icon="sparkles"
          tone="plus"
          title="Alongside Plus"
          description={describeEntitlement(entitlement, currentTime)}
          onPress={() => navigation.navigate('Plus')}
        />
      </ListSection>
      <ListSection title="Walking">
        <ListRow
          icon="flag"
          tone="self"
          title="Goals"
          value={`${formatNumber(profile.dailyGoal)} a day`}
          onPress={() => navigation.navigate('Goals')}
        />
        <ListRow
          icon="footsteps"
          tone="self"
          title="Step source"
          value={STEP_SOURCE_NAMES[profile.stepSource]}
          onPress={() => navigation.navigate('StepSource')}
        />
        <ChoiceRow
          icon="resize"
          title="Units"
          options={UNIT_OPTIONS}
          value={profile.units}
          onChange={(units) => dispatch(unitsChosen(units))}
        />
        <ChoiceRow
          icon="calendar-clear"
          title="Week starts"
          options={WEEK_START_OPTIONS}
          value={profile.weekStartsOn}
          onChange={(weekday) => dispatch(weekStartChosen(weekday))}
        />
      </ListSection>
      <ListSection title="Together">
        <ListRow
          icon="people"
          tone="partner"
          title="Pairing"
          value={isSignedIn ? (partnerName ?? 'Not paired') : undefined}
          onPress={() => navigation.navigate('Pairing')}
        />
        <ListRow
          icon="shield-checkmark"
          tone="partner"
          title="Sharing"
          onPress={() => navigation.navigate('SharingSettings')}
        />
        <ListRow
          icon="notifications"
          tone="partner"
          title="Notifications"
          onPress={() => navigation.navigate('NotificationSettings')}
        />
      </ListSection>
      <ListSection title="Data and privacy">
        <ListRow
          icon="download"
          title="Your data"
          onPress={() => navigation.navigate('YourData')}
        />
        <ListRow
          icon="lock-closed"
          title="Privacy"
          onPress={() => navigation.navigate('Privacy')}
        />
      </ListSection>
      {isSignedIn && (
        <ListSection>
          <ListRow icon="log-out" title="Sign out" onPress={() => setIsConfirmingSignOut(true)} />
          <ListRow
            icon="trash"
            tone="danger"
            title="Delete account"
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        </ListSection>
      )}
      {/* An unconfirmed sign-out is reported where its button was. */}
      {!isSignedIn && <NoticeList notices={notices} />}
      <SafetyDisclaimer />
      <Text variant="caption" color="textSecondary" align="center">
        Version {config.version}
      </Text>
      <ConfirmSheet
        isVisible={isConfirmingSignOut}
        title="Sign out?"
        message={describeSignOut(partnerName, entitlement)}
        confirmLabel="Sign out"
        onCancel={() => setIsConfirmingSignOut(false)}
        onConfirm={() => {
          setIsConfirmingSignOut(false);
          void dispatch(signOut());
          showToast('Signed out on this phone.', 'success');
        }}
      />
    </Screen>
  );
}
