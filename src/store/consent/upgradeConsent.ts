import { randomUUID } from 'expo-crypto';
import { ApiError, NO_RESPONSE } from '../../api/ApiError';
import type { ApiSchemas } from '../../api/types';
import { isLocationGranted } from '../../domain/location';
import { limitConsent, requiresPlus, type Consent, type ConsentResult } from '../../domain/sharing';
import { callApi } from '../connection/callApi';
import { selectHasPlus } from '../entitlement/selectors';
import { requestLocationPermission } from '../location/thunks';
import { requireDeliveredDowngrades } from '../outbox/thunks';
import { selectActivePairingId } from '../pairing/selectors';
import { selectIsSignedIn } from '../session/selectors';
import { selectActiveStrideId, selectIsStridePaused } from '../stride/selectors';
import type { AppThunk, RootState } from '../types';
import { cancelUpgrade } from './downgrades';
import { selectConsent } from './selectors';
import { convertToConsent, loadConsent } from './serverConsent';
import {
  upgradeConfirmed,
  upgradeFailed,
  upgradeSent,
  upgradeStarted,
  type Upgrade,
} from './slice';

const RESULTS_BY_ERROR_CODE: Record<string, ConsentResult> = {
  [NO_RESPONSE]: 'offline',
  not_paired: 'pairingRequired',
  plus_required: 'plusRequired',
};

function isUpgradePending(state: RootState, upgradeId: string): boolean {
  return state.consent.pendingUpgrade?.id === upgradeId;
}

function findUnmetRequirement(state: RootState, changes: Partial<Consent>): ConsentResult | null {
  const needsPairing = !changes.shareSteps && selectActivePairingId(state) === null;
  if (needsPairing || !selectIsSignedIn(state)) return 'pairingRequired';
  return requiresPlus(changes) && !selectHasPlus(state) ? 'plusRequired' : null;
}

function requestRequiredPermission(
  changes: Partial<Consent>,
): AppThunk<Promise<ConsentResult | null>> {
  return async (dispatch) => {
    if (!changes.strideLevel && !changes.continuousLevel) return null;
    const scope = changes.continuousLevel ? 'always' : 'foreground';
    const permission = await dispatch(requestLocationPermission(scope));
    if (!isLocationGranted(permission)) return 'permissionRequired';
    return isLocationGranted(permission, scope) ? null : 'backgroundPermissionRequired';
  };
}

function sendUpgrade(
  { id, changes }: Upgrade,
  consentVersion: number,
): AppThunk<Promise<ConsentResult>> {
  return async (dispatch, getState) => {
    const state = getState();
    const strideId = selectActiveStrideId(state);
    const previous = selectConsent(state);
    const target = limitConsent(
      { ...previous, ...changes },
      { isPaused: selectIsStridePaused(state) },
    );
    const { strideLevel: level, liveRoute, isPaused } = target;
    const body: ApiSchemas['ConsentUpgrade'] = { consentVersion };
    // The server learns of an unshared stride only when it pauses or resumes continuous sharing.
    if (strideId && (level !== 'off' || isPaused !== previous.isPaused)) {
      body.stride = { strideId, level, liveRoute, state: isPaused ? 'paused' : 'active' };
    }
    if (changes.continuousLevel !== 'off') body.continuousLevel = changes.continuousLevel;
    if (changes.shareSteps) body.shareSteps = true;

    dispatch(upgradeSent());
    const view = await dispatch(callApi({ route: 'PUT /consent', body }));
    if (!isUpgradePending(getState(), id)) return 'superseded';
    const current = limitConsent(target, convertToConsent(view, strideId));
    dispatch(upgradeConfirmed({ current, version: view.consentVersion, strideId }));
    return 'applied';
  };
}

function runUpgrade(upgrade: Upgrade): AppThunk<Promise<ConsentResult>> {
  return async (dispatch, getState) => {
    const permissionResult = await dispatch(requestRequiredPermission(upgrade.changes));
    if (permissionResult) return permissionResult;

    await dispatch(requireDeliveredDowngrades());
    // The server also changes the version by itself, for example when a pairing starts.
    await dispatch(loadConsent());
    if (!isUpgradePending(getState(), upgrade.id)) return 'superseded';
    const { version } = getState().consent;
    return version === null ? 'offline' : dispatch(sendUpgrade(upgrade, version));
  };
}

/** Shares more once the server has confirmed it. The request is never queued or retried. */
export function upgradeConsent(changes: Partial<Consent>): AppThunk<Promise<ConsentResult>> {
  return async (dispatch, getState) => {
    const unmetRequirement = findUnmetRequirement(getState(), changes);
    if (unmetRequirement) return unmetRequirement;

    const id = randomUUID();
    const upgrade = { id, changes: { ...getState().consent.pendingUpgrade?.changes, ...changes } };
    dispatch(cancelUpgrade());
    dispatch(upgradeStarted(upgrade));
    try {
      return await dispatch(runUpgrade(upgrade));
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      if (!isUpgradePending(getState(), id)) return 'superseded';
      dispatch(upgradeFailed());
      return RESULTS_BY_ERROR_CODE[error.code] ?? 'failed';
    } finally {
      if (isUpgradePending(getState(), id)) dispatch(cancelUpgrade());
    }
  };
}
