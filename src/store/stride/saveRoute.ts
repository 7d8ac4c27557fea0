import type { Route, RoutePoint } from '../../domain/route';
import { createThumbnail } from '../../domain/routeThumbnail';
import type { FinishedStride } from '../../domain/stride';
import { selectHasPlus } from '../entitlement/selectors';
import { deleteDraft } from '../routes/draftStorage';
import { storeRoute } from '../routes/thunks';
import { selectAccountId } from '../session/selectors';
import type { AppThunk, RootState } from '../types';
import { refreshStrideSteps } from './progress';
import { selectFinishedStride } from './selectors';
import { routeSaveSettled } from './slice';

function createRoute(stride: FinishedStride, points: RoutePoint[]): Route {
  const { id, startedAt, endedAt, durationMs, steps, distanceM, state } = stride;
  return {
    points,
    summary: {
      id,
      startedAt,
      endedAt,
      durationMs,
      steps,
      distanceM: Math.round(distanceM),
      outcome: state,
      pointCount: points.length,
      thumbnail: createThumbnail(points),
    },
  };
}

function saveRouteIfAllowed(
  route: Route,
  ownerState: RootState,
): AppThunk<Promise<FinishedStride['routeStatus']>> {
  return async (dispatch) => {
    if (route.points.length === 0) return 'empty';
    if (!selectHasPlus(ownerState)) return 'plusRequired';
    return (await dispatch(storeRoute(route, selectAccountId(ownerState)))) ? 'saved' : 'failed';
  };
}

/** Saves the finished stride's route for the account, and under the entitlement, of `ownerState`. */
export function saveFinishedRoute(ownerState: RootState): AppThunk<Promise<void>> {
  return async (dispatch, getState, { storage, crashReporter }) => {
    const strideAtFinish = selectFinishedStride(getState());
    if (!strideAtFinish) return;
    const { id } = strideAtFinish;
    const points = getState().location.pointChunks.flat();

    await dispatch(refreshStrideSteps());
    // Another stride may have started during the step read.
    const latestStride = selectFinishedStride(getState());
    const stride = latestStride?.id === id ? latestStride : strideAtFinish;
    const routeStatus = await dispatch(saveRouteIfAllowed(createRoute(stride, points), ownerState));
    // The next launch retries from the draft, but only for the latest stride.
    const canRetry = routeStatus === 'failed' && selectFinishedStride(getState())?.id === id;
    if (!canRetry) await deleteDraft(storage, id).catch(crashReporter.reportError);
    dispatch(routeSaveSettled({ id, routeStatus }));
  };
}
