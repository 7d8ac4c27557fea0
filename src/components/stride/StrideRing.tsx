import type { ReactElement, ReactNode } from 'react';
import { formatPercent } from '../../domain/formatNumbers';
import type { TextVariant } from '../../theme';
import { MapPlaceholder } from '../location/MapPlaceholder';
import { Badge, ProgressRings, Text } from '../ui';

interface StrideRingProps {
  /** Today's steps as a fraction of the daily goal, or null when the count is unknown. */
  goalProgress: number | null;
  isPaused: boolean;
  caption: string;
  renderTime: (variant: TextVariant) => ReactNode;
}

const MAX_RING_SIZE = 272;
const MIN_RING_SIZE = 140;

/** Returns the largest variant at which "1:00:00" fits inside the ring. */
function getTimeVariant(ringSize: number): TextVariant {
  if (ringSize >= 256) return 'hero';
  return ringSize >= 190 ? 'display' : 'title';
}

export function StrideRing({
  goalProgress,
  isPaused,
  caption,
  renderTime,
}: StrideRingProps): ReactElement {
  function renderRing(size: number): ReactNode {
    if (size < MIN_RING_SIZE) return renderTime('title');
    const variant = getTimeVariant(size);
    return (
      <ProgressRings size={size} strokeWidth={size * 0.066} selfProgress={goalProgress ?? 0}>
        {renderTime(variant)}
        {isPaused && <Badge label="Paused" icon="pause" tone="paused" />}
        {!isPaused && goalProgress !== null && (
          <Text variant="callout" color="textSecondary" maxFontSizeMultiplier={1.15}>
            {formatPercent(goalProgress)} of {variant === 'title' ? 'goal' : 'today’s goal'}
          </Text>
        )}
      </ProgressRings>
    );
  }

  return (
    <MapPlaceholder maxGraphicSize={MAX_RING_SIZE} renderGraphic={renderRing} caption={caption} />
  );
}
