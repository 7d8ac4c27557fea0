export type SharingLevel = 'off' | 'approximate' | 'precise';
export type SharedLevel = Exclude<SharingLevel, 'off'>;
export type SharingMode = 'stride' | 'continuous';

/** What the walker allows the partner to see. */
export interface Consent {
  strideLevel: SharingLevel;
  liveRoute: boolean;
  /** True from Pause until the server accepts Resume; the published point is frozen meanwhile. */
  isPaused: boolean;
  continuousLevel: SharingLevel;
  shareSteps: boolean;
}

/** Why the partner receives no current point although consent allows one. */
export type SharingFailure = 'noPermission' | 'noFix' | 'network';

/** The walker's view of what the partner can see now. */
export interface SharingStatus {
  /** `arrival` means that the final point of a finished stride is still held. */
  mode: SharingMode | 'arrival' | 'off';
  level: SharingLevel;
  isPaused: boolean;
  liveRoute: boolean;
  /** Consent values that were requested and that the server has not confirmed yet. */
  pendingUpgrade: Partial<Consent> | null;
  /** True while the partner may still see more location than the other fields say. */
  hasPendingDowngrade: boolean;
  /** True when the stride is active but its sharing is still paused. */
  canResumeSharing: boolean;
  failure: SharingFailure | null;
}

/** Outcome of a consent change. Every value but `applied` leaves consent as it was. */
export type ConsentResult =
  | 'applied'
  | 'pairingRequired'
  | 'plusRequired'
  | 'permissionRequired'
  | 'backgroundPermissionRequired'
  | 'offline'
  | 'failed'
  | 'superseded';

const LEVEL_RANKS: Record<SharingLevel, number> = { off: 0, approximate: 1, precise: 2 };

export function isLevelHigher(level: SharingLevel, otherLevel: SharingLevel): boolean {
  return LEVEL_RANKS[level] > LEVEL_RANKS[otherLevel];
}

/** Limits that end all location sharing. */
export const NO_LOCATION_SHARING = {
  strideLevel: 'off',
  liveRoute: false,
  continuousLevel: 'off',
} as const satisfies Partial<Consent>;

/** The one consent, stride or continuous, under which points are published. */
export interface Grant {
  mode: SharingMode;
  level: SharedLevel;
}

export function getGrant({ strideLevel, continuousLevel }: Consent): Grant | null {
  if (strideLevel !== 'off') return { mode: 'stride', level: strideLevel };
  return continuousLevel === 'off' ? null : { mode: 'continuous', level: continuousLevel };
}

export function requiresPlus({ strideLevel, continuousLevel = 'off' }: Partial<Consent>): boolean {
  return strideLevel === 'precise' || continuousLevel !== 'off';
}

/** Returns the entries of `limits` that `consent` exceeds, or null if it exceeds none. */
export function findExceededLimits(
  consent: Consent,
  limits: Partial<Consent>,
): Partial<Consent> | null {
  const { strideLevel, continuousLevel, liveRoute, shareSteps, isPaused } = {
    ...consent,
    ...limits,
  };
  const exceededLimits = {
    ...(isLevelHigher(consent.strideLevel, strideLevel) && { strideLevel }),
    ...(isLevelHigher(consent.continuousLevel, continuousLevel) && { continuousLevel }),
    ...(consent.liveRoute && !liveRoute && { liveRoute }),
    ...(consent.shareSteps && !shareSteps && { shareSteps }),
    ...(getGrant(consent) && !consent.isPaused && isPaused && { isPaused }),
  };
  return Object.keys(exceededLimits).length > 0 ? exceededLimits : null;
}

/** Lowers `consent` to `limits`. No value of `limits` can make it share more. */
export function limitConsent(consent: Consent, limits: Partial<Consent>): Consent {
  const limited = { ...consent, ...findExceededLimits(consent, limits) };
  return {
    ...limited,
    liveRoute: limited.liveRoute && limited.strideLevel !== 'off',
    isPaused: limited.isPaused && getGrant(limited) !== null,
  };
}
