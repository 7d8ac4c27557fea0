import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { EncouragementBar } from '../components/encouragements/EncouragementBar';
import { EncouragementRow } from '../components/encouragements/EncouragementRow';
import { CardListItem } from '../components/together/CardListItem';
import { CoupleStreakCard } from '../components/together/CoupleStreakCard';
import {
  EmptyState,
  IconButton,
  LinkBanner,
  ListRow,
  Notice,
  Screen,
  screenPadding,
  useRefreshControl,
} from '../components/ui';
import { listDates } from '../domain/dates';
import { useAppDispatch, useAppSelector } from '../hooks/useAppStore';
import { useEncouragementList } from '../hooks/useEncouragementList';
import { useEncouragementSender } from '../hooks/useEncouragementSender';
import { useNotificationOffer } from '../hooks/useNotificationOffer';
import { useOpenStride } from '../hooks/useOpenStride';
import { usePairingPrompt } from '../hooks/usePairingPrompt';
import { useRefreshProgress } from '../hooks/useRefreshProgress';
import type { TabScreenProps } from '../navigation/types';
import { selectCurrentTime } from '../store/clock/slice';
import { fetchOlderEncouragements } from '../store/encouragements/thunks';
import { selectPartner } from '../store/partner/selectors';
import type { Partner } from '../store/partner/slice';
import { selectProfile } from '../store/profile/selectors';
import { selectToday, selectWeekProgress } from '../store/steps/selectors';
import { spacing } from '../theme';

interface PartnerProps {
  partner: Partner;
}

function CoupleSection({ partner }: PartnerProps): ReactElement {
  const { displayName, coupleStreak, areStepsHidden, days } = partner;
  const today = useAppSelector(selectToday);
  const week = useAppSelector(selectWeekProgress);
  const encouragementSender = useEncouragementSender(displayName);
  const notificationOffer = useNotificationOffer(`Know when ${displayName} cheers you on.`);

  return (
    <View style={styles.listHeader}>
      <CoupleStreakCard
        streak={coupleStreak}
        partnerName={displayName}
        todayDate={today.date}
        weekDates={listDates(week.range)}
        selfDays={week.days}
        partnerDays={areStepsHidden ? null : days}
      />
      {coupleStreak === null && (
        <Notice
          icon="eye-off-outline"
          message={`${areStepsHidden ? `${displayName} isn’t` : 'You aren’t'} sharing steps.`}
        />
      )}
      <EncouragementBar {...encouragementSender} />
      {notificationOffer && <Notice {...notificationOffer} />}
    </View>
  );
}

function EncouragementList({ partner }: PartnerProps): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const openStride = useOpenStride();
  const refreshControl = useRefreshControl(useRefreshProgress());
  const encouragements = useEncouragementList();
  const currentTime = useAppSelector(selectCurrentTime);
  const { displayName } = useAppSelector(selectProfile);

  return (
    <FlashList
      data={encouragements}
      keyExtractor={({ id }) => id}
      // A new item is prepended, and must not scroll the header away.
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={refreshControl}
      onEndReached={() => dispatch(fetchOlderEncouragements())}
      contentContainerStyle={screenPadding}
      ListHeaderComponent={<CoupleSection partner={partner} />}
      renderItem={({ item, index }) => (
        <CardListItem isFirst={index === 0} isLast={index === encouragements.length - 1}>
          <EncouragementRow
            encouragement={item}
            selfName={displayName ?? ''}
            partnerName={partner.displayName}
            currentTime={currentTime}
            onStartStride={openStride}
          />
        </CardListItem>
      )}
      ListEmptyComponent={
        <CardListItem isFirst isLast>
          <ListRow
            icon="chatbubbles"
            tone="partner"
            title="No encouragements yet"
            description="Tap one above to send the first."
          />
        </CardListItem>
      }
      ListFooterComponentStyle={styles.listFooter}
      ListFooterComponent={
        <LinkBanner
          icon="shield-checkmark-outline"
          onPress={() => navigation.navigate('SharingSettings')}
        >
          Sharing and pairing
        </LinkBanner>
      }
    />
  );
}

export function TogetherScreen({ navigation }: TabScreenProps<'Together'>): ReactElement {
  const partner = useAppSelector(selectPartner);
  const pairingPrompt = usePairingPrompt();
  const refreshProgress = useRefreshProgress();

  if (!partner) {
    return (
      <Screen title="Together" onRefresh={refreshProgress}>
        <EmptyState tone="partner" {...pairingPrompt} />
      </Screen>
    );
  }
  return (
    <Screen
      title="Together"
      isScrollable={false}
      headerRight={
        <IconButton
          icon="shield-checkmark-outline"
          label="Sharing settings"
          onPress={() => navigation.navigate('SharingSettings')}
        />
      }
    >
      <EncouragementList partner={partner} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  listHeader: { gap: spacing.md, paddingBottom: spacing.md },
  listFooter: { marginTop: spacing.md },
});
