import { openBrowserAsync } from 'expo-web-browser';

import { colors } from '../../styles/tokens';

export function openWebPage(url: string): void {
  // Rejects only on a phone without a browser, where nothing else could open the page.
  openBrowserAsync(url, { toolbarColor: colors.background, controlsColor: colors.link }).catch(
    () => undefined,
  );
}
