import { describe, expect, it } from 'vitest';
import { sendEncouragement } from '../support/encouragements.js';
import { expectError } from '../support/errors.js';
import { downgradeConsent, MINUTE_MS, upgradeConsent } from '../support/location.js';
import { connectSocket } from '../support/socket.js';
import {
  createDay,
  createDays,
  getPartnerView,
  START_DATE,
  uploadDay,
  uploadDays,
} from '../support/steps.js';
import {
  confirmPairing,
  createPairedUsers,
  createPendingPairing,
  createUser,
} from '../support/users.js';
import { START_TIME, useTestServer } from '../support/useTestServer.js';

const MARCH = { from: '2026-03-01', to: '2026-03-31' };
const server = useTestServer();

function requestPartnerHistory(viewer, range = MARCH) {
  return viewer.client.get('/partner/steps').query(range);
}

function listDates({ steps }) {
  return steps.days.map((day) => day.date);
}

describe('shared steps', () => {
  it("shows the partner's day and its age, without the installation or source", async () => {
    const { walker, partner } = await createPairedUsers(server);
    const day = createDay(START_DATE, 4200);
    await uploadDay(walker, day);
    server.clock.advance(5 * MINUTE_MS);

    const { steps } = await getPartnerView(partner);

    const { date, startsAt, endsAt } = day;
    expect(steps).toEqual({
      days: [{ date, startsAt, endsAt, goal: 7000, steps: 4200 }],
      ageMs: 5 * MINUTE_MS,
    });
  });

  it("includes the server's time", async () => {
    const { partner } = await createPairedUsers(server);

    expect((await getPartnerView(partner)).serverTime).toBe(START_TIME);
  });

  it("sends new steps to the partner's socket on another process", async () => {
    const { walker, partner } = await createPairedUsers(server);
    const socket = await connectSocket(await server.startPeer(), partner.token);

    await uploadDay(walker, createDay(START_DATE, 4200));

    const message = await socket.waitForMessage({ type: 'partner' });
    expect(message.partner.steps.days).toMatchObject([{ steps: 4200 }]);
  });

  it('sends the new couple streak to the user whose upload extends it', async () => {
    const { walker, partner } = await createPairedUsers(server);
    await uploadDay(partner, createDay(START_DATE, 8000));
    const socket = await connectSocket(server, walker.token);

    await uploadDay(walker, createDay(START_DATE, 8000));

    await expect.poll(() => socket.messages.at(-1).partner?.coupleStreak.current).toBe(1);
  });

  it('shows no day from before the pairing', async () => {
    const { walker, partner } = await createPairedUsers(server);

    await uploadDays(walker, createDays('2026-03-08', [100, 200, 300]));

    expect(listDates(await getPartnerView(partner))).toEqual([START_DATE]);
    expect(listDates((await requestPartnerHistory(partner)).body)).toEqual([START_DATE]);
  });

  it('limits the view to 8 days and serves older days by range', async () => {
    const { walker, partner } = await createPairedUsers(server);
    server.clock.setDate('2026-04-08T12:00:00Z');

    await uploadDays(walker, createDays(START_DATE, Array(30).fill(100)));

    expect(listDates(await getPartnerView(partner))).toHaveLength(8);
    expect(listDates((await requestPartnerHistory(partner)).body)).toHaveLength(22);
  });

  it.each(['2026-02-28', '2027-03-02'])('refuses a range from 2026-03-01 to %s', async (to) => {
    const { partner } = await createPairedUsers(server);

    await expectError(
      requestPartnerHistory(partner, { ...MARCH, to }),
      400,
      'invalid_request',
      'to',
    );
  });

  it('refuses the history to a former partner', async () => {
    const { walker, partner, pairingId } = await createPairedUsers(server);
    await walker.client.delete(`/pairings/${pairingId}`).expect(204);

    await expectError(requestPartnerHistory(partner), 403, 'not_paired');
  });
});

describe('a pairing that starts on different local dates', () => {
  /** It is 11 March in Tokyo and 10 March in Los Angeles. */
  async function createCoupleInTwoZones() {
    server.clock.setDate('2026-03-11T02:00:00Z');
    const tokyoUser = await createUser(server);
    const losAngelesUser = await createUser(server);
    const pairingId = await createPendingPairing(tokyoUser, losAngelesUser);
    await confirmPairing(tokyoUser, pairingId, 9 * 60).expect(200);
    await confirmPairing(losAngelesUser, pairingId, -7 * 60).expect(200);
    return { tokyoUser, losAngelesUser };
  }

  it("shares each user's days from their own local date", async () => {
    const { tokyoUser, losAngelesUser } = await createCoupleInTwoZones();

    await uploadDays(tokyoUser, createDays('2026-03-10', [100, 200]));
    await uploadDays(losAngelesUser, createDays('2026-03-09', [100, 200]));

    expect(listDates(await getPartnerView(losAngelesUser))).toEqual(['2026-03-11']);
    expect(listDates(await getPartnerView(tokyoUser))).toEqual(['2026-03-10']);
  });

  it('gives both users the later date as startDate', async () => {
    const { tokyoUser, losAngelesUser } = await createCoupleInTwoZones();

    expect((await getPartnerView(losAngelesUser)).startDate).toBe('2026-03-11');
    expect((await getPartnerView(tokyoUser)).startDate).toBe('2026-03-11');
  });
});

describe('hidden steps', () => {
  async function createCoupleWithHiddenSteps() {
    const couple = await createPairedUsers(server);
    await downgradeConsent(couple.walker, { shareSteps: false });
    await uploadDay(couple.partner, createDay(START_DATE, 9000));
    await uploadDay(couple.walker, createDay(START_DATE, 8000));
    await server.context.tasks.waitUntilIdle();
    return couple;
  }

  it('shows the partner no steps, history or couple streak', async () => {
    const { partner } = await createCoupleWithHiddenSteps();

    expect(await getPartnerView(partner)).toMatchObject({ steps: null, coupleStreak: null });
    await requestPartnerHistory(partner).expect(200, { steps: null });
  });

  it("shows the hiding user the partner's steps but no couple streak", async () => {
    const { walker } = await createCoupleWithHiddenSteps();

    expect(await getPartnerView(walker)).toMatchObject({
      steps: { days: [{ steps: 9000 }] },
      coupleStreak: null,
    });
  });

  it("sends nothing to the partner's socket on an upload", async () => {
    const { walker, partner, pairingId } = await createCoupleWithHiddenSteps();
    const socket = await connectSocket(server, partner.token);

    await uploadDay(walker, createDay(START_DATE, 8500));

    // Events are delivered in order, so this one follows any that the upload emitted.
    await sendEncouragement(walker, pairingId).expect(200);
    await socket.waitForMessage({ resource: 'encouragements' });
    expect(socket.messages.map(({ type }) => type)).toEqual(['ready', 'changed']);
  });

  it('counts the hidden days in the couple streak once steps are shared again', async () => {
    const { walker, partner } = await createCoupleWithHiddenSteps();

    await upgradeConsent(walker, { shareSteps: true });

    expect((await getPartnerView(partner)).coupleStreak).toEqual({ current: 1, best: 1 });
  });
});
