import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import type { IconName } from './Icon';
import { RingIllustration } from './RingIllustration';
import { Text } from './Text';
import { useIsCompact } from './useIsCompact';

interface ScreenIntroProps {
  /** Left out on small phones, so that the fields stay above the keyboard. */
  icon?: IconName;
  /** `large` suits a screen on which no keyboard opens by itself. */
  iconSize?: keyof typeof ILLUSTRATION_SIZES;
  title: string;
  children: ReactNode;
}

const ILLUSTRATION_SIZES = { regular: 88, large: 148 };

/** The question or task at the top of a form, with one sentence of explanation. */
export function ScreenIntro({
  icon,
  iconSize = 'regular',
  title,
  children,
}: ScreenIntroProps): ReactElement {
  const isCompact = useIsCompact();
  return (
    <View style={styles.intro}>
      {icon && !isCompact && (
        <View style={styles.illustration}>
          <RingIllustration icon={icon} size={ILLUSTRATION_SIZES[iconSize]} />
        </View>
      )}
      <Text role="heading" variant={isCompact ? 'stat' : 'title'} align="center">
        {title}
      </Text>
      <Text color="textSecondary" align="center">
        {children}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  intro: { gap: spacing.sm, marginBottom: spacing.md, paddingHorizontal: spacing.sm },
  illustration: { alignSelf: 'center', marginVertical: spacing.md },
});
