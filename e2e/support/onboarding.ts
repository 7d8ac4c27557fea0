import type { Phone } from './phone';
import { findField } from './signIn';

export const WELCOME_TEXT = 'Walk together, even when apart.';

/** Leaves Welcome and waits for Step Source, whose button has the same label. */
export async function openStepSource(phone: Phone) {
  await phone.tapButton('Continue');
  await phone.findText('Count your steps').waitFor();
}

/** Completes Welcome, Step Source and Goals through their screens. */
export async function completeOnboarding(phone: Phone, dailyGoal?: string) {
  await openStepSource(phone);
  await phone.tapButton('Continue');
  if (dailyGoal) await findField(phone, 'Daily goal').fill(dailyGoal);
  await phone.tapButton('Save');
}
