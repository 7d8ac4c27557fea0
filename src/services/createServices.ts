import AsyncStorage from '@react-native-async-storage/async-storage';
import { storeBilling } from './billing/storeBilling';
import { systemClock } from './clock/Clock';
import { readAppConfig } from './config/readAppConfig';
import { createCrashReporter } from './crashReports/createCrashReporter';
import { createFileSharing } from './fileSharing/createFileSharing';
import { deviceLocale } from './locale/deviceLocale';
import { expoLocationProvider } from './location/expoLocationProvider';
import { createMapView } from './map/createMapView';
import { deviceNetwork } from './network/deviceNetwork';
import { createNotifications } from './notifications/createNotifications';
import { createPush } from './push/createPush';
import { deviceSecureStorage } from './secureStorage/deviceSecureStorage';
import type { Services } from './Services';
import { createStepSources } from './steps/createStepSources';
import { createTransport } from './transport/Transport';
import { createWatch } from './watch/createWatch';
import { createWidgets } from './widgets/createWidgets';

/** Creates the production adapters. Some register headless tasks, so call it at module scope. */
export function createServices(): Services {
  const config = readAppConfig();
  const crashReporter = createCrashReporter(config.sentryDsn);
  return {
    billing: storeBilling,
    clock: systemClock,
    config,
    crashReporter,
    fileSharing: createFileSharing(),
    locale: deviceLocale,
    location: expoLocationProvider,
    MapView: createMapView(config),
    network: deviceNetwork,
    notifications: createNotifications(),
    push: createPush(),
    secureStorage: deviceSecureStorage,
    stepSources: createStepSources(systemClock),
    storage: AsyncStorage,
    transport: createTransport(config.apiUrl),
    watch: createWatch(),
    widgets: createWidgets(AsyncStorage, systemClock),
  };
}
