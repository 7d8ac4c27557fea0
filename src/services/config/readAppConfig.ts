import Constants from 'expo-constants';
import type { AppConfig } from './AppConfig';

function requireSetting(name: string, value: unknown): string {
  if (typeof value === 'string' && value !== '') return value;
  throw new Error(`${name} must be set when the app is built`);
}

/** Reads the settings that app.config.ts embedded at build time. */
export function readAppConfig(): AppConfig {
  const extra: Record<string, unknown> = Constants.expoConfig?.extra ?? {};
  return {
    version: requireSetting('version', Constants.expoConfig?.version),
    apiUrl: requireSetting('API_URL', extra.apiUrl).replace(/\/+$/, ''),
    termsUrl: requireSetting('TERMS_URL', extra.termsUrl),
    privacyUrl: requireSetting('PRIVACY_URL', extra.privacyUrl),
    hasGoogleMapsKey: extra.hasGoogleMapsKey === true,
    sentryDsn: typeof extra.sentryDsn === 'string' ? extra.sentryDsn : undefined,
  };
}
