import { memo, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { formatCount, formatDistance, type Units } from '../../domain/formatNumbers';
import { formatDate, formatDuration, formatTime } from '../../domain/formatTimes';
import type { RouteSummary } from '../../domain/route';
import { radius, spacing, useTheme } from '../../theme';
import { Card, Icon, Row, Text, Touchable, useIsCompact } from '../ui';
import { getStrideTitle } from './describeStride';
import { RouteThumbnailImage } from './RouteThumbnailImage';

interface RouteRowProps {
  route: RouteSummary;
  units: Units;
  onOpen: (strideId: string) => void;
  onDelete: (strideId: string) => Promise<unknown>;
}

const DELETE_ACTION_WIDTH = 112;
const ACCESSIBILITY_ACTIONS = [{ name: 'delete', label: 'Delete route' }];

function DeleteAction(): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={[styles.deleteAction, { backgroundColor: colors.primary }]}>
      <Icon name="trash" size={22} color={colors.onPrimary} />
      <Text variant="caption" weight="semibold" color="onPrimary">
        Delete
      </Text>
    </View>
  );
}

export const RouteRow = memo(function RouteRow({
  route,
  units,
  onOpen,
  onDelete,
}: RouteRowProps): ReactElement {
  const { id, startedAt } = route;
  const isCompact = useIsCompact();
  const swipeableRef = useRef<SwipeableMethods>(null);

  async function deleteRoute(): Promise<void> {
    await onDelete(id);
    // FlashList reuses this row's views, swipe offset included, for another route.
    swipeableRef.current?.reset();
  }

  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      rightThreshold={DELETE_ACTION_WIDTH}
      renderRightActions={() => <DeleteAction />}
      onSwipeableOpen={deleteRoute}
      containerStyle={styles.container}
    >
      <Card style={styles.card}>
        <Touchable
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={deleteRoute}
          onPress={() => onOpen(id)}
          style={styles.content}
        >
          <RouteThumbnailImage thumbnail={route.thumbnail} size={isCompact ? 60 : 72} />
          <View style={styles.text}>
            <Row isSpread gap="sm">
              <Text variant="label">{getStrideTitle(startedAt)}</Text>
              <Text variant="label" weight="bold" tone="self">
                {formatDistance(route.distanceM, units)}
              </Text>
            </Row>
            <Text variant="caption" color="textSecondary">
              {formatDate(startedAt, 'weekday')} {formatDate(startedAt, 'short')} ·{' '}
              {formatTime(startedAt)}
            </Text>
            <Text variant="caption" weight="medium">
              {formatDuration(route.durationMs)} · {formatCount(route.steps, 'step')}
            </Text>
          </View>
        </Touchable>
      </Card>
    </Swipeable>
  );
});

const styles = StyleSheet.create({
  container: { marginBottom: spacing.md, overflow: 'visible' },
  card: { padding: 0 },
  content: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  text: { flex: 1, gap: 2, paddingRight: spacing.xs },
  deleteAction: {
    width: DELETE_ACTION_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    marginLeft: spacing.sm,
    borderRadius: radius.card,
  },
});
