import NetInfo from '@react-native-community/netinfo';

import type { Connectivity } from '../interfaces/Connectivity';

export function createConnectivity(): Connectivity {
  // The reachability probe would poll a Google URL.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    subscribe: (onChange) => NetInfo.addEventListener(({ isConnected }) => onChange(isConnected !== false)),
  };
}
