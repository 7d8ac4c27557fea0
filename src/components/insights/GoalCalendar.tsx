import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  isDateInRange,
  listDates,
  listWeeks,
  type DateRange,
  type IsoDate,
} from '../../domain/dates';
import { filterDaysInRange, isGoalMet } from '../../domain/days';
import { formatCount } from '../../domain/formatNumbers';
import { formatDate } from '../../domain/formatTimes';
import type { StepHistory } from '../../domain/insights';
import { spacing } from '../../theme';
import { Card, ProgressRings, Row, RowLabel, Text } from '../ui';
import { CalendarDay } from './CalendarDay';

interface GoalCalendarProps {
  history: StepHistory;
  month: DateRange;
  /** The dates on which the partner met their goal too. */
  sharedGoalDates: IsoDate[];
  pager: ReactElement;
}

export function GoalCalendar({
  history,
  month,
  sharedGoalDates,
  pager,
}: GoalCalendarProps): ReactElement {
  const days = filterDaysInRange(history.days, month);
  const weeks = listWeeks(month, history.weekStartsOn).map(listDates);
  const metDayCount = days.filter(isGoalMet).length;

  return (
    <Card>
      <Row>
        <RowLabel
          title={formatDate(month.from, 'monthYear')}
          description={
            metDayCount > 0
              ? `Goal met on ${formatCount(metDayCount, 'day')}`
              : 'Goal days fill in here'
          }
        />
        {pager}
      </Row>
      <View style={styles.grid}>
        <View aria-hidden style={styles.week}>
          {weeks[0]?.map((date) => (
            <Text
              key={date}
              variant="caption"
              weight="medium"
              color="textSecondary"
              align="center"
              maxFontSizeMultiplier={1.2}
              style={styles.cell}
            >
              {formatDate(date, 'weekdayInitial')}
            </Text>
          ))}
        </View>
        {weeks.map((dates) => (
          <View key={dates[0]} style={styles.week}>
            {dates.map((date) => (
              <View key={date} style={styles.cell}>
                {isDateInRange(date, month) && (
                  <CalendarDay
                    date={date}
                    todayDate={history.todayDate}
                    day={days.find((day) => day.date === date)}
                    isMetByBoth={sharedGoalDates.includes(date)}
                  />
                )}
              </View>
            ))}
          </View>
        ))}
      </View>
      {sharedGoalDates.length > 0 && (
        <Row gap="sm" style={styles.legend}>
          <ProgressRings
            size={18}
            strokeWidth={2}
            partnerStrokeWidth={2}
            selfProgress={1}
            partnerProgress={1}
          />
          <Text variant="caption" color="textSecondary" style={styles.legendText}>
            You both met your goals
          </Text>
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: { gap: spacing.sm },
  week: { flexDirection: 'row' },
  cell: { flex: 1, alignItems: 'center' },
  legend: { justifyContent: 'center' },
  legendText: { flexShrink: 1 },
});
