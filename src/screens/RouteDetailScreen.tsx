import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MapButton } from '../components/location/MapButton';
import { MapLayout, useMapInsets } from '../components/location/MapLayout';
import { MapPlaceholder } from '../components/location/MapPlaceholder';
import { formatTimeRange, getStrideTitle } from '../components/routes/describeStride';
import { RouteMap } from '../components/routes/RouteMap';
import { RouteThumbnailImage } from '../components/routes/RouteThumbnailImage';
import { StrideStats } from '../components/stride/StrideStats';
import { Button, ConfirmSheet, Divider, Notice, Row, showToast, Text } from '../components/ui';
import { formatDate, formatElapsedTime } from '../domain/formatTimes';
import { useAppDispatch, useAppSelector } from '../hooks/useAppStore';
import { useLastPresentValue } from '../hooks/useLastPresentValue';
import { useRouteDeletion } from '../hooks/useRouteDeletion';
import { useRoutePoints } from '../hooks/useRoutePoints';
import type { RootScreenProps } from '../navigation/types';
import { selectProfile } from '../store/profile/selectors';
import { selectRouteSummary } from '../store/routes/selectors';
import { exportRoute } from '../store/routes/thunks';
import { spacing } from '../theme';

const MAX_THUMBNAIL_SIZE = 200;

export function RouteDetailScreen({
  navigation,
  route: { params },
}: RootScreenProps<'RouteDetail'>): ReactElement | null {
  const dispatch = useAppDispatch();
  const mapInsets = useMapInsets();
  const { requestDeletion } = useRouteDeletion();
  const loadedPoints = useRoutePoints(params.strideId);
  const storedSummary = useAppSelector((state) => selectRouteSummary(state, params.strideId));
  const summary = useLastPresentValue(storedSummary);
  const isFocused = useIsFocused();
  const { units } = useAppSelector(selectProfile);
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);

  // Deletion and a change of account both remove the summary.
  useEffect(() => {
    if (!storedSummary && isFocused) navigation.popTo('Tabs');
  }, [storedSummary, isFocused, navigation]);

  if (!summary) return null;

  function handleExport(): void {
    dispatch(exportRoute(params.strideId)).catch(() =>
      showToast('That route couldn’t be exported. Please try again.', 'error'),
    );
  }

  function handleDelete(): void {
    setIsConfirmingDeletion(false);
    void requestDeletion(params.strideId);
  }

  return (
    <MapLayout
      topBar={<MapButton icon="chevron-back" label="Routes" onPress={navigation.goBack} />}
      backdrop={
        loadedPoints?.points.length === 0 ? (
          <MapPlaceholder
            maxGraphicSize={MAX_THUMBNAIL_SIZE}
            renderGraphic={(size) => (
              <RouteThumbnailImage thumbnail={summary.thumbnail} size={size} />
            )}
            caption="Only its outline is left."
          />
        ) : (
          loadedPoints && <RouteMap points={loadedPoints.points} {...mapInsets} />
        )
      }
      footer={
        <Row gap="sm" style={styles.actions}>
          <Button
            label="Export GPX"
            icon="share-outline"
            variant="tinted"
            tone="neutral"
            onPress={handleExport}
            style={styles.action}
          />
          <Button
            label="Delete"
            icon="trash-outline"
            variant="tinted"
            tone="danger"
            onPress={() => setIsConfirmingDeletion(true)}
            style={styles.action}
          />
        </Row>
      }
    >
      <View>
        <Text role="heading" variant="stat">
          {getStrideTitle(summary.startedAt)}
        </Text>
        <Text variant="callout" color="textSecondary">
          {formatDate(summary.startedAt, 'long')} · {formatTimeRange(summary)}
        </Text>
      </View>
      {loadedPoints?.isComplete === false && (
        <Notice
          tone="warning"
          icon="warning-outline"
          message="Part of this route couldn’t be read. The totals are still right."
        />
      )}
      <Divider />
      <StrideStats
        timeStat={{ label: 'time', value: formatElapsedTime(summary.durationMs) }}
        totals={summary}
        units={units}
      />
      <ConfirmSheet
        isVisible={isConfirmingDeletion}
        title="Delete this route?"
        message="It will be removed from this phone for good. The steps still count."
        confirmLabel="Delete route"
        tone="danger"
        onConfirm={handleDelete}
        onCancel={() => setIsConfirmingDeletion(false)}
      />
    </MapLayout>
  );
}

const styles = StyleSheet.create({
  actions: { flexWrap: 'wrap', rowGap: spacing.sm, marginTop: spacing.xs },
  action: { flexGrow: 1 },
});
