import { registerRootComponent } from 'expo';

import { App } from './src/App';
import { createProviderClients } from './src/services/createProviderClients';
import { createConnectivity } from './src/services/device/connectivity';
import { createLocationService } from './src/services/device/location';
import { nativeComponents } from './src/services/device/nativeComponents';
import { getUserAgent } from './src/services/device/userAgent';
import { createHttpClient } from './src/services/http/createHttpClient';
import type { Services } from './src/services/Services';

const services: Services = {
  ...createProviderClients(createHttpClient({ userAgent: getUserAgent() })),
  connectivity: createConnectivity(),
  location: createLocationService(),
  widgets: {},
  components: nativeComponents,
};

registerRootComponent(() => <App services={services} />);
