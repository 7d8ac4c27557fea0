import Constants from 'expo-constants';
import { readAppConfig } from './readAppConfig';

jest.mock('expo-constants', () => ({ expoConfig: { version: '1.0.0' } }));

function setApiUrl(apiUrl?: string) {
  Constants.expoConfig!.extra = {
    apiUrl,
    termsUrl: 'https://example.com/terms',
    privacyUrl: 'https://example.com/privacy',
  };
}

it('removes a trailing slash from the API URL', () => {
  setApiUrl('https://api.example.com/');

  expect(readAppConfig().apiUrl).toBe('https://api.example.com');
});

it('names the missing setting', () => {
  setApiUrl(undefined);

  expect(readAppConfig).toThrow('API_URL must be set');
});
