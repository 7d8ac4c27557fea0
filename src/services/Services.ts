import type { ComponentType } from 'react';
import type { Billing } from './billing/Billing';
import type { Clock } from './clock/Clock';
import type { AppConfig } from './config/AppConfig';
import type { CrashReporter } from './crashReports/CrashReporter';
import type { FileSharing } from './fileSharing/FileSharing';
import type { Locale } from './locale/Locale';
import type { LocationProvider } from './location/LocationProvider';
import type { MapViewProps } from './map/MapView';
import type { Network } from './network/Network';
import type { Notifications } from './notifications/Notifications';
import type { Push } from './push/Push';
import type { SecureStorage } from './secureStorage/SecureStorage';
import type { StepSource } from './steps/StepSource';
import type { KeyValueStorage } from './storage/KeyValueStorage';
import type { Transport } from './transport/Transport';
import type { Watch } from './watch/Watch';
import type { Widgets } from './widgets/Widgets';

/** Every device capability. The entry point builds one and passes it to the store and to App. */
export interface Services {
  billing: Billing;
  clock: Clock;
  config: AppConfig;
  crashReporter: CrashReporter;
  fileSharing: FileSharing;
  locale: Locale;
  location: LocationProvider;
  MapView: ComponentType<MapViewProps>;
  network: Network;
  notifications: Notifications;
  push: Push;
  secureStorage: SecureStorage;
  stepSources: { health: StepSource; pedometer: StepSource };
  storage: KeyValueStorage;
  transport: Transport;
  watch: Watch;
  widgets: Widgets;
}
