import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { EncouragementKind } from '../../domain/encouragements';
import { spacing } from '../../theme';
import { Row, Text } from '../ui';
import { formatRemainingCount } from './encouragementLabels';
import { EncouragementTiles } from './EncouragementTiles';

export interface EncouragementSenderProps {
  partnerName: string;
  remainingCount: number;
  onSend: (kind: EncouragementKind) => void;
}

export function EncouragementBar({
  partnerName,
  remainingCount,
  onSend,
}: EncouragementSenderProps): ReactElement {
  return (
    <View style={styles.bar}>
      <Row isSpread>
        <Text role="heading" variant="heading" style={styles.title}>
          Encourage {partnerName}
        </Text>
        <Text variant="caption" color="textSecondary">
          {formatRemainingCount(remainingCount)}
        </Text>
      </Row>
      <EncouragementTiles layout="row" onSend={onSend} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { gap: spacing.md, marginTop: spacing.xs },
  title: { maxWidth: '100%' },
});
