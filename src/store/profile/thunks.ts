import type { ApiRequest, ApiSchemas } from '../../api/types';
import type { CountSource } from '../../domain/days';
import type { Goals } from '../../domain/goals';
import type { StepPermission } from '../../services/steps/StepSource';
import { callApi } from '../connection/callApi';
import { selectPendingItems } from '../outbox/selectors';
import { enqueueRequest } from '../outbox/thunks';
import { selectAccountId } from '../session/selectors';
import { stepSourceChosen } from '../steps/slice';
import { refreshSteps, updateToday } from '../steps/thunks';
import type { AppThunk } from '../types';
import { selectProfile } from './selectors';
import { onboardingCompleted, profileChanged } from './slice';

const GOALS_KIND = 'goals';
const STEP_SOURCE_KIND = 'stepSource';

function enqueueAccountUpdate(kind: string, body: ApiRequest<'PATCH /account'>['body']): AppThunk {
  return (dispatch, getState) => {
    // Before the first sign-in it is not known whether the phone's goals or the account's win.
    if (selectAccountId(getState()) === null) return;
    const request = { route: 'PATCH /account', body } as const;
    void dispatch(enqueueRequest({ kind, key: kind, priority: 'normal', request }));
  };
}

/** Applies `goals` from today on. The first call completes onboarding. */
export function saveGoals({ dailyGoal, weeklyGoal }: Goals): AppThunk<Promise<void>> {
  return (dispatch) => {
    // Days that are already over must be created with the previous goal.
    dispatch(updateToday());
    dispatch(profileChanged({ dailyGoal, weeklyGoal }));
    dispatch(onboardingCompleted());
    dispatch(updateToday());
    dispatch(enqueueAccountUpdate(GOALS_KIND, { dailyGoal, weeklyGoal }));
    return dispatch(refreshSteps());
  };
}

/** Asks for the permission of `stepSource`, and keeps the choice even if it is refused. */
export function chooseStepSource(stepSource: CountSource): AppThunk<Promise<StepPermission>> {
  return async (dispatch, _getState, { stepSources, crashReporter }) => {
    const permission = await stepSources[stepSource].requestPermission().catch((error: unknown) => {
      crashReporter.reportError(error);
      return 'denied' as const;
    });
    dispatch(profileChanged({ stepSource }));
    dispatch(stepSourceChosen());
    dispatch(enqueueAccountUpdate(STEP_SOURCE_KIND, { stepSource }));
    await dispatch(refreshSteps());
    return permission;
  };
}

export function openStepSettings(): AppThunk<Promise<void>> {
  return async (_dispatch, getState, { stepSources }) => {
    const { stepSource } = selectProfile(getState());
    if (stepSource !== 'none') await stepSources[stepSource].openSettings();
  };
}

/** Needs a connection, because the server validates the name and pairing depends on it. */
export function saveDisplayName(displayName: string): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const account = await dispatch(callApi({ route: 'PATCH /account', body: { displayName } }));
    dispatch(profileChanged({ displayName: account.displayName }));
  };
}

/** Takes the account's name and goals, unless it has no goals or newer ones are still queued. */
export function mergeAccountProfile({
  displayName,
  dailyGoal,
  weeklyGoal,
}: ApiSchemas['Account']): AppThunk {
  return (dispatch, getState) => {
    const profile = selectProfile(getState());
    const pendingRequest = selectPendingItems(getState(), GOALS_KIND).at(-1)?.request;
    if (pendingRequest?.route === 'PATCH /account') {
      dispatch(profileChanged(pendingRequest.body));
    } else if (dailyGoal !== null && weeklyGoal !== null) {
      dispatch(profileChanged({ dailyGoal, weeklyGoal }));
    } else {
      dispatch(
        enqueueAccountUpdate(GOALS_KIND, {
          dailyGoal: profile.dailyGoal,
          weeklyGoal: profile.weeklyGoal,
        }),
      );
    }
    dispatch(profileChanged({ displayName }));
    dispatch(enqueueAccountUpdate(STEP_SOURCE_KIND, { stepSource: profile.stepSource }));
  };
}
