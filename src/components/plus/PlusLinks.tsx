import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import { Button, Row, Text, Touchable, type ButtonAction } from '../ui';

interface PlusLinksProps {
  /** Restore is left out when this is undefined. */
  onRestore?: () => void;
  isRestoring?: boolean;
  onOpenTerms: () => void;
  onOpenPrivacy: () => void;
}

function LegalLink({ label, onPress }: ButtonAction): ReactElement {
  return (
    <Touchable role="link" onPress={onPress} style={styles.link}>
      <Text variant="callout" color="textSecondary">
        {label}
      </Text>
    </Touchable>
  );
}

export function PlusLinks({
  onRestore,
  isRestoring,
  onOpenTerms,
  onOpenPrivacy,
}: PlusLinksProps): ReactElement {
  return (
    <Row gap="xs" style={styles.row}>
      {onRestore && (
        <Button
          label="Restore"
          variant="plain"
          tone="neutral"
          size="small"
          isLoading={isRestoring}
          onPress={onRestore}
        />
      )}
      <LegalLink label="Terms" onPress={onOpenTerms} />
      <LegalLink label="Privacy" onPress={onOpenPrivacy} />
    </Row>
  );
}

const styles = StyleSheet.create({
  // The touch targets are taller than their text, so they may overlap the surrounding spacing.
  row: { flexWrap: 'wrap', justifyContent: 'center', marginVertical: -spacing.sm },
  link: { justifyContent: 'center', paddingHorizontal: spacing.lg },
});
