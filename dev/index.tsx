import { registerRootComponent } from 'expo';
import { Suspense, use, type ReactElement } from 'react';
import { App } from '../src/App';
import { DevPanel } from './panel/DevPanel';
import { startDevPhone } from './startDevPhone';

const devPhonePromise = startDevPhone();

function DevApp(): ReactElement {
  const devPhone = use(devPhonePromise);
  const app = <App runtime={devPhone.runtime} services={devPhone.services} />;
  return devPhone.settings.isPanelHidden ? app : <DevPanel devPhone={devPhone}>{app}</DevPanel>;
}

registerRootComponent(() => (
  <Suspense>
    <DevApp />
  </Suspense>
));
