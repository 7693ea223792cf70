import { registerRootComponent } from 'expo';

import { browserComponents } from './browserComponents';
import { DevApp } from './DevApp';
import { SCENARIOS } from './scenarios';

const searchParams = new URLSearchParams(window.location.search);
const scenario = SCENARIOS.find((name) => name === searchParams.get('scenario')) ?? 'default';

registerRootComponent(() => (
  <DevApp
    components={browserComponents}
    initialScenario={scenario}
    isMenuHidden={searchParams.has('hideMenu')}
  />
));
