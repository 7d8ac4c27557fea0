import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Line, Rect } from 'react-native-svg';

import { isDateInRange, type IsoDate } from '../../domain/dates';
import { isGoalMet } from '../../domain/days';
import { formatNumber } from '../../domain/formatNumbers';
import type { ChartBar, InsightsPage } from '../../domain/insights';
import { radius, spacing, useTheme } from '../../theme';
import { Text, Touchable } from '../ui';
import { describeSteps, formatAxisLabel, formatPeriod } from './insightLabels';

const PLOT_HEIGHT = 184;
/** Room above the highest bar for its value. */
const VALUE_HEIGHT = 26;
const VALUE_WIDTH = 96;
const MIN_BAR_HEIGHT = 4;
const BAR_RADIUS = 9;
/** The gap on each side of a bar, as a fraction of its column. */
const BAR_INSET = 0.16;
const UNMET_OPACITY = 0.38;

export const GOAL_LINE_STYLE = { strokeOpacity: 0.7, strokeDasharray: [3.5, 4.25] };

interface BarChartProps {
  page: InsightsPage;
  todayDate: IsoDate;
  selectedBar: ChartBar | undefined;
  onPressBar: (bar: ChartBar) => void;
}

export function BarChart({
  page: { bars, granularity },
  todayDate,
  selectedBar,
  onPressBar,
}: BarChartProps): ReactElement {
  const { colors, tones } = useTheme();
  const maxSteps = Math.max(...bars.map((bar) => bar.steps ?? 0));
  const maxValue = Math.max(maxSteps, ...bars.map((bar) => bar.goal));
  const labelledBar = selectedBar ?? bars.find((bar) => bar.steps === maxSteps);

  function calculateHeight(steps: number | null): number {
    return Math.max(MIN_BAR_HEIGHT, ((steps ?? 0) / maxValue) * (PLOT_HEIGHT - VALUE_HEIGHT));
  }

  function convertToPercent(columnCount: number): string {
    return `${(columnCount / bars.length) * 100}%`;
  }

  function renderBar(bar: ChartBar, index: number): ReactElement {
    const height = calculateHeight(bar.steps);
    const color = bar === selectedBar ? colors.primary : tones.self.graphic;
    const goalY = PLOT_HEIGHT - calculateHeight(bar.goal);
    return (
      <G key={bar.range.from}>
        <Rect
          x={convertToPercent(index + BAR_INSET)}
          y={PLOT_HEIGHT - height}
          width={convertToPercent(1 - 2 * BAR_INSET)}
          height={height}
          rx={Math.min(BAR_RADIUS, height / 2)}
          fill={bar.steps === null ? colors.border : color}
          opacity={bar.steps === null || isGoalMet(bar) ? 1 : UNMET_OPACITY}
        />
        {/* Each column draws its own part of the goal line, because past days keep their goal. */}
        <Line
          x1={convertToPercent(index)}
          x2={convertToPercent(index + 0.96)}
          y1={goalY}
          y2={goalY}
          stroke={colors.text}
          {...GOAL_LINE_STYLE}
        />
      </G>
    );
  }

  function renderColumn(bar: ChartBar): ReactElement {
    const isSelected = bar === selectedBar;
    const isCurrent = isDateInRange(todayDate, bar.range);
    return (
      <Touchable
        key={bar.range.from}
        aria-label={`${formatPeriod(bar.range, granularity, todayDate)}: ${describeSteps(bar)}`}
        disabled={bar.range.from > todayDate}
        haptic="selection"
        onPress={() => onPressBar(bar)}
        style={styles.column}
      >
        {(bar === labelledBar || bar.steps === 0) && bar.steps !== null && (
          <View
            style={[
              styles.valueSlot,
              { top: PLOT_HEIGHT - calculateHeight(bar.steps) - VALUE_HEIGHT },
            ]}
          >
            <View
              style={[
                styles.value,
                { backgroundColor: isSelected ? colors.primary : colors.surface },
              ]}
            >
              <Text
                variant="caption"
                weight="semibold"
                color={isSelected ? 'onPrimary' : 'text'}
                maxFontSizeMultiplier={1.2}
              >
                {formatNumber(bar.steps)}
              </Text>
            </View>
          </View>
        )}
        <Text
          variant={granularity === 'weekly' ? 'micro' : 'caption'}
          weight={isCurrent ? 'bold' : 'medium'}
          color="textSecondary"
          tone={isCurrent ? 'self' : undefined}
          align="center"
          maxFontSizeMultiplier={1.4}
        >
          {formatAxisLabel(bar, granularity)}
        </Text>
      </Touchable>
    );
  }

  return (
    <View style={styles.chart}>
      <Svg aria-hidden width="100%" height={PLOT_HEIGHT} style={styles.plot}>
        {bars.map(renderBar)}
      </Svg>
      <View style={styles.columns}>{bars.map(renderColumn)}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Using the card's padding widens the columns to 44 pt on a phone that is 360 pt wide.
  chart: { marginHorizontal: -6 },
  plot: { position: 'absolute' },
  columns: { flexDirection: 'row' },
  column: { flex: 1, minWidth: 0, alignItems: 'center', paddingTop: PLOT_HEIGHT + spacing.sm },
  valueSlot: {
    position: 'absolute',
    width: VALUE_WIDTH,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  value: { paddingHorizontal: 6, paddingVertical: 2, borderRadius: radius.pill },
});
