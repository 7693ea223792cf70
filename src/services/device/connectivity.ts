import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import type { Connectivity } from '../interfaces/Connectivity';

export function createConnectivity(): Connectivity {
  // The reachability probe would poll a Google URL.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    subscribe(onChange) {
      const unsubscribe = NetInfo.addEventListener(({ isConnected }) => onChange(isConnected !== false));
      // iOS sends no event for a change that happens while the app is in the background.
      const resumeSubscription = AppState.addEventListener('change', (state) => {
        if (state === 'active') void NetInfo.refresh();
      });
      return () => {
        unsubscribe();
        resumeSubscription.remove();
      };
    },
  };
}
