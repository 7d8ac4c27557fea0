import { createWatchContent, type WatchContent } from '../../domain/companionContent';
import { isCommandLate, parseWatchCommand, type WatchCommand } from '../../domain/watchCommands';
import type { WatchReply } from '../../services/watch/Watch';
import { updateCurrentTime } from '../clock/thunks';
import { revokeLocation } from '../consent/thunks';
import { selectHasPlus } from '../entitlement/selectors';
import { selectPendingDowngrades } from '../outbox/selectors';
import { flushOutbox } from '../outbox/thunks';
import { fetchPartner } from '../partner/thunks';
import { selectIsOnboarded } from '../profile/selectors';
import { refreshSteps } from '../steps/thunks';
import { selectActiveStride } from '../stride/selectors';
import { finishStride, startStride } from '../stride/thunks';
import type { AppThunk } from '../types';
import { selectCompanionSnapshot } from './selectors';
import { watchCommandReceived } from './slice';

function getWatchContent(): AppThunk<WatchContent> {
  return (_dispatch, getState, { clock }) =>
    createWatchContent(selectCompanionSnapshot(getState()), clock.getTime());
}

/** Sends the current snapshot to the watch and the widgets. */
export function publishCompanionSnapshot(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { watch, widgets }) => {
    const content = dispatch(getWatchContent());
    watch.sendContent(content);
    await widgets.setTimeline(content.timeline);
  };
}

/** iOS may suspend the app once it has replied, so a downgrade is attempted before the reply. */
function deliverDowngrades(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    if (selectPendingDowngrades(getState()).length > 0) await dispatch(flushOutbox());
  };
}

/** Resolves false when the app's state does not allow `command`. */
function applyCommand(command: WatchCommand): AppThunk<Promise<boolean>> {
  return async (dispatch, getState) => {
    const state = getState();
    const stride = selectActiveStride(state);
    switch (command.type) {
      case 'refresh':
        // The reply does not wait for the network. A changed partner view is published later.
        void dispatch(fetchPartner());
        await dispatch(refreshSteps());
        return true;
      case 'startStride':
        if (stride || !selectHasPlus(state) || !selectIsOnboarded(state)) return false;
        dispatch(startStride());
        return true;
      case 'endStride':
        if (!stride || stride.id !== command.strideId) return false;
        await dispatch(finishStride('ended'));
        await dispatch(deliverDowngrades());
        return true;
      case 'revokeLocation':
        dispatch(revokeLocation());
        await dispatch(deliverDowngrades());
        return true;
    }
  };
}

/** Applies `message` unless it is malformed, late or a duplicate. */
function receiveCommand(message: Record<string, unknown>): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { clock }) => {
    const command = parseWatchCommand(message);
    if (!command || isCommandLate(command, clock.getTime())) return false;
    if (getState().companion.receivedCommandIds.includes(command.commandId)) return false;
    dispatch(watchCommandReceived(command.commandId));
    return dispatch(applyCommand(command));
  };
}

/** Never rejects, because the watch waits for a reply. */
export function handleWatchMessage(
  message: Record<string, unknown>,
): AppThunk<Promise<WatchReply>> {
  return async (dispatch, _getState, { crashReporter }) => {
    // The store's clock does not tick while the app is in the background.
    dispatch(updateCurrentTime());
    const isApplied = await dispatch(receiveCommand(message)).catch((error: unknown) => {
      crashReporter.reportError(error);
      return false;
    });
    return { isApplied, content: dispatch(getWatchContent()) };
  };
}
