import { getRoutePosition } from '../../../dev/fakes/fakeRoute';
import { advanceTime } from '../../../test/createTestStore';
import {
  createSharingWalker,
  createWalker,
  getSharingStatus,
  listSentFixes,
  MINUTE_MS,
  moveWalker,
} from '../../../test/createWalker';
import { offsetCoordinates } from '../../domain/coordinates';
import { snapToGrid } from '../../domain/grid';
import { setContinuousLevel, setLiveRoute, setStrideLevel } from '../consent/thunks';
import { finishStride, pauseStride, startStride } from '../stride/thunks';

function expectCellCenter({ latitude: lat, longitude: lng, accuracyM, level }) {
  expect({ lat, lng }).toEqual(snapToGrid({ lat, lng }));
  expect(accuracyM).toBeGreaterThanOrEqual(1000);
  expect(level).toBe('approximate');
}

/** Makes `position` the only new fix at the time of the next publish. */
async function reportPosition({ services: { clock, location } }, position) {
  clock.advanceTime(30_000);
  await location.deliverFixes([{ ...position, time: clock.getTime(), accuracyM: 5 }]);
}

describe('the level of a published point', () => {
  it('sends only cell centers under Approximate, the arrival included', async () => {
    const { app } = await createSharingWalker('approximate');
    await app.dispatch(setLiveRoute(true));

    await moveWalker(app, 3 * MINUTE_MS);
    await app.dispatch(finishStride('arrived'));
    await advanceTime();

    expect(listSentFixes(app).length).toBeGreaterThan(6);
    listSentFixes(app).forEach(expectCellCenter);
  });

  it('sends the exact position under Precise', async () => {
    const { backend } = await createSharingWalker('precise');

    const { lat, lng } = getRoutePosition(0);
    expect(backend.getStoredFix()).toMatchObject({
      latitude: lat,
      longitude: lng,
      level: 'precise',
    });
  });

  it('sends a cell center under Precise when the system reduces accuracy', async () => {
    const { app, backend } = await createSharingWalker('precise');

    app.services.location.setPermission({ isPrecise: false });
    await advanceTime(30_000);

    expectCellCenter(backend.getStoredFix());
  });

  it('returns to the continuous level at once after a Precise stride', async () => {
    const { app, backend } = await createSharingWalker('precise');
    await app.dispatch(setContinuousLevel('approximate'));

    await app.dispatch(finishStride('ended'));
    await advanceTime();

    expectCellCenter(backend.getStoredFix());
    expect(getSharingStatus(app)).toMatchObject({ mode: 'continuous', level: 'approximate' });
  });

  it('sends a cell center under reduced accuracy, whatever accuracy the fix reports', async () => {
    const { app, backend } = await createSharingWalker('precise');
    app.services.location.setPermission({ isPrecise: false });

    await reportPosition(app, getRoutePosition(40));

    expectCellCenter(backend.getStoredFix());
  });

  it.each([
    [40, 0],
    [210, 1000],
  ])('at %d m past the edge of its cell, moves the point by %d m', async (excessM, shiftM) => {
    const { app, backend } = await createSharingWalker('approximate');
    const center = snapToGrid(getRoutePosition(0));

    await reportPosition(app, offsetCoordinates(center, 0, 500 + excessM));

    const expectedCenter = snapToGrid(offsetCoordinates(center, 0, shiftM));
    expect(backend.getStoredFix().longitude).toBe(expectedCenter.lng);
  });
});

describe('Pause', () => {
  it('repeats the frozen point as a heartbeat, also after a restart', async () => {
    const { app } = await createSharingWalker('precise');
    const [frozenFix] = listSentFixes(app);

    app.dispatch(pauseStride());
    await moveWalker(app, MINUTE_MS);
    await moveWalker(await app.restartApp(), MINUTE_MS);

    expect(listSentFixes(app).length).toBeGreaterThan(4);
    listSentFixes(app).forEach((fix) => expect(fix).toEqual({ ...frozenFix, ageMs: 0 }));
  });

  it('snaps the frozen point when the level is lowered', async () => {
    const { app, backend } = await createSharingWalker('precise');
    app.dispatch(pauseStride());

    await app.dispatch(setStrideLevel('approximate'));
    await advanceTime();

    expectCellCenter(backend.getStoredFix());
  });

  it('freezes continuous sharing during an unshared stride', async () => {
    const { app, backend } = await createWalker();
    await app.dispatch(setContinuousLevel('precise'));
    await advanceTime();
    app.dispatch(startStride());

    app.dispatch(pauseStride());
    await moveWalker(app, 6 * MINUTE_MS);

    expect(backend.consent.stride).toMatchObject({ state: 'paused', level: 'off' });
    expect(backend.getStoredFix().latitude).toBe(getRoutePosition(0).lat);
  });

  it('freezes the first point when sharing is turned on during the pause', async () => {
    const { app, backend } = await createWalker();
    app.dispatch(startStride());
    app.dispatch(pauseStride());

    await app.dispatch(setStrideLevel('precise'));
    await moveWalker(app, MINUTE_MS);

    expect(backend.consent.stride.state).toBe('paused');
    expect(backend.getStoredFix().latitude).toBe(getRoutePosition(0).lat);
  });
});
