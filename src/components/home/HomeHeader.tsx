import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatDate } from '../../domain/formatTimes';
import { Avatar, Row, Text, Touchable, useIsCompact } from '../ui';

interface HomeHeaderProps {
  currentTime: number;
  displayName: string | null;
  onOpenAccount: () => void;
}

/** A longer name would push the greeting onto a second line. */
const MAX_GREETING_NAME_LENGTH = 9;

function formatGreeting(currentTime: number, displayName: string | null): string {
  const hour = new Date(currentTime).getHours();
  const daytimeGreeting = hour < 12 ? 'Good morning' : 'Good afternoon';
  const greeting = hour >= 4 && hour < 17 ? daytimeGreeting : 'Good evening';
  const firstName = displayName?.split(' ')[0];
  return firstName && firstName.length <= MAX_GREETING_NAME_LENGTH
    ? `${greeting}, ${firstName}`
    : greeting;
}

export function HomeHeader({
  currentTime,
  displayName,
  onOpenAccount,
}: HomeHeaderProps): ReactElement {
  const isCompact = useIsCompact();
  return (
    <Row gap="sm">
      <View style={styles.text}>
        <Text variant="caption" color="textSecondary">
          {formatDate(currentTime, 'full')}
        </Text>
        <Text role="heading" variant={isCompact ? 'heading' : 'stat'}>
          {formatGreeting(currentTime, displayName)}
        </Text>
      </View>
      <Touchable aria-label="Account" onPress={onOpenAccount}>
        <Avatar name={displayName} tone="self" />
      </Touchable>
    </Row>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1 },
});
