import type { ReactElement } from 'react';
import type { SharingStatus } from '../../domain/sharing';
import { SwitchRow } from '../ui';
import { PENDING_UPGRADE_LABEL } from './sharingLevels';

interface LiveRouteSwitchProps {
  partnerName: string;
  status: SharingStatus;
  onValueChange: (liveRoute: boolean) => void;
}

export function LiveRouteSwitch({
  partnerName,
  status,
  onValueChange,
}: LiveRouteSwitchProps): ReactElement {
  const isPending = status.pendingUpgrade?.liveRoute === true;
  return (
    <SwitchRow
      title={`Live route to ${partnerName}`}
      description={isPending ? PENDING_UPGRADE_LABEL : 'Disappears when this walk ends'}
      value={status.liveRoute || isPending}
      onValueChange={onValueChange}
    />
  );
}
