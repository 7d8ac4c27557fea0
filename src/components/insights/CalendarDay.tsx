import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IsoDate } from '../../domain/dates';
import { calculateProgress, isGoalMet, type DayProgress } from '../../domain/days';
import { formatDate } from '../../domain/formatTimes';
import { radius, useTheme } from '../../theme';
import { ProgressRings, Text, useIsCompact } from '../ui';
import { describeSteps } from './insightLabels';

interface CalendarDayProps {
  date: IsoDate;
  todayDate: IsoDate;
  day: DayProgress | undefined;
  isMetByBoth: boolean;
}

/** A count is a ring, which is tinted once the goal is met. A day without data is only its number. */
export function CalendarDay({ date, todayDate, day, isMetByBoth }: CalendarDayProps): ReactElement {
  const { tones } = useTheme();
  const isCompact = useIsCompact();
  const isMet = day !== undefined && isGoalMet(day);
  const hasCount = day !== undefined && day.steps !== null;
  const value = describeSteps(day) + (isMetByBoth ? ' by you both' : '');

  return (
    <View style={[styles.day, isMet && !isMetByBoth && { backgroundColor: tones.self.tint }]}>
      <ProgressRings
        size={isCompact ? 33 : 38}
        strokeWidth={isCompact ? 2.5 : 3}
        partnerStrokeWidth={isCompact ? 2 : 2.5}
        selfProgress={hasCount ? calculateProgress(day) : 0}
        partnerProgress={isMetByBoth ? 1 : undefined}
        trackColor={hasCount ? undefined : 'transparent'}
        label={formatDate(date, 'dayMonth') + (date > todayDate ? '' : `: ${value}`)}
      >
        <Text
          variant={isCompact ? 'micro' : 'caption'}
          weight={isMet || date === todayDate ? 'semibold' : 'regular'}
          color={isMet ? 'text' : 'textSecondary'}
          tone={date === todayDate ? 'self' : undefined}
          maxFontSizeMultiplier={1.2}
        >
          {formatDate(date, 'dayOfMonth')}
        </Text>
      </ProgressRings>
    </View>
  );
}

const styles = StyleSheet.create({
  day: { borderRadius: radius.pill },
});
