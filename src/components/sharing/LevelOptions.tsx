import type { ReactElement } from 'react';
import type { Units } from '../../domain/formatNumbers';
import type { SharingLevel } from '../../domain/sharing';
import { OptionGroup, OptionRow, PlusBadge } from '../ui';
import { AREA_SIZE_LABELS, LEVEL_APPEARANCES, PENDING_UPGRADE_LABEL } from './sharingLevels';

export interface LevelOptionsProps {
  label: string;
  levels?: SharingLevel[];
  selectedLevel: SharingLevel;
  /** The level that was requested and that the server has not confirmed. */
  pendingLevel?: SharingLevel;
  isContinuousOn?: boolean;
  hasPlus: boolean;
  units: Units;
  onSelect: (level: SharingLevel) => void;
}

export function LevelOptions({
  label,
  levels = ['off', 'approximate', 'precise'],
  selectedLevel,
  pendingLevel,
  isContinuousOn = false,
  hasPlus,
  units,
  onSelect,
}: LevelOptionsProps): ReactElement {
  const descriptions: Record<SharingLevel, string> = {
    off: isContinuousOn ? 'Continuous sharing stays on' : 'The walk isn’t shared',
    approximate: `An area of about ${AREA_SIZE_LABELS[units]}`,
    precise: 'Your exact position',
  };
  return (
    <OptionGroup label={label}>
      {levels.map((level) => (
        <OptionRow
          key={level}
          title={LEVEL_APPEARANCES[level].label}
          description={level === pendingLevel ? PENDING_UPGRADE_LABEL : descriptions[level]}
          icon={LEVEL_APPEARANCES[level].icon}
          trailing={level === 'precise' && !hasPlus && <PlusBadge />}
          isSelected={level === selectedLevel}
          onPress={() => onSelect(level)}
        />
      ))}
    </OptionGroup>
  );
}
