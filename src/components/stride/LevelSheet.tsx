import type { ReactElement } from 'react';
import type { SharingLevel } from '../../domain/sharing';
import { LevelOptions, type LevelOptionsProps } from '../sharing/LevelOptions';
import type { NoticeContent } from '../sharing/NoticeList';
import { ConfirmSheet, Notice, Sheet, Text } from '../ui';

interface LevelSheetProps {
  isVisible: boolean;
  partnerName: string | null;
  optionsProps: LevelOptionsProps;
  permissionNotice: NoticeContent | null;
  onInvite: () => void;
  onClose: () => void;
}

export function LevelSheet({
  isVisible,
  partnerName,
  optionsProps,
  permissionNotice,
  onInvite,
  onClose,
}: LevelSheetProps): ReactElement {
  function handleInvite(): void {
    onClose();
    onInvite();
  }

  function handleSelect(level: SharingLevel): void {
    onClose();
    optionsProps.onSelect(level);
  }

  if (partnerName === null) {
    return (
      <ConfirmSheet
        isVisible={isVisible}
        title="Walk alongside someone"
        message="Pair with one person you trust, and you can choose to share a walk with them. This walk keeps going meanwhile."
        confirmLabel="Invite a partner"
        cancelLabel="Not now"
        onConfirm={handleInvite}
        onCancel={onClose}
      />
    );
  }

  return (
    <Sheet isVisible={isVisible} title="Share this walk" onClose={onClose}>
      <Text color="textSecondary">
        Choose what {partnerName} sees until this walk ends. You can change it at any time.
      </Text>
      <LevelOptions {...optionsProps} onSelect={handleSelect} />
      {permissionNotice && <Notice {...permissionNotice} />}
    </Sheet>
  );
}
