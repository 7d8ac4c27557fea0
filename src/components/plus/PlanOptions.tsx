import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import type { Plan } from '../../domain/entitlement';
import { calculateMonthlyPrice, calculateSavingPercent, type Offer } from '../../domain/offers';
import { radius, spacing, useTheme } from '../../theme';
import { Badge, Button, OptionGroup, OptionRow, Text } from '../ui';
import { PLAN_NAMES } from './labels';

interface PlanOptionsProps {
  /** Null while loading, and empty if unavailable. */
  offers: Offer[] | null;
  selectedPlan: Plan;
  isDisabled: boolean;
  onSelect: (plan: Plan) => void;
  onRetry: () => void;
}

function describeOffer(offer: Offer): string {
  if (offer.plan === 'monthly') return 'Cancel any time';
  const monthlyPrice = calculateMonthlyPrice(offer).toLocaleString(undefined, {
    style: 'currency',
    currency: offer.currencyCode,
    currencyDisplay: 'narrowSymbol',
  });
  return `${monthlyPrice} a month, billed yearly`;
}

export function PlanOptions({
  offers,
  selectedPlan,
  isDisabled,
  onSelect,
  onRetry,
}: PlanOptionsProps): ReactElement {
  const { colors } = useTheme();
  const placeholderStyle = [styles.placeholder, { backgroundColor: colors.surfaceAlt }];

  if (offers === null) {
    return (
      <View aria-busy style={placeholderStyle}>
        <ActivityIndicator aria-hidden color={colors.textSecondary} />
        <Text variant="callout" color="textSecondary">
          Loading plans…
        </Text>
      </View>
    );
  }

  if (offers.length === 0) {
    return (
      <View role="alert" style={placeholderStyle}>
        <Text variant="label" align="center">
          Plans aren’t available right now
        </Text>
        <Text variant="caption" color="textSecondary" align="center">
          Check your connection and your store account.
        </Text>
        <Button label="Try again" icon="refresh" variant="plain" size="small" onPress={onRetry} />
      </View>
    );
  }

  return (
    <OptionGroup label="Plan">
      {offers.map((offer) => {
        const savingPercent = calculateSavingPercent(offer, offers);
        return (
          <OptionRow
            key={offer.plan}
            title={`${PLAN_NAMES[offer.plan]} · ${offer.displayPrice}`}
            description={describeOffer(offer)}
            badge={
              savingPercent > 0 && (
                <Badge
                  label={`Save ${savingPercent}%`}
                  tone="success"
                  style={[styles.saving, { backgroundColor: colors.surface }]}
                />
              )
            }
            isSelected={offer.plan === selectedPlan}
            isDisabled={isDisabled}
            onPress={() => onSelect(offer.plan)}
          />
        );
      })}
    </OptionGroup>
  );
}

const styles = StyleSheet.create({
  // As tall as the two options, so that nothing moves when they load.
  placeholder: {
    minHeight: 134,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.md,
    borderRadius: radius.row,
  },
  saving: { paddingHorizontal: spacing.sm, paddingVertical: 1 },
});
