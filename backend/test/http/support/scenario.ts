import { sendEncouragement } from '../../support/encouragements.js';
import { createSharedStride, getConsent } from '../../support/location.js';
import { createDay, START_DATE, uploadDay } from '../../support/steps.js';

/** Returns a couple who share everything, and request values that refer to their data. */
export async function createScenario(server) {
  const { walker, partner, pairingId, strideId } = await createSharedStride(server);
  await uploadDay(walker, createDay(START_DATE, 4200));
  const { body: receipt } = await sendEncouragement(partner, pairingId).expect(200);
  const { consentVersion } = await getConsent(walker);
  const knownValues = {
    ...createDay(START_DATE, 8000),
    from: START_DATE,
    to: START_DATE,
    id: pairingId,
    pairingId,
    strideId,
    consentVersion,
    level: 'approximate',
    before: receipt.encouragement.id,
    throughId: receipt.encouragement.id,
  };
  return { walker, partner, knownValues };
}
