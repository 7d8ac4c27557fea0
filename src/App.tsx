import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { ErrorBoundary } from './components/recovery/ErrorBoundary';
import { showToast, ToastProvider } from './components/ui';
import { ServicesContext } from './contexts/ServicesContext';
import { useAppStateEvents } from './hooks/useAppStateEvents';
import { useRestoration } from './hooks/useRestoration';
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

  return (
    <ErrorBoundary onError={services.crashReporter.reportError} Fallback={RecoveryScreen}>
      <AppNavigation />
    </ErrorBoundary>
  );
}

export function App({ runtime, services }: AppProps): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts(fontSources);
  const { status, retryRestoration } = useRestoration(runtime);
  const isReady = status !== 'pending' && (areFontsLoaded || fontError !== null);
  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <Provider store={runtime.store}>
          <ServicesContext value={services}>
            <ToastProvider>
              <StatusBar style="auto" />
              {status === 'restored' ? (
                <AppContent runtime={runtime} services={services} />
              ) : (
                <RecoveryScreen onRetry={retryRestoration} />
              )}
            </ToastProvider>
          </ServicesContext>
        </Provider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
