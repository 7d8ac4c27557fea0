import { randomUUID } from 'node:crypto';
import { differenceInMilliseconds } from 'date-fns/differenceInMilliseconds';
import type { AppContext } from '../AppContext.js';
import { hasPlus } from '../entitlements/entitlement.js';
import { ApiError } from '../http/ApiError.js';
import { createNotPairedError } from '../pairings/errors.js';
import { emitPartnerEvents } from '../partner/events.js';
import { type Consent, requiresPlus } from './consent.js';
import {
  getAccountSharing,
  isStrideFinished,
  recordDowngrade,
  saveShareSteps,
} from './consentQueries.js';
import { writeConsent } from './consentWriter.js';
import { type ConsentTransaction, runConsentTransaction } from './expiry.js';
import type { ConsentDowngrade, ConsentUpgrade, ConsentView, RevokeQuery } from './schemas.js';
import { applyDowngrade, applyRevoke, applyUpgrade } from './transitions.js';

export function assertCurrentVersion(consent: Consent, consentVersion: number): void {
  if (consentVersion !== consent.version) {
    const message = `consentVersion must be ${consent.version}, received ${consentVersion}`;
    throw new ApiError(403, 'consent_outdated', message, { field: 'consentVersion' });
  }
}

export async function createConsentView(transaction: ConsentTransaction): Promise<ConsentView> {
  const { client, consent, now } = transaction;
  const { stride, userId } = consent;
  // A lock that had to wait returns the pairing from before the wait, so it is read again.
  const { pairingId, shareSteps } = await getAccountSharing(client, userId);
  return {
    consentVersion: consent.version,
    pairingId,
    shareSteps,
    continuousLevel: consent.continuousLevel,
    stride: stride && {
      strideId: stride.strideId,
      state: stride.state,
      level: stride.level,
      liveRoute: stride.liveRoute,
      expiresInMs: stride.expiresAt && differenceInMilliseconds(stride.expiresAt, now),
    },
    plusExpiredAt: consent.plusExpiredAt?.toISOString() ?? null,
  };
}

async function setShareSteps(
  { client, consent }: ConsentTransaction,
  shareSteps: boolean,
): Promise<void> {
  await saveShareSteps(client, consent.userId, shareSteps);
  await emitPartnerEvents(client, consent.userId);
}

async function assertUpgradeAllowed(
  { client, consent, now }: ConsentTransaction,
  upgrade: ConsentUpgrade,
  upgradedConsent: Consent,
): Promise<void> {
  assertCurrentVersion(consent, upgrade.consentVersion);
  const { stride, continuousLevel } = upgrade;
  if ((stride || continuousLevel) && !consent.pairingId) {
    throw createNotPairedError();
  }
  if (stride && (await isStrideFinished(client, consent.userId, stride.strideId))) {
    throw new ApiError(403, 'stride_finished', `Stride ${stride.strideId} has finished`);
  }
  if (requiresPlus(upgradedConsent) && !(await hasPlus(client, consent.userId, now))) {
    throw new ApiError(403, 'plus_required', 'Precise and continuous sharing require Plus');
  }
}

export function getConsent(context: AppContext, userId: string): Promise<ConsentView> {
  return runConsentTransaction(context, userId, createConsentView);
}

export function upgradeConsent(
  context: AppContext,
  userId: string,
  upgrade: ConsentUpgrade,
): Promise<ConsentView> {
  const showsSteps = upgrade.shareSteps === true;

  async function writeUpgrade(transaction: ConsentTransaction): Promise<ConsentView> {
    const { client, consent: previous, now } = transaction;
    const upgradedConsent = applyUpgrade(previous, upgrade, now);
    await assertUpgradeAllowed(transaction, upgrade, upgradedConsent);
    const consent = await writeConsent(context, client, previous, upgradedConsent);
    if (showsSteps) {
      await setShareSteps(transaction, true);
    }
    return createConsentView({ client, consent, now });
  }

  return runConsentTransaction(context, userId, writeUpgrade, { locksUser: showsSteps });
}

export function downgradeConsent(
  context: AppContext,
  userId: string,
  downgrade: ConsentDowngrade,
): Promise<ConsentView> {
  const hidesSteps = downgrade.shareSteps === false;

  async function writeDowngrade(transaction: ConsentTransaction): Promise<ConsentView> {
    const { client, consent: previous, now } = transaction;
    if (!(await recordDowngrade(client, userId, downgrade, now))) {
      return createConsentView(transaction);
    }
    const consent = await writeConsent(
      context,
      client,
      previous,
      applyDowngrade(previous, downgrade),
    );
    if (hidesSteps) {
      await setShareSteps(transaction, false);
    }
    return createConsentView({ client, consent, now });
  }

  return runConsentTransaction(context, userId, writeDowngrade, { locksUser: hidesSteps });
}

export function revokeLocation(
  context: AppContext,
  userId: string,
  { downgradeId = randomUUID(), pairingId }: RevokeQuery,
): Promise<void> {
  return runConsentTransaction(context, userId, async ({ client, consent, now }) => {
    const namesCurrentPairing = pairingId === undefined || pairingId === consent.pairingId;
    if (namesCurrentPairing && (await recordDowngrade(client, userId, { downgradeId }, now))) {
      await writeConsent(context, client, consent, applyRevoke(consent, now));
    }
  });
}
