import { DMSans_400Regular } from '@expo-google-fonts/dm-sans/400Regular';
import { DMSans_500Medium } from '@expo-google-fonts/dm-sans/500Medium';
import { DMSans_700Bold } from '@expo-google-fonts/dm-sans/700Bold';
import { loadAsync } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';

import { withTimeout } from '../services/withTimeout';
import { loadStores } from '../store/loadStores';

const FONT_TIMEOUT_MS = 3000;

void SplashScreen.preventAutoHideAsync();

/** Loads the fonts and the stores behind the splash screen. Without the fonts the app uses the system's. */
export function useIsAppReady(): boolean {
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    const fontLoad = withTimeout(
      loadAsync({ DMSans_400Regular, DMSans_500Medium, DMSans_700Bold }),
      FONT_TIMEOUT_MS,
      'Font load',
    );
    void Promise.allSettled([fontLoad, loadStores()]).then(() => {
      setIsReady(true);
      SplashScreen.hide();
    });
  }, []);

  return isReady;
}
