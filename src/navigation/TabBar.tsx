import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { StrideButton } from '../components/tabBar/StrideButton';
import { TabButton } from '../components/tabBar/TabButton';
import type { IconName } from '../components/ui';
import { useAppSelector } from '../hooks/useAppStore';
import { useElapsedTime } from '../hooks/useElapsedTime';
import { useOpenStride } from '../hooks/useOpenStride';
import { selectUnreadEncouragementCount } from '../store/encouragements/selectors';
import { spacing, useTheme } from '../theme';
import type { TabParamList } from './types';

const TAB_ICONS: Record<keyof TabParamList, { icon: IconName; selectedIcon: IconName }> = {
  Home: { icon: 'home-outline', selectedIcon: 'home' },
  Together: { icon: 'heart-outline', selectedIcon: 'heart' },
  Insights: { icon: 'stats-chart-outline', selectedIcon: 'stats-chart' },
  Routes: { icon: 'map-outline', selectedIcon: 'map' },
};

/** A component of its own, so that the timer's tick re-renders no other tab. */
function StrideTab(): ReactElement {
  return <StrideButton elapsedTime={useElapsedTime()} onPress={useOpenStride()} />;
}

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { colors } = useTheme();
  const unreadCount = useAppSelector(selectUnreadEncouragementCount);

  function openTab({ key, name }: (typeof state.routes)[number]): void {
    const event = navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
    if (!event.defaultPrevented) navigation.navigate(name);
  }

  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        {
          backgroundColor: colors.surface,
          borderColor: colors.border,
          paddingBottom: Math.max(insets.bottom, spacing.sm),
        },
      ]}
    >
      {state.routes.map((route, index) => (
        <Fragment key={route.key}>
          {index === state.routes.length / 2 && <StrideTab />}
          <TabButton
            label={route.name}
            unreadCount={route.name === 'Together' ? unreadCount : 0}
            isSelected={index === state.index}
            onPress={() => openTab(route)}
            {...TAB_ICONS[route.name as keyof TabParamList]}
          />
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    paddingHorizontal: spacing.xs,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
});
