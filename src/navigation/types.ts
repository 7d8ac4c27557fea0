import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabParamList = {
  Home: undefined;
  Together: undefined;
  Insights: undefined;
  Routes: undefined;
};

export type SignInReason = 'pairing' | 'subscription';

export type RootStackParamList = {
  Welcome: undefined;
  StepSource: undefined;
  Goals: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  /** Goes back to the calling screen after sign-in. `token` comes from the email link. */
  SignIn: { reason?: SignInReason; token?: string } | undefined;
  DisplayName: undefined;
  Pairing: { code?: string } | undefined;
  SharingSettings: undefined;
  Stride: undefined;
  StrideSummary: undefined;
  PartnerLive: undefined;
  RouteDetail: { strideId: string };
  Plus: undefined;
  Account: undefined;
  NotificationSettings: undefined;
  YourData: undefined;
  Privacy: undefined;
  DeleteAccount: undefined;
};

export type RootScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

export type TabScreenProps<Name extends keyof TabParamList> = CompositeScreenProps<
  BottomTabScreenProps<TabParamList, Name>,
  RootScreenProps<'Tabs'>
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
