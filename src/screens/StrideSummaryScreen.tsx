import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatTimeRange, getStrideTitle } from '../components/routes/describeStride';
import { RouteMap } from '../components/routes/RouteMap';
import { createUnsharedArrivalNotice } from '../components/sharing/locationNotices';
import { NoticeList } from '../components/sharing/NoticeList';
import { SharingBanner } from '../components/sharing/SharingBanner';
import { GoalProgressCard } from '../components/stride/GoalProgressCard';
import { RouteStatusNotice } from '../components/stride/RouteStatusNotice';
import { StrideStats } from '../components/stride/StrideStats';
import {
  Button,
  Card,
  Notice,
  RingIllustration,
  Screen,
  Text,
  useIsCompact,
} from '../components/ui';
import { formatElapsedTime } from '../domain/formatTimes';
import { useAppSelector } from '../hooks/useAppStore';
import { useLocationNotices } from '../hooks/useLocationNotices';
import { useSharingSummary } from '../hooks/useSharingSummary';
import type { RootScreenProps } from '../navigation/types';
import { selectProfile } from '../store/profile/selectors';
import { selectAreStepsUnavailable, selectToday } from '../store/steps/selectors';
import { selectFinishedStride, selectStridePoints } from '../store/stride/selectors';
import { radius, spacing } from '../theme';

export function StrideSummaryScreen({
  navigation,
}: RootScreenProps<'StrideSummary'>): ReactElement | null {
  const stride = useAppSelector(selectFinishedStride);
  const points = useAppSelector(selectStridePoints);
  const today = useAppSelector(selectToday);
  const areStepsUnavailable = useAppSelector(selectAreStepsUnavailable);
  const { units } = useAppSelector(selectProfile);
  const notices = useLocationNotices();
  const sharingSummary = useSharingSummary();
  const isCompact = useIsCompact();

  // A stride that is started from the watch replaces the finished one.
  useEffect(() => {
    if (!stride) navigation.popTo('Tabs');
  }, [stride, navigation]);

  if (!stride) return null;

  const hasArrived = stride.state === 'arrived';
  const hasRoute = points.length > 1;
  const tone = hasArrived ? 'arrived' : 'self';

  return (
    <Screen
      gradientTone={tone}
      footer={<Button label="Done" onPress={() => navigation.popTo('Tabs', { screen: 'Home' })} />}
    >
      <View style={[styles.header, !hasRoute && styles.flexible]}>
        {!hasRoute && (
          <RingIllustration
            icon={hasArrived ? 'flag' : 'checkmark'}
            tone={tone}
            size={isCompact ? 96 : 160}
          />
        )}
        <View style={styles.titles}>
          <Text role="heading" variant="title" align="center">
            {hasArrived ? 'You’ve arrived' : 'Walk complete'}
          </Text>
          <Text color="textSecondary" align="center">
            {getStrideTitle(stride.startedAt)} · {formatTimeRange(stride)}
          </Text>
        </View>
      </View>
      <Card style={[styles.card, hasRoute && styles.flexible]}>
        {hasRoute && (
          <View style={styles.map}>
            <RouteMap points={points} />
          </View>
        )}
        <View style={styles.stats}>
          <StrideStats
            timeStat={{ label: 'time', value: formatElapsedTime(stride.durationMs) }}
            totals={stride}
            areStepsUnavailable={areStepsUnavailable}
            units={units}
          />
        </View>
      </Card>
      {hasArrived && stride.sharingLevel === 'off' && sharingSummary && (
        <Notice isAlert {...createUnsharedArrivalNotice(sharingSummary.partnerName)} />
      )}
      <NoticeList notices={notices} />
      {today.steps !== null && <GoalProgressCard steps={today.steps} goal={today.goal} />}
      <RouteStatusNotice
        status={stride.routeStatus}
        onOpenRoutes={() => navigation.popTo('Tabs', { screen: 'Routes' })}
        onOpenPlus={() => navigation.navigate('Plus')}
      />
      {sharingSummary && notices.length === 0 && (
        <SharingBanner
          summary={sharingSummary}
          onPress={() => navigation.navigate('SharingSettings')}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  flexible: { flexGrow: 1 },
  header: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
    paddingVertical: spacing.md,
  },
  titles: { gap: spacing.xs },
  card: { gap: 0, padding: 0 },
  map: {
    flexGrow: 1,
    minHeight: 180,
    overflow: 'hidden',
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
    // A drag on the map scrolls the screen.
    pointerEvents: 'none',
  },
  stats: { paddingHorizontal: spacing.sm, paddingVertical: spacing.lg },
});
