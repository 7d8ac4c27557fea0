import { useState, type ReactElement } from 'react';
import type { Units } from '../../domain/formatNumbers';
import type { SharingLevel } from '../../domain/sharing';
import { ConfirmSheet, Notice } from '../ui';
import { LevelOptions } from './LevelOptions';
import type { NoticeContent } from './NoticeList';
import { PENDING_UPGRADE_LABEL } from './sharingLevels';

export interface ContinuousSheetProps {
  partnerName: string;
  initialLevel: SharingLevel;
  units: Units;
  /** Explains the permission that the phone will ask for, or why the last attempt failed. */
  notice: NoticeContent | null;
  isPending: boolean;
  onConfirm: (level: SharingLevel) => void;
  onCancel: () => void;
}

/** Mount it to show it, so that each confirmation starts from `initialLevel`. */
export function ContinuousSheet({
  partnerName,
  initialLevel,
  units,
  notice,
  isPending,
  onConfirm,
  onCancel,
}: ContinuousSheetProps): ReactElement {
  const [level, setLevel] = useState(initialLevel);
  return (
    <ConfirmSheet
      isVisible
      title="Share between walks too?"
      message={`${partnerName} will see where you are about every 5 minutes, even when Alongside is closed, until you turn this off. We’ll remind you once a week.`}
      confirmLabel={isPending ? PENDING_UPGRADE_LABEL : 'Share continuously'}
      cancelLabel="Not now"
      isLoading={isPending}
      onConfirm={() => onConfirm(level)}
      onCancel={onCancel}
    >
      <LevelOptions
        hasPlus
        label="Continuous sharing level"
        levels={['approximate', 'precise']}
        selectedLevel={level}
        units={units}
        onSelect={setLevel}
      />
      {notice && <Notice {...notice} />}
    </ConfirmSheet>
  );
}
