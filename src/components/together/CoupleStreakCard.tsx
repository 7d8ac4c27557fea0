import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IsoDate } from '../../domain/dates';
import { calculateProgress, type DayProgress } from '../../domain/days';
import { formatCount, formatNumber, formatPercent } from '../../domain/formatNumbers';
import { formatDate } from '../../domain/formatTimes';
import type { Streak } from '../../domain/streaks';
import { radius, spacing, useTheme } from '../../theme';
import { Icon, ProgressRings, Row, Text, useIsCompact } from '../ui';

interface CoupleStreakCardProps {
  /** Null while either person hides steps. */
  streak: Streak | null;
  partnerName: string;
  todayDate: IsoDate;
  weekDates: IsoDate[];
  selfDays: DayProgress[];
  /** Null while the partner hides steps. */
  partnerDays: DayProgress[] | null;
}

/** Returns the fraction of the goal reached on `date`, or null without a count. */
function findProgress(days: DayProgress[], date: IsoDate): number | null {
  const day = days.find((candidate) => candidate.date === date);
  return day && day.steps !== null ? calculateProgress(day) : null;
}

function describeProgress(days: DayProgress[] | null, date: IsoDate): string {
  if (days === null) return 'not shared';
  const progress = findProgress(days, date);
  return progress === null ? 'no data' : formatPercent(progress);
}

function describeStreak(streak: Streak | null): { title: string; caption: string } {
  if (streak === null) return { title: 'Hidden', caption: 'Couple streak' };
  return {
    title: formatCount(streak.current, 'day'),
    caption:
      streak.best > 0
        ? `Couple streak · best ${formatNumber(streak.best)}`
        : 'Your streak starts when you both meet your goals.',
  };
}

export function CoupleStreakCard({
  streak,
  partnerName,
  todayDate,
  weekDates,
  selfDays,
  partnerDays,
}: CoupleStreakCardProps): ReactElement {
  const { colors, tones } = useTheme();
  const dayRingSize = useIsCompact() ? 31 : 38;
  const { title, caption } = describeStreak(streak);

  function renderRings(date: IsoDate, size: number, icon?: ReactElement): ReactElement {
    const strokeWidth = size * (icon ? 0.105 : 0.13);
    const selfText = `you ${describeProgress(selfDays, date)}`;
    const partnerText = `${partnerName} ${describeProgress(partnerDays, date)}`;
    return (
      <ProgressRings
        size={size}
        strokeWidth={strokeWidth}
        partnerStrokeWidth={strokeWidth}
        trackColor={colors.surface}
        selfProgress={findProgress(selfDays, date) ?? 0}
        partnerProgress={partnerDays ? (findProgress(partnerDays, date) ?? 0) : undefined}
        label={icon ? undefined : `${formatDate(date, 'weekday')}: ${selfText}, ${partnerText}`}
      >
        {icon}
      </ProgressRings>
    );
  }

  return (
    <LinearGradient
      colors={[tones.self.tint, tones.partner.tint]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={styles.card}
    >
      <Row>
        <View accessible style={styles.summary}>
          <Text variant="display" numberOfLines={1} adjustsFontSizeToFit>
            {title}
          </Text>
          <Text variant="callout">{caption}</Text>
        </View>
        {renderRings(todayDate, dayRingSize * 2.2, <Icon name="heart" tone="self" />)}
      </Row>
      <View style={styles.week}>
        {weekDates.map((date) => (
          <View key={date} style={styles.day}>
            {renderRings(date, dayRingSize)}
            <Text
              aria-hidden
              variant="caption"
              weight={date === todayDate ? 'bold' : 'medium'}
              color="textSecondary"
              tone={date === todayDate ? 'self' : undefined}
            >
              {formatDate(date, 'weekdayInitial')}
            </Text>
          </View>
        ))}
      </View>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg, padding: spacing.lg, borderRadius: radius.card },
  summary: { flex: 1 },
  week: { flexDirection: 'row', justifyContent: 'space-between' },
  day: { alignItems: 'center', gap: spacing.xs },
});
