import * as Clipboard from 'expo-clipboard';
import type { ReactElement } from 'react';
import { Share, StyleSheet, View } from 'react-native';

import { formatInviteMessage } from '../../domain/codes';
import { formatDate, formatTime } from '../../domain/formatTimes';
import { radius, spacing, useTheme } from '../../theme';
import { Button, Card, Row, showToast, Text } from '../ui';

interface InviteCardProps {
  inviteCode: string;
  expiresAt: number;
}

export function InviteCard({ inviteCode, expiresAt }: InviteCardProps): ReactElement {
  const { tones } = useTheme();

  async function copyCode(): Promise<void> {
    await Clipboard.setStringAsync(inviteCode);
    showToast('Code copied.', 'success');
  }

  function shareCode(): void {
    Share.share({ message: formatInviteMessage(inviteCode) }).catch(() =>
      showToast('Sharing didn’t open. Copy the code instead.', 'error'),
    );
  }

  return (
    <Card>
      <View style={[styles.codeBox, { backgroundColor: tones.self.tint }]}>
        <View accessible role="img" aria-label={`Your code: ${[...inviteCode].join(' ')}`}>
          <Text variant="display" tone="self" allowFontScaling={false} style={styles.code}>
            {inviteCode}
          </Text>
        </View>
        <Text variant="caption" color="textSecondary" align="center">
          Works once, until {formatDate(expiresAt, 'weekday')} at {formatTime(expiresAt)}
        </Text>
      </View>
      <Row gap="sm">
        <Button
          label="Copy"
          icon="copy-outline"
          variant="tinted"
          tone="neutral"
          size="small"
          haptic="light"
          onPress={copyCode}
          style={styles.button}
        />
        <Button
          label="Share"
          icon="share-outline"
          size="small"
          onPress={shareCode}
          style={styles.button}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  codeBox: {
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.lg,
    borderRadius: radius.row,
  },
  code: { fontSize: 36, letterSpacing: 4 },
  button: { flex: 1 },
});
