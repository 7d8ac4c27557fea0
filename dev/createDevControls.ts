import { DEFAULT_GOALS } from '../src/domain/goals';
import { updateCurrentTime } from '../src/store/clock/thunks';
import type { AppRuntime } from '../src/store/createAppRuntime';
import { loadEntitlements, startPreview } from '../src/store/entitlement/thunks';
import { appBackgrounded, appForegrounded } from '../src/store/events';
import { syncInBackground } from '../src/store/lifecycle';
import { chooseStepSource, saveGoals } from '../src/store/profile/thunks';
import { completeSignIn } from '../src/store/session/thunks';
import { selectRecentDays } from '../src/store/steps/selectors';
import type { DevApi } from './devApi';
import type { FakeServices } from './fakes/createFakeServices';

const STEP_LENGTH_M = 0.73;

/** Actions that the dev panel and the end-to-end tests share. */
export interface DevControls {
  /** Records `steps` in both step sources, at `time` or else now. */
  addSteps(steps: number, time?: number): void;
  /** Advances this phone's clock only. */
  advanceClock(durationMs: number): Promise<void>;
  completeOnboarding(): Promise<void>;
  /** Delivers the backend's waiting push messages, unless the phone is offline. */
  deliverPushMessages(): Promise<void>;
  /** Resolves once the store's current state is in storage. */
  flushStorage(): Promise<void>;
  setForeground(isForeground: boolean): void;
  /** Resolves once the backend has the preview's start, so that its clock can be advanced. */
  signIn(email: string, displayName?: string): Promise<void>;
  syncInBackground(): Promise<void>;
}

export function createDevControls(
  runtime: AppRuntime,
  services: FakeServices,
  devApi: DevApi,
): DevControls {
  const { dispatch, getState } = runtime.store;
  const { clock, location, network, push, stepSources } = services;

  function addSteps(steps: number, time = clock.getTime()): void {
    Object.values(stepSources).forEach((source) => source.addSamples([{ time, steps }]));
  }

  /** Gives the step sources a seeded account's count for today, so that added steps raise it. */
  async function copyTodayToStepSources(): Promise<void> {
    const today = selectRecentDays(getState()).at(-1);
    if (!today?.steps) return;
    const sourceSteps = (await stepSources.health.readSteps(today.startsAt, today.endsAt)) ?? 0;
    if (today.steps > sourceSteps) addSteps(today.steps - sourceSteps, today.startsAt);
  }

  location.onMove((distanceM) => addSteps(Math.round(distanceM / STEP_LENGTH_M)));

  return {
    addSteps,
    async advanceClock(durationMs) {
      clock.advanceTime(durationMs);
      await location.flushFixes();
      dispatch(updateCurrentTime());
    },
    async completeOnboarding() {
      dispatch(startPreview());
      await dispatch(chooseStepSource('health'));
      await dispatch(saveGoals(DEFAULT_GOALS));
    },
    async deliverPushMessages() {
      if (!(await network.isConnected())) return;
      // The next poll retries when the backend is restarting.
      const messages = await devApi.drainPushMessages(push.token).catch(() => []);
      for (const { title, body, data } of messages) {
        await push.deliverMessage({ kind: data.kind, title, body });
      }
    },
    flushStorage: () => runtime.runTask(() => {}),
    setForeground(isForeground) {
      dispatch(isForeground ? appForegrounded() : appBackgrounded());
    },
    async signIn(email, displayName) {
      await dispatch(completeSignIn(await devApi.createSession(email, displayName)));
      await dispatch(loadEntitlements());
      await copyTodayToStepSources();
    },
    syncInBackground: () => runtime.runTask(syncInBackground()),
  };
}
