import { ignoreApiError } from '../../api/ApiError';
import { callApi } from '../connection/callApi';
import { createSerialThunk } from '../createSerialThunk';
import { selectPendingItems } from '../outbox/selectors';
import { enqueueRequest } from '../outbox/thunks';
import { selectIsSignedIn } from '../session/selectors';
import type { AppThunk, RootState } from '../types';
import { selectNotificationPreferences } from './selectors';
import {
  permissionRead,
  permissionRequested,
  preferencesChanged,
  settingsSynced,
  type NotificationGroup,
  type NotificationPreferences,
} from './slice';

const OUTBOX_KIND = 'notificationPreference';

export function readNotificationPermission(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { notifications }) => {
    dispatch(permissionRead(await notifications.getPermission()));
  };
}

/** Shows the system prompt, if the system still allows one. */
export function requestNotificationPermission(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { notifications }) => {
    dispatch(permissionRequested());
    dispatch(permissionRead(await notifications.requestPermission()));
  };
}

export function setNotificationPreference(
  group: NotificationGroup,
  isEnabled: boolean,
): AppThunk<Promise<void>> {
  return (dispatch) => {
    const notificationPreferences = { [group]: isEnabled };
    dispatch(preferencesChanged(notificationPreferences));
    return dispatch(
      enqueueRequest({
        kind: OUTBOX_KIND,
        key: `${OUTBOX_KIND}/${group}`,
        priority: 'normal',
        request: { route: 'PATCH /account', body: { notificationPreferences } },
      }),
    );
  };
}

function selectPendingChanges(state: RootState): Partial<NotificationPreferences> {
  const changes = selectPendingItems(state, OUTBOX_KIND).map(({ request }) =>
    request.route === 'PATCH /account' ? request.body.notificationPreferences : undefined,
  );
  return Object.assign({}, ...changes);
}

/** Takes the account's preferences, except those that the phone changed later. */
function fetchPreferences(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const pendingChanges = selectPendingChanges(getState());
    const previousPreferences = selectNotificationPreferences(getState());
    const account = await dispatch(callApi({ route: 'GET /account' }));
    if (selectNotificationPreferences(getState()) === previousPreferences) {
      dispatch(preferencesChanged({ ...account.notificationPreferences, ...pendingChanges }));
    }
  };
}

/** Downloads the preferences and uploads the push token. A failure is retried on reconnection. */
export const syncNotificationSettings = createSerialThunk(async (dispatch, getState, { push }) => {
  const { isSynced, permission } = getState().notifications;
  if (isSynced || permission === null || !selectIsSignedIn(getState())) return;
  try {
    await dispatch(fetchPreferences());
    if (permission === 'granted') {
      const registration = await push.register().catch(() => null);
      if (!registration) return;
      await dispatch(callApi({ route: 'PUT /push-token', body: registration }));
    }
    dispatch(settingsSynced(permission));
  } catch (error) {
    ignoreApiError(error);
  }
});
