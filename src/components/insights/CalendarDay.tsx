import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IsoDate } from '../../domain/dates';
import { calculateProgress, isGoalMet, type DayProgress } from '../../domain/days';
import { formatDate } from '../../domain/formatTimes';
import { radius, useTheme } from '../../theme';
import { Icon, ProgressRings, Text } from '../ui';
import { describeSteps } from './insightLabels';

const DIAMETER = 31;
const RING_WIDTH = 2.5;

interface CalendarDayProps {
  date: IsoDate;
  todayDate: IsoDate;
  day: DayProgress | undefined;
  isMetByBoth: boolean;
}

/** A met goal is a disc, any other count is a ring, and a day without data is only its number. */
export function CalendarDay({ date, todayDate, day, isMetByBoth }: CalendarDayProps): ReactElement {
  const { colors } = useTheme();
  const isMet = day !== undefined && isGoalMet(day);
  const value = describeSteps(day) + (isMetByBoth ? ' by you both' : '');

  return (
    <View
      accessible
      role="img"
      aria-label={formatDate(date, 'dayMonth') + (date > todayDate ? '' : `: ${value}`)}
      style={[styles.day, isMet && { backgroundColor: colors.primary }]}
    >
      {day && day.steps !== null && !isMet && (
        <View style={StyleSheet.absoluteFill}>
          <ProgressRings
            size={DIAMETER}
            strokeWidth={RING_WIDTH}
            selfProgress={calculateProgress(day)}
          />
        </View>
      )}
      <Text
        variant="caption"
        weight={isMet || date === todayDate ? 'bold' : 'medium'}
        color={isMet ? 'onPrimary' : 'textSecondary'}
        tone={date === todayDate && !isMet ? 'self' : undefined}
        maxFontSizeMultiplier={1.3}
      >
        {formatDate(date, 'dayOfMonth')}
      </Text>
      {isMetByBoth && (
        <View style={[styles.badge, { backgroundColor: colors.surface }]}>
          <Icon name="heart" size={12} tone="partner" />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  day: {
    width: DIAMETER,
    height: DIAMETER,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },

  badge: { position: 'absolute', right: -6, bottom: -4, padding: 2, borderRadius: radius.pill },
});
