import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { ToastProvider } from '../src/components/ui';
import { ServicesContext } from '../src/contexts/ServicesContext';
import { RootNavigator } from '../src/navigation/RootNavigator';
import { advanceTime, type TestStore } from './createTestStore';

const SAFE_AREA_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};

/** Advances the fake time, and applies the React updates that follow from it. */
export async function advanceUiTime(durationMs = 0) {
  await act(() => advanceTime(durationMs));
}

export async function pressControl(name: string | RegExp, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceUiTime();
}

/** Renders the navigator with `name` as its only screen, and returns its navigation reference. */
export async function renderScreen(app: TestStore, name: string, params?: object) {
  const navigationRef = createNavigationContainerRef();
  render(
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={SAFE_AREA_METRICS}>
        <Provider store={app.runtime.store}>
          <ServicesContext value={app.services}>
            <ToastProvider>
              <NavigationContainer
                ref={navigationRef}
                initialState={{ routes: [{ name, params }] }}
              >
                <RootNavigator />
              </NavigationContainer>
            </ToastProvider>
          </ServicesContext>
        </Provider>
      </SafeAreaProvider>
    </GestureHandlerRootView>,
  );
  await advanceUiTime();
  return navigationRef;
}
