import { ExpoRoot } from 'expo-router';

import type { Services } from './services/Services';
import { ServicesContext } from './services/ServicesContext';

const routes = require.context('./app');

export function App({ services }: { services: Services }) {
  return (
    <ServicesContext value={services}>
      <ExpoRoot context={routes} />
    </ServicesContext>
  );
}
