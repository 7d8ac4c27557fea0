import { hashWithKey } from '../auth/secrets.js';

export const INVITE_CODE_LENGTH = 6;
/** Leaves out the look-alike characters 0, O, 1, I and L. */
const ALPHABET = 'ABCDEFGHJKMNPQRSTUVWXYZ23456789';

/** Derives the code from the key, so that the inviter can fetch it although only a hash is stored. */
export function deriveInviteCode(hashKey: Buffer, pairingId: string): string {
  const digest = hashWithKey(hashKey, `pairingId:${pairingId}`);
  return Array.from({ length: INVITE_CODE_LENGTH }, (_, index) =>
    ALPHABET.charAt(digest.readUInt32BE(index * 4) % ALPHABET.length),
  ).join('');
}

export function hashInviteCode(hashKey: Buffer, inviteCode: string): Buffer {
  return hashWithKey(hashKey, `inviteCode:${inviteCode}`);
}
