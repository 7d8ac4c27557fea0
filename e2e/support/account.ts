import type { Phone } from './phone';
import { findField } from './signIn';

/** Opens Account from Home and taps the row whose title starts with `title`. */
export async function openAccountRow(phone: Phone, title: string) {
  await phone.tapButton('Account');
  await phone.tapButton(new RegExp(`^${title}`));
}

export async function submitAccountDeletion(phone: Phone, confirmation = 'DELETE') {
  await findField(phone, 'Type DELETE to confirm').fill(confirmation);
  await phone.tapButton('Delete my account');
}

/** Signs out from Home. */
export async function signOut(phone: Phone) {
  await openAccountRow(phone, 'Sign out');
  await phone.tapSheetButton('Sign out');
}

/** Grants the notification permission from Home, and returns to Home once the token is uploaded. */
export async function enableNotifications(phone: Phone) {
  await openAccountRow(phone, 'Notifications');
  await Promise.all([
    phone.page.waitForResponse('**/push-token'),
    phone.tapButton('Turn on notifications'),
  ]);
  await phone.tapButton('Back');
  await phone.tapButton('Back');
}
