import { FlashList } from '@shopify/flash-list';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { formatCount, formatDistance, type Units } from '../../domain/formatNumbers';
import type { RouteSummary } from '../../domain/route';
import { spacing } from '../../theme';
import { Row, screenPadding, Text } from '../ui';
import { groupRoutesByMonth, type MonthItem } from './groupRoutesByMonth';
import { RouteRow } from './RouteRow';

interface RouteListProps {
  routes: RouteSummary[];
  hasMoreRoutes: boolean;
  units: Units;
  header: ReactElement | null;
  onEndReached: () => void;
  onOpen: (strideId: string) => void;
  onDelete: (strideId: string) => Promise<unknown>;
}

function MonthHeader({ month, units }: { month: MonthItem; units: Units }): ReactElement {
  return (
    <Row isSpread style={styles.monthHeader}>
      <Text role="heading" variant="heading">
        {month.title}
      </Text>
      {month.isComplete && (
        <Text variant="callout" color="textSecondary">
          {formatCount(month.routeCount, 'walk')} · {formatDistance(month.distanceM, units)}
        </Text>
      )}
    </Row>
  );
}

export function RouteList({
  routes,
  hasMoreRoutes,
  units,
  header,
  onEndReached,
  onOpen,
  onDelete,
}: RouteListProps): ReactElement {
  const items = useMemo(() => groupRoutesByMonth(routes, hasMoreRoutes), [routes, hasMoreRoutes]);
  return (
    <FlashList
      data={items}
      getItemType={({ type }) => type}
      keyExtractor={(item) => (item.type === 'month' ? item.title : item.route.id)}
      renderItem={({ item }) =>
        item.type === 'month' ? (
          <MonthHeader month={item} units={units} />
        ) : (
          <RouteRow route={item.route} units={units} onOpen={onOpen} onDelete={onDelete} />
        )
      }
      // By default a route inserted at the top would be scrolled out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={header}
      ListFooterComponent={
        <Text variant="caption" color="textSecondary" align="center" style={styles.footer}>
          Routes stay on this phone. Swipe left to delete one.
        </Text>
      }
      onEndReached={onEndReached}
      contentContainerStyle={screenPadding}
    />
  );
}

const styles = StyleSheet.create({
  monthHeader: { paddingTop: spacing.md, paddingBottom: spacing.md },
  footer: { paddingVertical: spacing.sm },
});
