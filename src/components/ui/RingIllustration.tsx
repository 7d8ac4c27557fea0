import type { ReactElement } from 'react';

import type { ToneName } from '../../theme';
import { Icon, type IconName } from './Icon';
import { ProgressRings } from './ProgressRings';

interface RingIllustrationProps {
  icon: IconName;
  tone?: ToneName;
  size?: number;
  trackColor?: string;
}

const LOGO_PROGRESS = { selfProgress: 0.78, partnerProgress: 0.62 };

/** The logo's two rings around an icon. */
export function RingIllustration({
  icon,
  tone = 'self',
  size = 120,
  trackColor,
}: RingIllustrationProps): ReactElement {
  return (
    <ProgressRings
      size={size}
      strokeWidth={size * 0.095}
      trackColor={trackColor}
      {...LOGO_PROGRESS}
    >
      <Icon name={icon} size={Math.round(size * 0.3)} tone={tone} />
    </ProgressRings>
  );
}
