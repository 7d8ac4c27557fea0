import type { Backend } from './backend';
import type { Phone } from './phone';

export function findField({ page }: Phone, name: string) {
  return page.getByRole('textbox', { name, exact: true });
}

/** Submits `email` on Sign In, and returns the message that the SMTP inbox received. */
export async function requestEmailCode(phone: Phone, backend: Backend, email: string) {
  await findField(phone, 'Email').fill(email);
  await phone.tapButton('Send code');
  await findField(phone, 'Sign-in code').waitFor();
  return backend.readLatestMessage(email.trim().toLowerCase());
}

export async function saveName(phone: Phone, displayName: string) {
  await findField(phone, 'Your name').fill(displayName);
  await phone.tapButton('Save');
}

/** Completes the open Sign In screen. A new account needs `displayName`. */
export async function signInWithEmail(
  phone: Phone,
  backend: Backend,
  email: string,
  displayName?: string,
) {
  const { code } = await requestEmailCode(phone, backend, email);
  await findField(phone, 'Sign-in code').fill(code);
  if (displayName) await saveName(phone, displayName);
}

export async function openSignIn(phone: Phone) {
  await phone.tapButton('Account');
  await phone.tapButton('Sign in');
}
