export const ENCOURAGEMENT_KINDS = ['cheer', 'almost', 'proud', 'walkTogether'] as const;

/** The server enforces this limit. The app needs it to show a new day's allowance offline. */
export const DAILY_ENCOURAGEMENT_LIMIT = 20;

export type EncouragementKind = (typeof ENCOURAGEMENT_KINDS)[number];

export interface Encouragement {
  id: string;
  kind: EncouragementKind;
  /** `received` is from the partner. The other values are the states of the user's own. */
  status: 'received' | 'queued' | 'sent' | 'seen';
  /** `null` while queued. */
  sentAt: number | null;
}
