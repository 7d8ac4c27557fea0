import type { ReactElement, ReactNode } from 'react';
import { formatPercent } from '../../domain/formatNumbers';
import { MapPlaceholder } from '../location/MapPlaceholder';
import { Badge, ProgressRings, Text } from '../ui';

interface StrideRingProps {
  /** Today's steps as a fraction of the daily goal, or null when the count is unknown. */
  goalProgress: number | null;
  isPaused: boolean;
  caption: string;
  /** Must render a `RingTime`. */
  renderTime: (ringSize: number) => ReactNode;
}

interface RingTimeProps {
  ringSize: number;
  elapsedTime: string;
}

const MAX_RING_SIZE = 272;
const MIN_RING_SIZE = 140;
const MIN_RING_SIZE_FOR_FULL_LABEL = 200;

export function RingTime({ ringSize, elapsedTime }: RingTimeProps): ReactElement {
  const hasHours = elapsedTime.length > 'mm:ss'.length;
  const fontSize = ringSize * (hasHours ? 0.165 : 0.21);
  return (
    <Text
      role="timer"
      variant="display"
      allowFontScaling={false}
      style={{ fontSize, lineHeight: fontSize * 1.2 }}
    >
      {elapsedTime}
    </Text>
  );
}

function formatRingLabel(goalProgress: number | null, ringSize: number): string {
  if (goalProgress === null) return 'walking time';
  const goalName = ringSize < MIN_RING_SIZE_FOR_FULL_LABEL ? 'goal' : 'today’s goal';
  return `${formatPercent(goalProgress)} of ${goalName}`;
}

export function StrideRing({
  goalProgress,
  isPaused,
  caption,
  renderTime,
}: StrideRingProps): ReactElement {
  function renderRing(size: number): ReactNode {
    if (size < MIN_RING_SIZE) return renderTime(MIN_RING_SIZE);
    return (
      <ProgressRings size={size} strokeWidth={size * 0.066} selfProgress={goalProgress ?? 0}>
        {renderTime(size)}
        {isPaused ? (
          <Badge label="Paused" icon="pause" tone="paused" />
        ) : (
          <Text variant="callout" color="textSecondary" maxFontSizeMultiplier={1.15}>
            {formatRingLabel(goalProgress, size)}
          </Text>
        )}
      </ProgressRings>
    );
  }

  return (
    <MapPlaceholder maxGraphicSize={MAX_RING_SIZE} renderGraphic={renderRing} caption={caption} />
  );
}
