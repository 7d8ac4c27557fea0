export interface AppConfig {
  version: string;
  apiUrl: string;
  termsUrl: string;
  privacyUrl: string;
  hasGoogleMapsKey: boolean;
  /** Crash reporting is disabled when this is absent. */
  sentryDsn?: string;
}
