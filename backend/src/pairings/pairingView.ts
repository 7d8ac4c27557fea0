import type { AppContext } from '../AppContext.js';
import { deriveInviteCode } from './inviteCodes.js';
import type { Pairing, PairingUser } from './queries.js';
import type { PairingView } from './schemas.js';

export interface ConfirmedUser extends PairingUser {
  utcOffsetMinutes: number;
}

export function hasConfirmed(user: PairingUser | null): user is ConfirmedUser {
  return user !== null && user.utcOffsetMinutes !== null;
}

export function isExpired(pairing: Pairing, now: Date): boolean {
  return pairing.status === 'pending' && pairing.expiresAt <= now;
}

export function getOtherUser({ inviter, invitee }: Pairing, userId: string): PairingUser | null {
  return inviter.id === userId ? invitee : inviter;
}

/** Returns a pending or active pairing as `userId` sees it. */
export function createPairingView(
  { clock, settings }: AppContext,
  pairing: Pairing,
  userId: string,
): PairingView {
  const now = clock.getDate();
  const self = pairing.inviter.id === userId ? pairing.inviter : pairing.invitee;
  const partner = getOtherUser(pairing, userId);
  const inactiveStatus = isExpired(pairing, now) ? 'expired' : 'pending';
  const status = pairing.status === 'active' ? 'active' : inactiveStatus;
  return {
    id: pairing.id,
    status,
    inviteCode: partner ? null : deriveInviteCode(settings.hashKey, pairing.id),
    expiresInMs: status === 'pending' ? pairing.expiresAt.getTime() - now.getTime() : null,
    partnerName: partner?.displayName ?? null,
    isConfirmedBySelf: hasConfirmed(self),
    isConfirmedByPartner: hasConfirmed(partner),
  };
}
