export const NOTIFICATION_KINDS = [
  'encouragement',
  'pairingRequest',
  'pairingConfirmed',
  'partnerArrived',
  'partnerGoalMet',
  'preciseDropped',
  'previewEnding',
  'goalProgress',
  'strideIdle',
  'sharingFailed',
  'continuousReminder',
] as const;

export type NotificationKind = (typeof NOTIFICATION_KINDS)[number];

/** Returns `value` as a notification kind, or null when this release does not know it. */
export function parseNotificationKind(value: unknown): NotificationKind | null {
  return NOTIFICATION_KINDS.find((kind) => kind === value) ?? null;
}
