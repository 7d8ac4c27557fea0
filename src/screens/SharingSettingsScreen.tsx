import { useState, type ReactElement } from 'react';
import { ContinuousSheet } from '../components/sharing/ContinuousSheet';
import { canRevokeLocation, type SharingSummary } from '../components/sharing/describeSharing';
import { LevelOptions } from '../components/sharing/LevelOptions';
import { LiveRouteSwitch } from '../components/sharing/LiveRouteSwitch';
import { NoticeList } from '../components/sharing/NoticeList';
import { LEVEL_APPEARANCES, PENDING_UPGRADE_LABEL } from '../components/sharing/sharingLevels';
import {
  Button,
  Card,
  ConfirmSheet,
  EmptyState,
  ListRow,
  ListSection,
  Notice,
  PlusBadge,
  Row,
  RowLabel,
  Screen,
  showToast,
  Strong,
  SwitchRow,
  Text,
} from '../components/ui';
import { useAppDispatch, useAppSelector } from '../hooks/useAppStore';
import { useConsentChange } from '../hooks/useConsentChange';
import { useContinuousSharing } from '../hooks/useContinuousSharing';
import { useLocationNotices } from '../hooks/useLocationNotices';
import { usePairingPrompt } from '../hooks/usePairingPrompt';
import { useSharingSummary } from '../hooks/useSharingSummary';
import { useStrideLevelOptions } from '../hooks/useStrideLevelOptions';
import type { RootScreenProps } from '../navigation/types';
import {
  selectConsent,
  selectIsHidingStepsPending,
  selectSharingStatus,
} from '../store/consent/selectors';
import { revokeLocation, setLiveRoute, setShareSteps } from '../store/consent/thunks';
import { selectHasPlus } from '../store/entitlement/selectors';
import { endPairing } from '../store/pairing/thunks';
import { selectProfile } from '../store/profile/selectors';

interface SectionProps {
  partnerName: string;
}

const UNPAIRED_CONTENT = {
  icon: 'shield-checkmark',
  title: 'You’re not paired',
  message:
    'Once you pair with someone you trust, you choose here what they can see. Location starts off.',
} as const;

function VisibilityNotice({ summary }: { summary: SharingSummary }): ReactElement {
  const { partnerName, visibleData, locationNote, icon } = summary;
  const message = (
    <>
      <Strong>Right now {partnerName} sees</Strong> {visibleData ?? 'only your name'}.{'\n'}
      {locationNote}
    </>
  );
  return <Notice icon={icon} tone="partner" message={message} />;
}

function StepSharingSection(): ReactElement {
  const changeConsent = useConsentChange();
  const { shareSteps } = useAppSelector(selectConsent);
  const isHidingPending = useAppSelector(selectIsHidingStepsPending);
  const isSharingPending = useAppSelector(selectSharingStatus).pendingUpgrade?.shareSteps === true;

  function getDescription(): string {
    if (isSharingPending) return PENDING_UPGRADE_LABEL;
    return isHidingPending
      ? 'Still visible until this goes through'
      : 'Daily steps, goal and couple streak';
  }

  return (
    <ListSection>
      <SwitchRow
        title="Share step progress"
        description={getDescription()}
        value={shareSteps || isSharingPending}
        onValueChange={(value) => changeConsent(setShareSteps(value))}
      />
    </ListSection>
  );
}

function StrideLevelSection({ partnerName }: SectionProps): ReactElement {
  const changeConsent = useConsentChange();
  const { optionsProps, isStrideRunning, permissionNotice } = useStrideLevelOptions();
  const status = useAppSelector(selectSharingStatus);

  return (
    <Card>
      <Row>
        <RowLabel
          title="Stride location"
          description={
            isStrideRunning
              ? 'For the walk you’re on. The next one starts at Off.'
              : 'Every walk starts at Off. Pick the level to offer as a one-tap shortcut on your next one.'
          }
        />
      </Row>
      <LevelOptions {...optionsProps} />
      {permissionNotice && <Notice {...permissionNotice} />}
      {status.mode === 'stride' && (
        <LiveRouteSwitch
          partnerName={partnerName}
          status={status}
          onValueChange={(liveRoute) => changeConsent(setLiveRoute(liveRoute))}
        />
      )}
    </Card>
  );
}

function ContinuousSection({ partnerName }: SectionProps): ReactElement {
  const { level, openSheet, disableSharing, sheetProps } = useContinuousSharing();
  const hasPlus = useAppSelector(selectHasPlus);
  const { units } = useAppSelector(selectProfile);

  return (
    <>
      <ListSection>
        <SwitchRow
          title="Continuous sharing"
          description="Between walks too, every 5 minutes"
          badge={!hasPlus && <PlusBadge />}
          value={level !== 'off'}
          onValueChange={(isEnabled) => (isEnabled ? openSheet() : disableSharing())}
        />
        {level !== 'off' && (
          <ListRow
            title="Between walks"
            value={LEVEL_APPEARANCES[level].label}
            onPress={openSheet}
          />
        )}
      </ListSection>
      {sheetProps && <ContinuousSheet partnerName={partnerName} units={units} {...sheetProps} />}
    </>
  );
}

function PairingSection({ partnerName }: SectionProps): ReactElement {
  const dispatch = useAppDispatch();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <ListSection>
        <ListRow
          icon="unlink"
          tone="danger"
          title="End pairing"
          description={`Paired with ${partnerName}`}
          onPress={() => setIsConfirming(true)}
        />
      </ListSection>
      <ConfirmSheet
        isVisible={isConfirming}
        title={`End pairing with ${partnerName}?`}
        message="You’ll stop seeing each other’s steps and location, your couple streak will end, and a Plus subscription will cover only the person who pays. Your own steps and routes stay."
        confirmLabel="End pairing"
        cancelLabel="Stay paired"
        tone="danger"
        onConfirm={() => dispatch(endPairing())}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}

function RevokeButton(): ReactElement {
  const dispatch = useAppDispatch();
  const status = useAppSelector(selectSharingStatus);

  function handlePress(): void {
    void dispatch(revokeLocation());
    showToast('This phone has stopped sharing your location.', 'success');
  }

  return (
    <>
      <Button
        label="Revoke location sharing"
        icon="eye-off-outline"
        tone="revoked"
        variant={canRevokeLocation(status) ? 'filled' : 'tinted'}
        haptic="medium"
        onPress={handlePress}
      />
      <Text variant="caption" color="textSecondary" align="center" maxFontSizeMultiplier={1.3}>
        Stops at once and deletes your last location.
      </Text>
    </>
  );
}

export function SharingSettingsScreen({
  navigation,
}: RootScreenProps<'SharingSettings'>): ReactElement {
  const summary = useSharingSummary();
  const notices = useLocationNotices();
  const pairingPrompt = usePairingPrompt(UNPAIRED_CONTENT);

  if (!summary) {
    return (
      <Screen title="Sharing" onBack={navigation.goBack}>
        <NoticeList notices={notices} />
        <EmptyState tone="partner" {...pairingPrompt} />
      </Screen>
    );
  }

  return (
    <Screen title="Sharing" onBack={navigation.goBack} footer={<RevokeButton />}>
      <VisibilityNotice summary={summary} />
      <NoticeList notices={notices} />
      <StepSharingSection />
      <StrideLevelSection partnerName={summary.partnerName} />
      <ContinuousSection partnerName={summary.partnerName} />
      <PairingSection partnerName={summary.partnerName} />
    </Screen>
  );
}
