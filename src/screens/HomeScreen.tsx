import { useIsFocused, useNavigation } from '@react-navigation/native';
import { millisecondsInDay } from 'date-fns/constants';
import { useCallback, type ReactElement } from 'react';

import { StepsUnavailableNotice } from '../components/account/StepsUnavailableNotice';
import { EncourageButton } from '../components/encouragements/EncourageButton';
import { ENCOURAGEMENT_LABELS } from '../components/encouragements/encouragementLabels';
import { HomeHeader } from '../components/home/HomeHeader';
import { PairingPromptCard } from '../components/home/PairingPromptCard';
import { PartnerCard } from '../components/home/PartnerCard';
import { TodayCard } from '../components/home/TodayCard';
import { NoticeList } from '../components/sharing/NoticeList';
import { SharingBanner } from '../components/sharing/SharingBanner';
import { LinkBanner, Notice, Screen, Strong, useIsCompact, useIsLargeText } from '../components/ui';
import { calculateProgress, isGoalMet } from '../domain/days';
import { formatAge, formatDate, formatTime } from '../domain/formatTimes';
import { useAppDispatch, useAppSelector } from '../hooks/useAppStore';
import { useEncouragementSender } from '../hooks/useEncouragementSender';
import { useLocationNotices } from '../hooks/useLocationNotices';
import { useNotificationOffer } from '../hooks/useNotificationOffer';
import { usePairingOutcomeNotice } from '../hooks/usePairingOutcomeNotice';
import { usePairingPrompt } from '../hooks/usePairingPrompt';
import { usePartnerLocation } from '../hooks/usePartnerLocation';
import { useRefreshProgress } from '../hooks/useRefreshProgress';
import { useSharingSummary } from '../hooks/useSharingSummary';
import type { TabScreenProps } from '../navigation/types';
import { selectCurrentTime } from '../store/clock/slice';
import { selectIsForeground, selectIsOffline } from '../store/connection/selectors';
import {
  selectEncouragements,
  selectUnreadEncouragementCount,
} from '../store/encouragements/selectors';
import { selectEntitlement, selectHasPlus } from '../store/entitlement/selectors';
import { selectPartner, selectPartnerToday } from '../store/partner/selectors';
import type { Partner } from '../store/partner/slice';
import { selectProfile } from '../store/profile/selectors';
import { openStepSettings } from '../store/profile/thunks';
import { selectIsSignedIn } from '../store/session/selectors';
import {
  selectAreStepsUnavailable,
  selectIsGoalCelebrated,
  selectPersonalStreak,
  selectShiftedDayEnd,
  selectStepPermission,
  selectToday,
  selectWeekProgress,
} from '../store/steps/selectors';
import { goalCelebrated } from '../store/steps/slice';

function NoticeSection(): ReactElement {
  const dispatch = useAppDispatch();
  const locationNotices = useLocationNotices();
  const outcomeNotice = usePairingOutcomeNotice();
  const { stepSource } = useAppSelector(selectProfile);
  const areStepsUnavailable = useAppSelector(selectAreStepsUnavailable);
  const stepPermission = useAppSelector(selectStepPermission);
  const shiftedDayEnd = useAppSelector(selectShiftedDayEnd);
  const isSyncPaused = useAppSelector((state) => selectIsSignedIn(state) && selectIsOffline(state));

  return (
    <>
      <NoticeList notices={locationNotices} />
      {outcomeNotice && <Notice {...outcomeNotice} />}
      {areStepsUnavailable && stepSource !== 'none' && (
        <StepsUnavailableNotice
          source={stepSource}
          isMissing={stepPermission === 'unavailable'}
          onOpenSettings={() => dispatch(openStepSettings())}
        />
      )}
      {isSyncPaused && (
        <Notice
          icon="cloud-offline-outline"
          message="You’re offline. Your steps will sync later."
        />
      )}
      {shiftedDayEnd !== null && (
        <Notice
          icon="airplane-outline"
          title={`Today ends at ${formatTime(shiftedDayEnd)} on ${formatDate(shiftedDayEnd, 'weekday')}`}
          message="Your time zone or clock changed. Every step still counts once."
        />
      )}
    </>
  );
}

function TodaySection(): ReactElement {
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const isForeground = useAppSelector(selectIsForeground);
  const today = useAppSelector(selectToday);
  const week = useAppSelector(selectWeekProgress);
  const streak = useAppSelector(selectPersonalStreak);
  const partnerToday = useAppSelector(selectPartnerToday);
  const partner = useAppSelector(selectPartner);
  const isCelebrated = useAppSelector(selectIsGoalCelebrated);
  const partnerProgress = partnerToday ? calculateProgress(partnerToday) : 0;

  const endCelebration = useCallback(
    () => dispatch(goalCelebrated(today.date)),
    [dispatch, today.date],
  );

  return (
    <TodayCard
      today={today}
      week={week}
      streak={streak}
      isPaired={partner !== null}
      partnerProgress={partner && !partner.areStepsHidden ? partnerProgress : undefined}
      isCelebrating={isGoalMet(today) && !isCelebrated && isFocused && isForeground}
      onCelebrationEnd={endCelebration}
    />
  );
}

function PartnerSection({ partner }: { partner: Partner }): ReactElement {
  const navigation = useNavigation();
  const currentTime = useAppSelector(selectCurrentTime);
  const today = useAppSelector(selectPartnerToday);
  const location = usePartnerLocation();
  const encouragementSender = useEncouragementSender(partner.displayName);

  return (
    <PartnerCard
      displayName={partner.displayName}
      today={today}
      areStepsHidden={partner.areStepsHidden}
      stepsAgeMs={partner.stepsUpdatedAt === null ? null : currentTime - partner.stepsUpdatedAt}
      coupleStreak={partner.coupleStreak}
      location={location}
      encourageButton={<EncourageButton size="small" {...encouragementSender} />}
      onOpenLocation={() => navigation.navigate('PartnerLive')}
    />
  );
}

function UnreadEncouragementBanner({ partner }: { partner: Partner }): ReactElement | null {
  const navigation = useNavigation();
  const unreadCount = useAppSelector(selectUnreadEncouragementCount);
  const encouragement = useAppSelector(selectEncouragements).find(
    ({ status }) => status === 'received',
  );
  const currentTime = useAppSelector(selectCurrentTime);
  if (unreadCount === 0 || !encouragement?.sentAt) return null;
  const { icon, message } = ENCOURAGEMENT_LABELS[encouragement.kind];
  return (
    <LinkBanner
      icon={icon}
      tone="partner"
      onPress={() => navigation.navigate('Tabs', { screen: 'Together' })}
    >
      <Strong>{partner.displayName}:</Strong> {message} ·{' '}
      {formatAge(currentTime - encouragement.sentAt)}
    </LinkBanner>
  );
}

function PreviewExpiryBanner(): ReactElement | null {
  const navigation = useNavigation();
  const entitlement = useAppSelector(selectEntitlement);
  const currentTime = useAppSelector(selectCurrentTime);
  const isLastDay =
    entitlement?.source === 'preview' && entitlement.expiresAt - currentTime <= millisecondsInDay;
  if (!isLastDay) return null;
  return (
    <LinkBanner icon="sparkles" tone="plus" onPress={() => navigation.navigate('Plus')}>
      <Strong>Your Plus preview ends within a day.</Strong> You won’t be charged.
    </LinkBanner>
  );
}

/** Pairing and Together offer notifications too, but a user without a partner sees neither offer. */
function GoalAlertOffer(): ReactElement | null {
  const offer = useNotificationOffer('Notify me when my goal is close');
  const hasPlus = useAppSelector(selectHasPlus);
  if (!offer?.action || !hasPlus) return null;
  return (
    <LinkBanner icon="notifications-outline" onPress={offer.action.onPress}>
      {offer.message}
    </LinkBanner>
  );
}

export function HomeScreen({ navigation }: TabScreenProps<'Home'>): ReactElement {
  const refreshProgress = useRefreshProgress();
  const pairingPrompt = usePairingPrompt();
  const sharingSummary = useSharingSummary();
  const currentTime = useAppSelector(selectCurrentTime);
  const partner = useAppSelector(selectPartner);
  const { displayName } = useAppSelector(selectProfile);
  const isCompact = useIsCompact();
  const isLargeText = useIsLargeText();

  // Where Home scrolls, the fact that a location is visible must not be below the fold.
  const isBannerFirst = sharingSummary?.tone !== undefined && (isCompact || isLargeText);
  const sharingBanner = sharingSummary && (
    <SharingBanner
      summary={sharingSummary}
      onPress={() => navigation.navigate('SharingSettings')}
    />
  );

  return (
    <Screen onRefresh={refreshProgress}>
      <HomeHeader
        currentTime={currentTime}
        displayName={displayName}
        onOpenAccount={() => navigation.navigate('Account')}
      />
      {isBannerFirst && sharingBanner}
      <NoticeSection />
      <PreviewExpiryBanner />
      {partner && <UnreadEncouragementBanner partner={partner} />}
      <TodaySection />
      {partner ? <PartnerSection partner={partner} /> : <PairingPromptCard {...pairingPrompt} />}
      {!partner && <GoalAlertOffer />}
      {!isBannerFirst && sharingBanner}
    </Screen>
  );
}
