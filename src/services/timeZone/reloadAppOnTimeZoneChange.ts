import { reloadAppAsync } from 'expo';
import { getCalendars } from 'expo-localization';
import { AppState } from 'react-native';

function getTimeZoneName(): string | null {
  return getCalendars()[0].timeZone;
}

/**
 * Hermes caches the UTC offset at startup and React Native never resets it, so after travel `Date`
 * stays in the previous zone until a new JavaScript runtime starts.
 */
export function reloadAppOnTimeZoneChange(flushState: () => Promise<void>): void {
  const initialTimeZoneName = getTimeZoneName();
  AppState.addEventListener('change', async (status) => {
    // Android cannot reload without an activity.
    if (status !== 'active' || getTimeZoneName() === initialTimeZoneName) return;
    await flushState();
    await reloadAppAsync('The time zone changed');
  });
}
