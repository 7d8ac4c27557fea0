import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { PartnerLocationState } from '../../domain/partnerLocation';
import { Avatar, Row, Text, useIsCompact } from '../ui';
import { LocationBadge } from './LocationBadge';

interface PartnerLocationHeaderProps {
  name: string;
  title: string;
  subtitle: string | null;
  state: PartnerLocationState;
}

export function PartnerLocationHeader({
  name,
  title,
  subtitle,
  state,
}: PartnerLocationHeaderProps): ReactElement {
  const isCompact = useIsCompact();
  return (
    <Row>
      <Avatar name={name} tone="partner" size={48} />
      <Row isSpread gap="sm" style={styles.body}>
        <View style={styles.text}>
          <Text role="heading" variant={isCompact ? 'label' : 'heading'} weight="bold">
            {title}
          </Text>
          {subtitle !== null && (
            <Text variant="caption" color="textSecondary">
              {subtitle}
            </Text>
          )}
        </View>
        <View aria-live="polite">
          <LocationBadge state={state} />
        </View>
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  text: { maxWidth: '100%' },
});
