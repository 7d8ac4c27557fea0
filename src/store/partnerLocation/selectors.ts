import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import type { ApiSchemas } from '../../api/types';
import type { Coordinates } from '../../domain/coordinates';
import { resolvePartnerLocation, type PartnerLocationReport } from '../../domain/partnerLocation';
import type { RootState } from '../types';

function convertToCoordinates({ latitude, longitude }: ApiSchemas['Coordinates']): Coordinates {
  return { lat: latitude, lng: longitude };
}

function convertToReport(
  view: ApiSchemas['PartnerLocation'],
  receivedAt: number,
): PartnerLocationReport {
  const { state, mode, point, staleInMs, expiresInMs, stateAfterExpiry } = view;
  const ageMs = view.eventAgeMs ?? point?.ageMs ?? null;
  return {
    location: {
      state,
      mode,
      point: point && {
        ...convertToCoordinates(point),
        accuracyM: point.accuracyM,
        level: point.level,
      },
      updatedAt: ageMs === null ? null : receivedAt - ageMs,
      liveRoutePoints: view.liveRoutePoints.map(convertToCoordinates),
    },
    staleAt: staleInMs === null ? null : receivedAt + staleInMs,
    expiresAt: expiresInMs === null ? null : receivedAt + expiresInMs,
    stateAfterExpiry,
  };
}

const selectReport = createSelector(
  [
    (state: RootState) => state.partnerLocation.view,
    (state: RootState) => state.partnerLocation.receivedAt,
  ],
  (view, receivedAt) => view && convertToReport(view, receivedAt),
);

export const selectPartnerLocation = createSelector(
  [selectReport, (state: RootState) => state.partnerLocation.lastTickAt],
  resolvePartnerLocation,
  { memoize: lruMemoize },
);

/** Until the server first answers, `selectPartnerLocation` returns `notSharing` without knowing. */
export function selectIsPartnerLocationLoaded(state: RootState): boolean {
  return state.partnerLocation.view !== null;
}
