import { registerRootComponent } from 'expo';

import { App } from './src/App';
import { createProviderClients } from './src/services/createProviderClients';
import { registerBackgroundTask } from './src/services/device/backgroundTask';
import { createConnectivity } from './src/services/device/connectivity';
import { createLocationService } from './src/services/device/location';
import { nativeComponents } from './src/services/device/nativeComponents';
import { getUserAgent } from './src/services/device/userAgent';
import { createWidgetPublisher } from './src/services/device/widgetPublisher';
import { createHttpClient } from './src/services/http/createHttpClient';
import type { Services } from './src/services/Services';
import { refreshWidgets } from './src/widgets/refreshWidgets';

const services: Services = {
  ...createProviderClients(createHttpClient({ userAgent: getUserAgent() })),
  connectivity: createConnectivity(),
  location: createLocationService(),
  widgets: createWidgetPublisher(),
  components: nativeComponents,
};

registerBackgroundTask(() => refreshWidgets(services));
registerRootComponent(() => <App services={services} />);
