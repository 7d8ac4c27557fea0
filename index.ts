import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';
import { App } from './src/App';
import { registerBackgroundSync } from './src/services/backgroundSync/registerBackgroundSync';
import { createServices } from './src/services/createServices';
import { reloadAppOnTimeZoneChange } from './src/services/timeZone/reloadAppOnTimeZoneChange';
import { createAppRuntime } from './src/store/createAppRuntime';
import { syncInBackground } from './src/store/lifecycle';

// A background launch evaluates this module without rendering, so every task is defined here.
const services = createServices();
const runtime = createAppRuntime(services);
registerBackgroundSync(() => runtime.runTask(syncInBackground()), services.crashReporter);
reloadAppOnTimeZoneChange(runtime.flushState);

void preventAutoHideAsync();
registerRootComponent(() => createElement(App, { runtime, services }));
