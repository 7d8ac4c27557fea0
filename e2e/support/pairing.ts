import type { Environment } from './environment';
import type { Phone } from './phone';
import { findField } from './signIn';
import { findSwitch, openSharingSettings } from './strides';

/** Two display names of the maximum length, 30 characters. */
export const LONG_NAMES = ['Alexandria Montgomery-Whitford', 'Bartholomew Featherstonehaughs'];

export function findPartnerCard({ page }: Phone) {
  return page.getByRole('group', { name: 'Partner' });
}

export async function createUnpairedUsers(environment: Environment, names = ['Maya', 'Jonah']) {
  const [maya, jonah] = await Promise.all([
    environment.createSignedInPhone('maya@example.com', names[0]),
    environment.createSignedInPhone('jonah@example.com', names[1]),
  ]);
  return { maya, jonah };
}

export function readInviteCode({ page }: Phone) {
  return page.getByRole('img', { name: 'Your code' }).innerText();
}

/** Creates an invite from Home, and returns its code. */
export async function createInvite(phone: Phone) {
  await phone.tapButton('Invite a partner');
  await phone.tapButton('Create an invite');
  return readInviteCode(phone);
}

export async function submitInviteCode(phone: Phone, inviteCode: string) {
  await findField(phone, 'Invite code').fill(inviteCode);
  await phone.tapButton('Join');
}

export async function joinInvite(phone: Phone, inviteCode: string) {
  await phone.tapButton('Invite a partner');
  await submitInviteCode(phone, inviteCode);
}

/** Ends the pairing from Home, and leaves the phone on Sharing Settings. */
export async function endPairing(phone: Phone) {
  await openSharingSettings(phone);
  await phone.tapButton(/^End pairing/);
  await phone.tapSheetButton('End pairing');
}

/** Toggles step sharing from Home, and returns to Home. */
export async function toggleStepSharing(phone: Phone) {
  await openSharingSettings(phone);
  await findSwitch(phone, 'Share step progress').click();
  await phone.tapButton('Back');
}
