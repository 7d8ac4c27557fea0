import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IsoDate } from '../../domain/dates';
import { calculateProgress, isGoalMet, type DayProgress } from '../../domain/days';
import { formatDate } from '../../domain/formatTimes';
import { radius, useTheme } from '../../theme';
import { Icon, ProgressRings, Text, useIsCompact } from '../ui';
import { describeSteps } from './insightLabels';

const RING_WIDTH = 2;

interface CalendarDayProps {
  date: IsoDate;
  todayDate: IsoDate;
  day: DayProgress | undefined;
  isMetByBoth: boolean;
}

/** The ring is closed and filled for a met goal, and absent for a day without data. */
export function CalendarDay({ date, todayDate, day, isMetByBoth }: CalendarDayProps): ReactElement {
  const { colors, tones } = useTheme();
  const size = useIsCompact() ? 31 : 36;
  const isMet = day !== undefined && isGoalMet(day);
  const value = describeSteps(day) + (isMetByBoth ? ' by you both' : '');

  return (
    <View
      accessible
      role="img"
      aria-label={formatDate(date, 'dayMonth') + (date > todayDate ? '' : `: ${value}`)}
      style={[
        styles.day,
        { width: size, height: size },
        isMet && [
          styles.met,
          { backgroundColor: tones.self.tint, borderColor: tones.self.graphic },
        ],
      ]}
    >
      {day && day.steps !== null && !isMet && (
        <View style={StyleSheet.absoluteFill}>
          <ProgressRings
            size={size}
            strokeWidth={RING_WIDTH}
            selfProgress={calculateProgress(day)}
          />
        </View>
      )}
      <Text
        variant="caption"
        weight={isMet || date === todayDate ? 'bold' : 'medium'}
        color="textSecondary"
        tone={isMet || date === todayDate ? 'self' : undefined}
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
  day: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
  met: { borderWidth: RING_WIDTH },
  badge: { position: 'absolute', right: -6, bottom: -6, padding: 2, borderRadius: radius.pill },
});
