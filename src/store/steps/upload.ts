import { serializeDay } from '../../api/days';
import type { ApiRequest } from '../../api/types';
import type { DayRecord } from '../../domain/days';
import { selectPendingItems } from '../outbox/selectors';
import { requestDiscarded } from '../outbox/slice';
import { enqueueRequest } from '../outbox/thunks';
import type { AppThunk } from '../types';
import { selectDays } from './selectors';
import { findMaxRevision, revisionUploaded } from './slice';

const STEPS_KIND = 'steps';
const MAX_DAYS_PER_UPLOAD = 100;
const REJECTION_MESSAGE =
  'Some steps couldn’t be saved to your account. They’re still on this phone.';

/** Gives each day with revision 0 its own revision above `lastRevision`. */
export function assignRevisions(days: readonly DayRecord[], lastRevision: number): DayRecord[] {
  let revision = lastRevision;
  return days.map((day) => (day.revision === 0 ? { ...day, revision: ++revision } : day));
}

/** Keeps one request in the outbox, holding the oldest changes that the server lacks. */
export function enqueueStepUpload(): AppThunk {
  return (dispatch, getState) => {
    const { uploadedRevision, lastRevision } = getState().steps;
    if (uploadedRevision === null || uploadedRevision >= lastRevision) return;
    const days = selectDays(getState())
      .filter((day) => day.revision > uploadedRevision)
      .sort((first, second) => first.revision - second.revision)
      .slice(0, MAX_DAYS_PER_UPLOAD)
      .map(serializeDay);
    if (days.length === 0) return;
    void dispatch(
      enqueueRequest({
        kind: STEPS_KIND,
        key: STEPS_KIND,
        priority: 'normal',
        request: { route: 'PUT /steps', body: { days } },
        rejectionMessage: REJECTION_MESSAGE,
      }),
    );
  };
}

export function discardStepUpload(): AppThunk {
  return (dispatch, getState) => {
    for (const { id } of selectPendingItems(getState(), STEPS_KIND)) dispatch(requestDiscarded(id));
  };
}

/** Continues with the next changes after the server accepted or refused `request`. */
export function completeStepUpload(request: ApiRequest<'PUT /steps'>): AppThunk {
  return (dispatch, getState) => {
    const { uploadedRevision } = getState().steps;
    if (uploadedRevision === null) return;
    dispatch(revisionUploaded(findMaxRevision(request.body.days, uploadedRevision)));
    dispatch(enqueueStepUpload());
  };
}
