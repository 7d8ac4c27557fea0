import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  Button,
  FeatureList,
  RingIllustration,
  SafetyDisclaimer,
  Screen,
  Text,
  useIsCompact,
  useIsLargeText,
  type Feature,
} from '../components/ui';
import { useAppDispatch, useAppSelector } from '../hooks/useAppStore';
import type { RootScreenProps } from '../navigation/types';
import { selectEntitlement } from '../store/entitlement/selectors';
import { startPreview } from '../store/entitlement/thunks';
import { spacing, useTheme } from '../theme';

const FEATURES: Feature[] = [
  {
    icon: 'heart',
    tone: 'self',
    title: 'Just the two of you',
    description: 'Your own goals, one streak to share.',
  },
  {
    icon: 'shield-checkmark',
    tone: 'partner',
    title: 'Location stays off',
    description: 'Until you share it, walk by walk.',
  },
];

const PREVIEW_FEATURE: Feature = {
  icon: 'sparkles',
  tone: 'plus',
  title: 'Seven days of Plus, free',
  description: 'No sign-up, no payment, no renewal.',
};

export function WelcomeScreen({ navigation }: RootScreenProps<'Welcome'>): ReactElement {
  const dispatch = useAppDispatch();
  const { colors } = useTheme();
  const isCompact = useIsCompact();
  const isLargeText = useIsLargeText();
  // Erasing the phone's data returns to this screen without restarting the preview.
  const isInPreview = useAppSelector(selectEntitlement)?.source === 'preview';

  useEffect(() => {
    void dispatch(startPreview());
  }, [dispatch]);

  return (
    <Screen
      gradientTone="self"
      footer={<Button label="Continue" onPress={() => navigation.navigate('StepSource')} />}
    >
      <View style={styles.brand}>
        <RingIllustration
          icon="footsteps"
          size={isCompact || isLargeText ? 104 : 188}
          trackColor={colors.surface}
        />
        <Text role="heading" variant={isCompact ? 'title' : 'display'} style={styles.name}>
          Alongside
        </Text>
        <Text variant="heading" weight="regular" color="textSecondary" align="center">
          Walk together, even when apart.
        </Text>
      </View>
      <View style={!isLargeText && [styles.features, !isCompact && styles.spaciousFeatures]}>
        <FeatureList features={isInPreview ? [...FEATURES, PREVIEW_FEATURE] : FEATURES} />
      </View>
      <SafetyDisclaimer />
    </Screen>
  );
}

const styles = StyleSheet.create({
  brand: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.xs },
  name: { marginTop: spacing.lg },
  features: { alignSelf: 'center', width: '100%', maxWidth: 296 },
  spaciousFeatures: { marginBottom: spacing.xxl + spacing.lg },
});
