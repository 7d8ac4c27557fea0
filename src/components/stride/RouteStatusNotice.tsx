import type { ReactElement } from 'react';
import type { FinishedStride } from '../../domain/stride';
import { LinkBanner, Notice, Strong } from '../ui';

interface RouteStatusNoticeProps {
  status: FinishedStride['routeStatus'];
  onOpenRoutes: () => void;
  onOpenPlus: () => void;
}

export function RouteStatusNotice({
  status,
  onOpenRoutes,
  onOpenPlus,
}: RouteStatusNoticeProps): ReactElement | null {
  switch (status) {
    case 'saved':
      return (
        <LinkBanner icon="map-outline" onPress={onOpenRoutes}>
          <Strong>Saved to Routes,</Strong> on this phone only.
        </LinkBanner>
      );
    case 'plusRequired':
      return (
        <LinkBanner icon="lock-closed" tone="plus" onPress={onOpenPlus}>
          This route isn’t saved. <Strong>Keep your next ones with Plus.</Strong>
        </LinkBanner>
      );
    case 'failed':
      return (
        <Notice
          tone="danger"
          title="This route couldn’t be saved"
          message="Your steps still count. Free up some space on your phone before your next walk."
        />
      );
    case 'saving':
    case 'empty':
      return null;
  }
}
