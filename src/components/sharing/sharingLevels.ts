import type { Units } from '../../domain/formatNumbers';
import type { SharingLevel } from '../../domain/sharing';
import type { ToneName } from '../../theme';
import { LOCATION_BADGES } from '../location/LocationBadge';
import type { IconName } from '../ui';

interface LevelAppearance {
  label: string;
  icon: IconName;
  tone: ToneName;
}

export const LEVEL_APPEARANCES: Record<SharingLevel, LevelAppearance> = {
  off: { label: 'Off', icon: 'eye-off-outline', tone: 'neutral' },
  approximate: LOCATION_BADGES.approximate,
  precise: LOCATION_BADGES.precise,
};

export const AREA_SIZE_LABELS: Record<Units, string> = {
  metric: '1\u00a0km',
  imperial: '0.6\u00a0mi',
};

export const PENDING_UPGRADE_LABEL = 'Turning on…';
