import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { ErrorBoundary } from './components/recovery/ErrorBoundary';
import { showToast, ToastProvider } from './components/ui';
import { ServicesContext } from './contexts/ServicesContext';
import { useAppStateEvents } from './hooks/useAppStateEvents';
import { AppNavigation } from './navigation/AppNavigation';
import { RecoveryScreen } from './screens/RecoveryScreen';
import type { Services } from './services/Services';
import type { AppRuntime } from './store/createAppRuntime';
import { toastRequested } from './store/events';
import { fontSources } from './theme';

interface AppProps {
  runtime: AppRuntime;
  services: Services;
}

function AppContent({ runtime, services }: AppProps): ReactElement {
  useEffect(
    () =>
      runtime.startListening({
        actionCreator: toastRequested,
        effect: ({ payload }) => showToast(payload.message, payload.tone),
      }),
    [runtime],
  );
  useAppStateEvents();
  useEffect(() => hideSplashScreen(), []);

  return (
    <ErrorBoundary onError={services.crashReporter.reportError} Fallback={RecoveryScreen}>
      <AppNavigation />
    </ErrorBoundary>
  );
}

export function App({ runtime, services }: AppProps): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts(fontSources);
  const [isRestored, setIsRestored] = useState(false);
  useEffect(() => {
    void runtime.waitUntilRestored().then(() => setIsRestored(true));
  }, [runtime]);

  if (!isRestored || !(areFontsLoaded || fontError)) return null;
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <Provider store={runtime.store}>
          <ServicesContext value={services}>
            <ToastProvider>
              <StatusBar style="auto" />
              <AppContent runtime={runtime} services={services} />
            </ToastProvider>
          </ServicesContext>
        </Provider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
