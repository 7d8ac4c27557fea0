import type { SharingFailure } from '../../domain/sharing';
import type { NoticeContent } from './NoticeList';

export const PERMISSION_NOTICES = {
  foreground: {
    icon: 'location-outline',
    tone: 'partner',
    title: 'Your phone will ask for location',
    message: 'Alongside uses it during this walk, even when your phone is locked.',
  },
  always: {
    icon: 'location-outline',
    tone: 'partner',
    title: 'Your phone will ask for location',
    message: 'Choose “Always” or “Allow all the time”, so that it works between walks.',
  },
  denied: {
    icon: 'location-outline',
    tone: 'warning',
    title: 'Location is off for Alongside',
    message: 'Allow it in your phone’s settings to share a walk.',
  },
  alwaysDenied: {
    icon: 'location-outline',
    tone: 'warning',
    title: 'This needs location all the time',
    message: 'In your phone’s settings, set Alongside’s location to “Always”, then try again.',
  },
  reducedAccuracy: {
    icon: 'locate-outline',
    tone: 'warning',
    title: 'Precise location is off for Alongside',
    message: 'Until you allow it in your phone’s settings, only an area is shared.',
  },
} satisfies Record<string, NoticeContent>;

export const CONSENT_NOTICES = {
  plusExpired: {
    icon: 'sparkles',
    tone: 'plus',
    title: 'Plus has ended',
    message: 'Precise and continuous sharing are off. Any walk you’re sharing is now Approximate.',
  },
  sharingStopped: {
    icon: 'eye-off-outline',
    tone: 'revoked',
    title: 'Location sharing has stopped',
    message: 'You can turn it on again whenever you like.',
  },
} satisfies Record<string, NoticeContent>;

export const STRIDE_PROMPTS = {
  restored: { icon: 'walk', title: 'Your walk is still going' },
  restoredPaused: {
    icon: 'pause',
    tone: 'paused',
    title: 'We paused your walk while you were away',
  },
  inactive: { icon: 'help-circle-outline', tone: 'paused', title: 'Still walking?' },
} satisfies Record<string, Omit<NoticeContent, 'message'>>;

const PENDING_APPEARANCE = { icon: 'cloud-offline-outline', tone: 'warning' } as const;
const PENDING_MESSAGE =
  'Your change hasn’t gone through yet. Open Alongside again when you’re online.';

export const PENDING_PAIRING_END_NOTICE: NoticeContent = {
  ...PENDING_APPEARANCE,
  title: 'Your pairing or invite hasn’t ended yet',
  message: 'Any steps you shared stay visible until you open Alongside online.',
};

export function createPendingDowngradeNotice(partnerName: string): NoticeContent {
  return {
    ...PENDING_APPEARANCE,
    title: `${partnerName} may still see your last location`,
    message: PENDING_MESSAGE,
  };
}

export function createPendingArrivalNotice(partnerName: string): NoticeContent {
  return {
    ...PENDING_APPEARANCE,
    title: `${partnerName} may not know yet that you arrived`,
    message: 'They may still see your last location. Open Alongside again when you’re online.',
  };
}

export function createPendingStepsNotice(partnerName: string): NoticeContent {
  return {
    ...PENDING_APPEARANCE,
    title: `${partnerName} may still see your steps`,
    message: PENDING_MESSAGE,
  };
}

export function createUnsharedArrivalNotice(partnerName: string): NoticeContent {
  return {
    icon: 'notifications-off-outline',
    title: `${partnerName} wasn’t notified`,
    message: 'Arrive only tells them when the walk itself is shared.',
  };
}

export function createArrivalNotice(partnerName: string): NoticeContent {
  return {
    icon: 'flag',
    tone: 'arrived',
    title: `${partnerName} can see that you arrived`,
    message: 'That location shows for up to an hour.',
  };
}

export function createFailureNotice(partnerName: string, failure: SharingFailure): NoticeContent {
  const messages: Record<SharingFailure, string> = {
    noPermission: 'Alongside isn’t allowed to use your location.',
    noFix: 'Your phone can’t find where you are. It often helps to move into the open.',
    network:
      'There’s no connection, so only your last location shows. Sharing carries on when you’re back online.',
  };
  return {
    icon: 'warning-outline',
    tone: 'warning',
    title: `${partnerName} isn’t getting your location`,
    message: messages[failure],
  };
}
