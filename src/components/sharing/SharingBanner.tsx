import type { ReactElement } from 'react';
import { LinkBanner, Strong } from '../ui';
import type { SharingSummary } from './describeSharing';

interface SharingBannerProps {
  summary: SharingSummary;
  onPress: () => void;
}

export function SharingBanner({ summary, onPress }: SharingBannerProps): ReactElement {
  const { partnerName, visibleData, locationNote, icon, tone } = summary;
  return (
    <LinkBanner icon={icon} tone={tone} onPress={onPress}>
      {partnerName} {visibleData === null ? 'can’t see your steps' : `sees ${visibleData}`}.{' '}
      <Strong>{locationNote}</Strong>
    </LinkBanner>
  );
}
