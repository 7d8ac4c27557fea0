import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import type { IconName } from './Icon';
import { RingIllustration } from './RingIllustration';
import { Text } from './Text';
import { useIsCompact } from './useIsCompact';
import { useIsKeyboardVisible } from './useIsKeyboardVisible';
import { useIsLargeText } from './useIsLargeText';

interface ScreenIntroProps {
  icon?: IconName;
  /** `large` suits a screen on which no keyboard opens by itself. */
  iconSize?: keyof typeof ILLUSTRATION_SIZES;
  title: string;
  children: ReactNode;
}

const ILLUSTRATION_SIZES = { regular: 88, large: 148 };

/** The heading and explanation of a form. It shrinks so that the fields stay above the keyboard. */
export function ScreenIntro({
  icon,
  iconSize = 'regular',
  title,
  children,
}: ScreenIntroProps): ReactElement {
  const isCompact = useIsCompact();
  const isLargeText = useIsLargeText();
  const isCondensed = isCompact || isLargeText;
  const isKeyboardVisible = useIsKeyboardVisible();
  return (
    <View style={styles.intro}>
      {icon && !isCondensed && !isKeyboardVisible && (
        <View style={styles.illustration}>
          <RingIllustration icon={icon} size={ILLUSTRATION_SIZES[iconSize]} />
        </View>
      )}
      <Text role="heading" variant={isCondensed ? 'stat' : 'title'} align="center">
        {title}
      </Text>
      {!(isCondensed && isKeyboardVisible) && (
        <Text color="textSecondary" align="center">
          {children}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  intro: { gap: spacing.sm, marginBottom: spacing.md, paddingHorizontal: spacing.sm },
  illustration: { alignSelf: 'center', marginVertical: spacing.md },
});
