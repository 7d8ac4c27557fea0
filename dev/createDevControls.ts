import { updateCurrentTime } from '../src/store/clock/thunks';
import type { AppRuntime } from '../src/store/createAppRuntime';
import { startPreview } from '../src/store/entitlement/thunks';
import { appBackgrounded, appForegrounded } from '../src/store/events';
import { syncInBackground } from '../src/store/lifecycle';
import { chooseStepSource, saveGoals } from '../src/store/profile/thunks';
import { completeSignIn } from '../src/store/session/thunks';
import { selectRecentDays } from '../src/store/steps/selectors';
import { DEFAULT_GOALS } from '../src/domain/goals';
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
  setForeground(isForeground: boolean): void;
  signIn(email: string, displayName?: string): Promise<void>;
  syncInBackground(): Promise<void>;
}

export function createDevControls(
  runtime: AppRuntime,
  services: FakeServices,
  devApi: DevApi,
): DevControls {
  const { dispatch, getState } = runtime.store;
  const { clock, location, stepSources } = services;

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
      await dispatch(startPreview());
      await dispatch(chooseStepSource('health'));
      await dispatch(saveGoals(DEFAULT_GOALS));
    },
    setForeground(isForeground) {
      dispatch(isForeground ? appForegrounded() : appBackgrounded());
    },
    async signIn(email, displayName) {
      await dispatch(completeSignIn(await devApi.createSession(email, displayName)));
      await copyTodayToStepSources();
    },
    syncInBackground: () => runtime.runTask(syncInBackground()),
  };
}
