import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IsoDate } from '../../domain/dates';
import { calculateProgress, type DayProgress } from '../../domain/days';
import { formatCount, formatNumber, formatPercent } from '../../domain/formatNumbers';
import { formatDate } from '../../domain/formatTimes';
import type { Streak } from '../../domain/streaks';
import { spacing, useTheme } from '../../theme';
import { CoupleCard, Icon, ProgressRings, Row, Text, useIsCompact } from '../ui';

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

const RING_STROKE_RATIO = 0.115;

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
  if (streak === null)
    return { title: 'Streak hidden', caption: 'It shows again when you both share steps.' };
  const bestText = `Couple streak · best ${formatNumber(streak.best)}`;
  if (streak.current > 0) return { title: formatCount(streak.current, 'day'), caption: bestText };
  return streak.best > 0
    ? { title: 'A fresh start', caption: bestText }
    : { title: 'Start a streak', caption: 'It begins when you both meet your goals.' };
}

export function CoupleStreakCard({
  streak,
  partnerName,
  todayDate,
  weekDates,
  selfDays,
  partnerDays,
}: CoupleStreakCardProps): ReactElement {
  const { colors } = useTheme();
  const dayRingSize = useIsCompact() ? 31 : 38;
  const { title, caption } = describeStreak(streak);

  function getRingProps(date: IsoDate, size: number): ComponentProps<typeof ProgressRings> {
    return {
      size,
      strokeWidth: size * RING_STROKE_RATIO,
      partnerStrokeWidth: size * RING_STROKE_RATIO,
      trackColor: colors.surface,
      selfProgress: findProgress(selfDays, date) ?? 0,
      partnerProgress: partnerDays ? (findProgress(partnerDays, date) ?? 0) : undefined,
    };
  }

  function describeDay(date: IsoDate): string {
    const selfText = `you ${describeProgress(selfDays, date)}`;
    const partnerText = `${partnerName} ${describeProgress(partnerDays, date)}`;
    return `${formatDate(date, 'weekday')}: ${selfText}, ${partnerText}`;
  }

  return (
    <CoupleCard>
      <Row>
        <View accessible style={styles.summary}>
          <Text variant={streak?.current ? 'display' : 'stat'}>{title}</Text>
          <Text variant="callout">{caption}</Text>
        </View>
        <ProgressRings {...getRingProps(todayDate, dayRingSize * 2.2)}>
          <Icon name="heart" size={18} tone="self" />
        </ProgressRings>
      </Row>
      <View style={styles.week}>
        {weekDates.map((date) => (
          <View key={date} style={styles.day}>
            <ProgressRings {...getRingProps(date, dayRingSize)} label={describeDay(date)} />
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
    </CoupleCard>
  );
}

const styles = StyleSheet.create({
  summary: { flex: 1 },
  week: { flexDirection: 'row', justifyContent: 'space-between' },
  day: { alignItems: 'center', gap: spacing.xs },
});
