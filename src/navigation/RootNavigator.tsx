import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useAppSelector } from '../hooks/useAppStore';
import { AccountScreen } from '../screens/AccountScreen';
import { DeleteAccountScreen } from '../screens/DeleteAccountScreen';
import { DisplayNameScreen } from '../screens/DisplayNameScreen';
import { GoalsScreen } from '../screens/GoalsScreen';
import { NotificationSettingsScreen } from '../screens/NotificationSettingsScreen';
import { PairingScreen } from '../screens/PairingScreen';
import { PartnerLiveScreen } from '../screens/PartnerLiveScreen';
import { PlusScreen } from '../screens/PlusScreen';
import { PrivacyScreen } from '../screens/PrivacyScreen';
import { RouteDetailScreen } from '../screens/RouteDetailScreen';
import { SharingSettingsScreen } from '../screens/SharingSettingsScreen';
import { SignInScreen } from '../screens/SignInScreen';
import { StepSourceScreen } from '../screens/StepSourceScreen';
import { StrideScreen } from '../screens/StrideScreen';
import { StrideSummaryScreen } from '../screens/StrideSummaryScreen';
import { WelcomeScreen } from '../screens/WelcomeScreen';
import { YourDataScreen } from '../screens/YourDataScreen';
import { selectIsOnboarded } from '../store/profile/selectors';
import { TabNavigator } from './TabNavigator';
import type { RootStackParamList } from './types';

const Stack = createNativeStackNavigator<RootStackParamList>();

export function RootNavigator(): ReactElement {
  const isOnboarded = useAppSelector(selectIsOnboarded);
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {isOnboarded ? (
        <>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          <Stack.Screen name="Pairing" component={PairingScreen} />
          <Stack.Screen name="SharingSettings" component={SharingSettingsScreen} />
          <Stack.Screen name="PartnerLive" component={PartnerLiveScreen} />
          <Stack.Screen name="RouteDetail" component={RouteDetailScreen} />
          <Stack.Screen name="Account" component={AccountScreen} />
          <Stack.Screen name="NotificationSettings" component={NotificationSettingsScreen} />
          <Stack.Screen name="YourData" component={YourDataScreen} />
          <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
          <Stack.Group screenOptions={{ animation: 'slide_from_bottom' }}>
            <Stack.Screen name="Stride" component={StrideScreen} />
            <Stack.Screen name="StrideSummary" component={StrideSummaryScreen} />
            <Stack.Screen name="Plus" component={PlusScreen} />
          </Stack.Group>
        </>
      ) : (
        <Stack.Screen name="Welcome" component={WelcomeScreen} />
      )}
      {/* A changed navigationKey removes these screens from the stack when onboarding ends. */}
      <Stack.Group navigationKey={isOnboarded ? 'main' : 'onboarding'}>
        <Stack.Screen name="StepSource" component={StepSourceScreen} />
        <Stack.Screen name="Goals" component={GoalsScreen} />
        <Stack.Screen name="SignIn" component={SignInScreen} />
        <Stack.Screen name="DisplayName" component={DisplayNameScreen} />
        <Stack.Screen name="Privacy" component={PrivacyScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
