import { useCallback, useEffect, type ReactElement } from 'react';
import { ActivityIndicator, ScrollView, StyleSheet } from 'react-native';
import { RouteList } from '../components/routes/RouteList';
import { UndoBar } from '../components/routes/UndoBar';
import { EmptyState, LinkBanner, Screen, screenPadding, Strong } from '../components/ui';
import { useAppDispatch, useAppSelector } from '../hooks/useAppStore';
import { useOpenStride } from '../hooks/useOpenStride';
import { useRouteDeletion } from '../hooks/useRouteDeletion';
import type { TabScreenProps } from '../navigation/types';
import { selectHasPlus } from '../store/entitlement/selectors';
import { selectProfile } from '../store/profile/selectors';
import {
  selectHasMoreRoutes,
  selectRouteListStatus,
  selectRouteSummaries,
} from '../store/routes/selectors';
import { loadMoreRoutes, loadRoutes } from '../store/routes/thunks';
import { useTheme } from '../theme';

export function RoutesScreen({ navigation }: TabScreenProps<'Routes'>): ReactElement {
  const dispatch = useAppDispatch();
  const { colors } = useTheme();
  const openStride = useOpenStride();
  const { requestDeletion, undoDeletion } = useRouteDeletion();
  const routes = useAppSelector(selectRouteSummaries);
  const status = useAppSelector(selectRouteListStatus);
  const hasMoreRoutes = useAppSelector(selectHasMoreRoutes);
  const hasPlus = useAppSelector(selectHasPlus);
  const { units } = useAppSelector(selectProfile);

  // The status returns to `loading` when the account changes.
  useEffect(() => {
    if (status === 'loading') void dispatch(loadRoutes());
  }, [dispatch, status]);

  const openPlus = (): void => navigation.navigate('Plus');
  const openRoute = useCallback(
    (strideId: string) => navigation.navigate('RouteDetail', { strideId }),
    [navigation],
  );

  function renderPlaceholder(): ReactElement {
    if (status === 'loading') {
      // ActivityIndicator does not translate `aria-*` props on a phone.
      return (
        <ActivityIndicator
          accessible
          accessibilityLabel="Loading routes"
          color={colors.textSecondary}
        />
      );
    }
    if (status === 'failed') {
      return (
        <EmptyState
          icon="alert"
          title="Your routes didn’t load"
          message="Nothing was deleted. This phone’s storage didn’t answer just now."
          action={{ label: 'Try again', onPress: () => dispatch(loadRoutes()) }}
        />
      );
    }
    return hasPlus ? (
      <EmptyState
        icon="map"
        title="No routes yet"
        message="Turn on “Show my map” during a walk, and its route will be here afterwards. Routes stay on this phone."
        action={{ label: 'Go for a walk', onPress: openStride }}
      />
    ) : (
      <EmptyState
        icon="lock-closed"
        tone="plus"
        title="Keep the walks you love"
        message="With Plus, your routes are saved on this phone, where only you can see them."
        action={{ label: 'See Plus', onPress: openPlus }}
      />
    );
  }

  return (
    <Screen title="Routes" isScrollable={false}>
      {routes.length > 0 || hasMoreRoutes ? (
        <RouteList
          routes={routes}
          hasMoreRoutes={hasMoreRoutes}
          units={units}
          header={
            hasPlus ? null : (
              <LinkBanner icon="lock-closed" tone="plus" onPress={openPlus}>
                These routes are yours to keep. <Strong>Saving new ones needs Plus.</Strong>
              </LinkBanner>
            )
          }
          onEndReached={() => dispatch(loadMoreRoutes())}
          onOpen={openRoute}
          onDelete={requestDeletion}
        />
      ) : (
        <ScrollView contentContainerStyle={styles.placeholder}>{renderPlaceholder()}</ScrollView>
      )}
      {undoDeletion && <UndoBar message="Route deleted" onUndo={undoDeletion} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  placeholder: { ...screenPadding, flexGrow: 1, justifyContent: 'center' },
});
