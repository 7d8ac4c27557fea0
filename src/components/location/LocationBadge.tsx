import type { ReactElement } from 'react';
import type { ToneName } from '../../theme';
import { Badge, type IconName } from '../ui';
import type { DisplayedLocationState } from './displayedLocation';

interface LocationBadgeProps {
  state: DisplayedLocationState;
}

export const LOCATION_BADGES: Record<
  DisplayedLocationState,
  { label: string; icon: IconName; tone: ToneName }
> = {
  unknown: { label: 'Not known yet', icon: 'ellipsis-horizontal', tone: 'neutral' },
  notSharing: { label: 'Not sharing', icon: 'shield-outline', tone: 'neutral' },
  approximate: { label: 'Approximate', icon: 'radio-outline', tone: 'approximate' },
  precise: { label: 'Precise', icon: 'navigate', tone: 'precise' },
  paused: { label: 'Paused', icon: 'pause', tone: 'paused' },
  stale: { label: 'Stale', icon: 'time-outline', tone: 'stale' },
  unavailable: { label: 'Unavailable', icon: 'help-circle-outline', tone: 'unavailable' },
  revoked: { label: 'Revoked', icon: 'eye-off-outline', tone: 'revoked' },
  arrived: { label: 'Arrived', icon: 'flag', tone: 'arrived' },
  ended: { label: 'Ended', icon: 'stop-circle-outline', tone: 'ended' },
};

export function LocationBadge({ state }: LocationBadgeProps): ReactElement {
  return <Badge {...LOCATION_BADGES[state]} />;
}
