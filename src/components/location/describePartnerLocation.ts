import type { Units } from '../../domain/formatNumbers';
import { formatAge, formatDuration, formatTime } from '../../domain/formatTimes';
import { AREA_SIZE_LABELS } from '../sharing/sharingLevels';
import type { DisplayedLocation } from './displayedLocation';

interface PartnerLocationContext {
  name: string;
  units: Units;
  currentTime: number;
  isViewerOffline: boolean;
}

interface PartnerLocationText {
  title: string;
  /** A sentence under the map, or the heading that replaces the map. */
  message: string;
}

/** Returns "Updated 2 min ago", or null when the state has no time. */
export function describeLocationAge(
  { updatedAt }: DisplayedLocation,
  currentTime: number,
): string | null {
  return updatedAt === null ? null : `Updated ${formatAge(currentTime - updatedAt)}`;
}

export function describePartnerLocation(
  { state, mode, point, updatedAt }: DisplayedLocation,
  { name, units, currentTime, isViewerOffline }: PartnerLocationContext,
): PartnerLocationText {
  const isStride = mode === 'stride';
  const liveTitle = isStride ? `${name} is walking` : `${name}’s location`;
  const scope = isStride ? 'for this walk only' : 'about every 5 minutes';
  const areaSuffix = point?.level === 'approximate' ? ', somewhere in this area' : '';
  const eventTime = updatedAt ?? currentTime;

  switch (state) {
    case 'approximate':
      return {
        title: liveTitle,
        message: `Somewhere in this area. ${name} chose to share within about ${AREA_SIZE_LABELS[units]}, ${scope}.`,
      };
    case 'precise':
      return {
        title: liveTitle,
        message: `${isStride ? 'Walking now. ' : ''}${name} chose to share an exact position, ${scope}.`,
      };
    case 'paused':
      return {
        title: `${name} paused`,
        message: `Taking a break${areaSuffix}. The map stays as it is until they resume.`,
      };
    case 'stale':
      return {
        title: `${name}’s last location`,
        message: `No update for ${formatDuration(currentTime - eventTime)}.${isViewerOffline ? '' : ' Their phone may be offline.'}`,
      };
    case 'arrived':
      return {
        title: `${name} has arrived`,
        message: `Arrived at ${formatTime(eventTime)}${areaSuffix}.`,
      };
    case 'unavailable':
      return { title: name, message: 'Sharing is on, but their phone has no location' };
    case 'revoked':
      return { title: name, message: 'Location sharing was turned off' };
    case 'ended':
      return { title: name, message: 'The walk has ended' };
    case 'unknown':
      return {
        title: name,
        message: isViewerOffline
          ? 'Can’t check while you’re offline'
          : 'Checking for a shared location…',
      };
    case 'notSharing':
      return {
        title: name,
        message: isViewerOffline ? 'No location to show' : 'No location is being shared',
      };
  }
}
