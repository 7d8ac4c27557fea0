import type { LinkingOptions } from '@react-navigation/native';
import type { RootStackParamList } from './types';

export const linking: LinkingOptions<RootStackParamList> = {
  prefixes: ['alongside://'],
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: { screens: { Home: 'home' } },
      SignIn: 'sign-in',
      Pairing: 'pair',
      Privacy: 'privacy',
    },
  },
};
