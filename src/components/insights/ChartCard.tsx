import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import type { DateRange, IsoDate } from '../../domain/dates';
import { formatNumber } from '../../domain/formatNumbers';
import type { Granularity, InsightsPage } from '../../domain/insights';
import { spacing, useTheme } from '../../theme';
import { Card, Divider, Row, Text, useIsCompact } from '../ui';
import { BarChart, GOAL_LINE_STYLE } from './BarChart';
import { formatPeriod } from './insightLabels';

const BAR_CAPTIONS: Record<Granularity, string> = {
  daily: 'Steps each day',
  weekly: 'Steps each week',
  monthly: 'Daily average',
};

interface ChartCardProps {
  page: InsightsPage;
  todayDate: IsoDate;
  /** Replaces the dates of the page. */
  title?: string;
  pager?: ReactElement;
}

export function ChartCard({ page, todayDate, title, pager }: ChartCardProps): ReactElement {
  const { colors } = useTheme();
  const isCompact = useIsCompact();
  const [selectedRange, setSelectedRange] = useState<DateRange>();
  const { bars, granularity } = page;
  const selectedBar = bars.find(
    ({ range }) => range.from === selectedRange?.from && range.to === selectedRange.to,
  );
  const steps = selectedBar ? selectedBar.steps : page.stats.totalSteps;
  const goal = (selectedBar ?? bars.at(-1))?.goal ?? 0;

  return (
    <Card>
      <Row gap="xs">
        <View accessible aria-live="polite" style={styles.summary}>
          <Text variant="caption" color="textSecondary">
            {selectedBar
              ? formatPeriod(selectedBar.range, granularity, todayDate)
              : (title ?? formatPeriod(page.range, granularity, todayDate))}
          </Text>
          <View style={styles.total}>
            <Text variant={isCompact ? 'stat' : 'title'}>
              {steps === null ? 'No data' : formatNumber(steps)}
            </Text>
            {steps !== null && (
              <Text variant="callout" color="textSecondary">
                {selectedBar && granularity === 'monthly' ? 'steps a day' : 'steps'}
              </Text>
            )}
          </View>
        </View>
        {pager}
      </Row>
      <BarChart
        page={page}
        todayDate={todayDate}
        selectedBar={selectedBar}
        onPressBar={(bar) => setSelectedRange(bar === selectedBar ? undefined : bar.range)}
      />
      <Divider />
      <Row isSpread>
        <Text variant="caption" color="textSecondary">
          {BAR_CAPTIONS[granularity]}
        </Text>
        <Row gap="sm">
          <Svg aria-hidden width={19} height={2}>
            <Line x2={19} y1={1} y2={1} stroke={colors.text} {...GOAL_LINE_STYLE} />
          </Svg>
          <Text variant="caption" color="textSecondary">{`Goal ${formatNumber(goal)}`}</Text>
        </Row>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { flex: 1 },
  total: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.xs },
});
