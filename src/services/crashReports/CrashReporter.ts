export interface CrashReporter {
  /** Records an unexpected error. Never throws. */
  reportError(error: unknown): void;
}
