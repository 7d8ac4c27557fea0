import { serializeDay } from '../../api/days';
import type { ApiRequest, ApiResponse } from '../../api/types';
import type { DayRecord } from '../../domain/days';
import { selectPendingItems } from '../outbox/selectors';
import { requestDiscarded } from '../outbox/slice';
import { enqueueRequest } from '../outbox/thunks';
import { selectAccountId } from '../session/selectors';
import type { AppThunk } from '../types';
import { selectDays } from './selectors';
import { datesSkipped, findMaxRevision, revisionUploaded } from './slice';

const STEPS_KIND = 'steps';
const MAX_DAYS_PER_UPLOAD = 100;
const REJECTION_MESSAGE =
  'Some steps couldn’t be saved to your account. They’re still on this phone.';

type StepUpload = ApiRequest<'PUT /steps'>;

/** Gives each day with revision 0 its own revision above `lastRevision`. */
export function assignRevisions(days: readonly DayRecord[], lastRevision: number): DayRecord[] {
  let revision = lastRevision;
  return days.map((day) => (day.revision === 0 ? { ...day, revision: ++revision } : day));
}

/** Keeps one request in the outbox, holding the oldest changes that the server lacks. */
export function enqueueStepUpload(maxDayCount = MAX_DAYS_PER_UPLOAD): AppThunk {
  return (dispatch, getState) => {
    const { accountId, uploadedRevision, lastRevision } = getState().steps;
    // At the launch after an interrupted account switch, the days are still the previous account's.
    if (accountId !== selectAccountId(getState())) return;
    if (uploadedRevision === null || uploadedRevision >= lastRevision) return;
    const days = selectDays(getState())
      .filter((day) => day.revision > uploadedRevision)
      .sort((first, second) => first.revision - second.revision)
      .slice(0, maxDayCount)
      .map(serializeDay);
    if (days.length === 0) return;
    void dispatch(
      enqueueRequest({
        kind: STEPS_KIND,
        key: STEPS_KIND,
        priority: 'normal',
        request: { route: 'PUT /steps', body: { days } },
        rejectionMessage: days.length === 1 ? REJECTION_MESSAGE : null,
      }),
    );
  };
}

export function discardStepUpload(): AppThunk {
  return (dispatch, getState) => {
    for (const { id } of selectPendingItems(getState(), STEPS_KIND)) dispatch(requestDiscarded(id));
  };
}

function continueUploadAfter(request: StepUpload): AppThunk {
  return (dispatch, getState) => {
    const { uploadedRevision } = getState().steps;
    if (uploadedRevision === null) return;
    dispatch(revisionUploaded(findMaxRevision(request.body.days, uploadedRevision)));
    dispatch(enqueueStepUpload());
  };
}

export function handleAcceptedUpload(request: StepUpload, response: unknown): AppThunk {
  return (dispatch) => {
    const { skippedDates } = response as ApiResponse<'PUT /steps'>;
    if (skippedDates.length > 0) dispatch(datesSkipped(skippedDates));
    dispatch(continueUploadAfter(request));
  };
}

/** The server refuses a batch as a whole, so it is halved until only the invalid day is dropped. */
export function handleRejectedUpload(request: StepUpload): AppThunk {
  const dayCount = request.body.days.length;
  return dayCount > 1 ? enqueueStepUpload(Math.ceil(dayCount / 2)) : continueUploadAfter(request);
}
