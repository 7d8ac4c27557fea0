import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Avatar, Row, Text, useAnnouncement, useIsCompact, useIsLargeText } from '../ui';
import type { DisplayedLocationState } from './displayedLocation';
import { LOCATION_BADGES, LocationBadge } from './LocationBadge';

interface PartnerLocationHeaderProps {
  name: string;
  title: string;
  subtitle: string | null;
  state: DisplayedLocationState;
}

export function PartnerLocationHeader({
  name,
  title,
  subtitle,
  state,
}: PartnerLocationHeaderProps): ReactElement {
  const isCompact = useIsCompact();
  const isLargeText = useIsLargeText();
  useAnnouncement(`${name}: ${LOCATION_BADGES[state].label}`);

  return (
    <Row>
      {!isLargeText && <Avatar name={name} tone="partner" size={48} />}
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
        <LocationBadge state={state} />
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  // The badge wraps above the title, so that a long name cannot push it out of view.
  body: { flex: 1, flexWrap: 'wrap-reverse' },
  text: { maxWidth: '100%' },
});
