import type { ReactElement } from 'react';
import { ConfirmSheet, FeatureList, type Feature } from '../ui';

export interface LocationPermissionSheetProps {
  isVisible: boolean;
  /** False when only the system settings can grant the permission. */
  canAskAgain: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

const FEATURES: Feature[] = [
  {
    icon: 'map',
    tone: 'self',
    title: 'Your route and real distance',
    description: 'Recorded during a walk, even when locked.',
  },
  {
    icon: 'shield-checkmark',
    tone: 'partner',
    title: 'Private to you',
    description: 'Your route stays on this phone.',
  },
];

export function LocationPermissionSheet({
  canAskAgain,
  ...sheetProps
}: LocationPermissionSheetProps): ReactElement {
  return (
    <ConfirmSheet
      title="See your walk on a map"
      message={
        canAskAgain
          ? 'Next, your phone will ask to let Alongside use your location.'
          : 'Location is turned off for Alongside. You can allow it in your phone’s settings.'
      }
      confirmLabel={canAskAgain ? 'Continue' : 'Open Settings'}
      cancelLabel="Count steps only"
      {...sheetProps}
    >
      <FeatureList features={FEATURES} />
    </ConfirmSheet>
  );
}
