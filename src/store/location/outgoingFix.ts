import { millisecondsInMinute } from 'date-fns/constants';
import type { ApiSchemas } from '../../api/types';
import { isFixRecent, type LocationFix } from '../../domain/location';
import { createPublication } from '../../domain/sharedPoint';
import { selectGrant, selectHasSharingPermission, selectIsPointFrozen } from '../consent/selectors';
import { publicationCreated } from '../consent/slice';
import type { AppThunk, RootState } from '../types';
import { selectCurrentFix, selectLocationPermission } from './selectors';

const MAX_FIX_AGE_MS = 2 * millisecondsInMinute;

/**
 * Returns the position that consent covers at `time`: the frozen point, or else a recent fix. An
 * arrival ends the pause, because the frozen point would mark the wrong destination.
 */
export function selectPublishableFix(
  state: RootState,
  time: number,
  { isArrival = false } = {},
): LocationFix | null {
  if (!selectHasSharingPermission(state)) return null;
  const { publication } = state.consent;
  if (selectIsPointFrozen(state) && !isArrival) {
    return publication && { ...publication.point, time };
  }
  const fix = selectCurrentFix(state);
  return isFixRecent(fix, time, MAX_FIX_AGE_MS) ? fix : null;
}

/** Every coordinate that leaves the phone is created here, at no more than the granted level. */
export function createOutgoingFix({ isArrival = false } = {}): AppThunk<
  ApiSchemas['LocationFix'] | null
> {
  return (dispatch, getState, { clock }) => {
    const state = getState();
    const time = clock.getTime();
    const grant = selectGrant(state);
    const fix = selectPublishableFix(state, time, { isArrival });
    if (!grant || !fix) {
      dispatch(publicationCreated({ publication: null, time }));
      return null;
    }
    const maxLevel = selectLocationPermission(state).isPrecise ? grant.level : 'approximate';
    const previousCell = state.consent.publication?.cell ?? null;
    const publication = createPublication(fix, maxLevel, previousCell, Math.random());
    dispatch(publicationCreated({ publication, time }));
    const { lat, lng, accuracyM, level } = publication.point;
    const ageMs = Math.max(0, Math.round(time - fix.time));
    return { latitude: lat, longitude: lng, accuracyM, level, ageMs };
  };
}
