import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, type ToneName } from '../../theme';
import type { IconName } from './Icon';
import { IconCircle } from './IconCircle';
import { Row } from './Row';
import { RowLabel } from './RowLabel';
import { useIsCompact } from './useIsCompact';

export interface Feature {
  icon: IconName;
  tone: ToneName;
  title: string;
  description: string;
}

export function FeatureList({ features }: { features: Feature[] }): ReactElement {
  const isCompact = useIsCompact();
  return (
    <View style={isCompact ? styles.compactList : styles.list}>
      {features.map(({ icon, tone, title, description }) => (
        <Row key={title} accessible>
          <IconCircle icon={icon} tone={tone} size={isCompact ? 36 : 44} />
          <RowLabel title={title} description={description} />
        </Row>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.lg },
  compactList: { gap: spacing.sm },
});
