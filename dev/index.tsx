import { registerRootComponent } from 'expo';

import { nativeComponents } from '../src/services/device/nativeComponents';
import { DevApp } from './DevApp';

registerRootComponent(() => <DevApp components={nativeComponents} initialScenario="default" />);
