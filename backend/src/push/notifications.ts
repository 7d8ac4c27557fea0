import type { NotificationPreferences } from '../account/schemas.js';
import type { EncouragementKind } from '../encouragements/schemas.js';
import type { PushData } from './schemas.js';

export type Notification =
  | { kind: 'encouragement'; encouragementKind: EncouragementKind }
  | { kind: 'pairingRequest'; requesterName: string }
  | { kind: 'pairingConfirmed' | 'partnerArrived' | 'partnerGoalMet' | 'preciseDropped' };

interface NotificationText {
  title: string;
  body: string;
}

export const PREFERENCE_GROUPS: Record<PushData['kind'], keyof NotificationPreferences> = {
  encouragement: 'encouragements',
  pairingRequest: 'pairing',
  pairingConfirmed: 'pairing',
  partnerArrived: 'arrivals',
  partnerGoalMet: 'goalProgress',
  preciseDropped: 'plus',
};

const ENCOURAGEMENT_TEXTS: Record<EncouragementKind, string> = {
  cheer: 'Cheering you on',
  almost: 'You’re almost there',
  proud: 'Proud of you',
  walkTogether: 'Walk with me?',
};

export function formatNotification(
  notification: Notification,
  partnerName: string,
): NotificationText {
  switch (notification.kind) {
    case 'encouragement':
      return { title: partnerName, body: ENCOURAGEMENT_TEXTS[notification.encouragementKind] };
    case 'pairingRequest':
      return {
        title: `${notification.requesterName} wants to pair with you`,
        body: 'Nothing is shared until you both confirm.',
      };
    case 'pairingConfirmed':
      return {
        title: `You and ${partnerName} are paired`,
        body: 'Your location stays off until you choose to share it.',
      };
    case 'partnerArrived':
      return { title: `${partnerName} has arrived`, body: 'They marked their walk as finished.' };
    case 'partnerGoalMet':
      return { title: `${partnerName} reached today’s goal`, body: 'A good moment for a cheer.' };
    case 'preciseDropped':
      return {
        title: 'Your location sharing changed',
        body: 'Plus has ended, so Precise and continuous sharing are off. Approximate still works on walks.',
      };
  }
}
