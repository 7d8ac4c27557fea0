import { expect } from '@playwright/test';
import type { Environment } from './environment';
import { findPartnerCard } from './pairing';
import type { Phone } from './phone';
import { createSharedStride } from './sharing';

/** Leaves a Revoke, a step count and two encouragements in the outbox of an offline walker. */
export async function fillOutbox(environment: Environment) {
  const { walker, partner } = await createSharedStride(environment, 'Precise');
  await walker.setOnline(false);
  await walker.tapButton('Revoke');
  await walker.tapButton('Stop');
  await walker.addSteps(4321);
  await walker.tapTab('Together');
  await walker.tapButton('Cheer');
  await walker.tapButton('Almost there');
  await expect(walker.findText('You · Queued')).toHaveCount(2);
  return { walker, partner };
}

export async function expectOutboxDeliveredOnce(walker: Phone, partner: Phone) {
  await expect(partner.findText('Revoked')).toBeVisible();
  await partner.tapButton('Home');
  await expect(findPartnerCard(partner)).toContainText('4,321');
  await expect(walker.findText('You · Queued')).toHaveCount(0);
  await partner.tapTab('Together');
  await expect(partner.findText('You’re almost there')).toHaveCount(1);
  await expect(partner.findText('Cheering you on')).toHaveCount(1);
}
