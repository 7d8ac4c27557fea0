import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, spacing, useTheme } from '../../theme';
import { Avatar, Row, useIsCompact } from '../ui';

interface Person {
  name: string | null;
  isConfirmed: boolean;
}

type PairedAvatarsProps = Record<'self' | 'partner', Person>;

/** Both people's avatars. Each outline turns from dashed to solid when that person confirms. */
export function PairedAvatars(people: PairedAvatarsProps): ReactElement {
  const { colors, tones } = useTheme();
  const size = useIsCompact() ? 52 : 96;
  return (
    <Row style={styles.row}>
      {(['self', 'partner'] as const).map((tone) => (
        <View
          key={tone}
          style={[
            styles.outline,
            {
              marginHorizontal: -size / 6,
              backgroundColor: colors.background,
              borderColor: tones[tone].graphic,
            },
            !people[tone].isConfirmed && styles.unconfirmed,
          ]}
        >
          <Avatar name={people[tone].name} tone={tone} size={size} />
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'center', marginBottom: spacing.sm },
  outline: {
    padding: spacing.xs,
    borderWidth: 3,
    borderRadius: radius.pill,
  },
  unconfirmed: { borderStyle: 'dashed' },
});
