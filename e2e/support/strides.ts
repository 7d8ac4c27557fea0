import { expect } from '@playwright/test';
import type { Environment } from './environment';
import type { Phone } from './phone';

type LevelName = 'Off' | 'Approximate' | 'Precise';

export function findSwitch({ page }: Phone, title: string) {
  return page.getByRole('switch', { name: title });
}

export function findLevelOption({ page }: Phone, level: LevelName) {
  return page.getByRole('radio', { name: new RegExp(`^${level}`) }).last();
}

/** Starts a stride from any tab, and leaves the phone on the Stride screen. */
export async function startStride(phone: Phone) {
  await phone.tapTab('Start Stride');
  await expect(phone.findButton('Pause')).toBeVisible();
}

export async function chooseLevel(phone: Phone, level: LevelName) {
  await phone.tapButton(/^(Sharing|Continuous|Paused): /);
  await findLevelOption(phone, level).click();
}

export async function startSharedStride(phone: Phone, level: LevelName) {
  await startStride(phone);
  await chooseLevel(phone, level);
  await expect(phone.findButton(`Sharing: ${level}`)).toBeVisible();
}

export async function enableLiveRoute(phone: Phone) {
  await findSwitch(phone, 'Live route').click();
  await expect(findSwitch(phone, 'Live route')).toBeChecked();
  await expect(phone.findText('Turning on…')).toBeHidden();
}

/** Turns on the private map of a phone that has not been asked for location yet. */
export async function enableMap(phone: Phone) {
  await findSwitch(phone, 'Show my map').click();
  await phone.tapButton('Continue');
  await expect(phone.page.getByRole('img', { name: 'Map of your route' })).toBeVisible();
}

/** Moves the phone along the fake route at 1.4 m/s while every clock advances by `durationMs`. */
export async function simulateMovement(environment: Environment, phone: Phone, durationMs: number) {
  await phone.page.evaluate(() => devPhone.services.location.setMoving(true));
  await environment.advanceClock(durationMs);
  await phone.page.evaluate(() => devPhone.services.location.setMoving(false));
}

/** Opens Partner Live from Home. */
export async function openPartnerLive(phone: Phone) {
  await phone.page.getByRole('group', { name: 'Partner' }).getByRole('button').first().click();
  await expect(phone.findText(/^In an emergency/)).toBeVisible();
}

/** Opens Sharing Settings from Home. */
export async function openSharingSettings(phone: Phone) {
  await phone.tapButton(/ (sees|can’t see) /);
  await expect(findSwitch(phone, 'Share step progress')).toBeVisible();
}

/** Turns on continuous sharing from Home, and returns to Home. */
export async function enableContinuousSharing(phone: Phone, level: LevelName) {
  await openSharingSettings(phone);
  await findSwitch(phone, 'Continuous sharing').click();
  await expect(phone.findButton('Share continuously')).toBeVisible();
  await findLevelOption(phone, level).click();
  await phone.tapButton('Share continuously');
  await expect(findSwitch(phone, 'Continuous sharing')).toBeChecked();
  await phone.tapButton('Back');
}
