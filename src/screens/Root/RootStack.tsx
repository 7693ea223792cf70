import { DarkTheme, Stack, ThemeProvider } from 'expo-router';

import { StorageFailureBanner } from '../../components/StorageFailureBanner/StorageFailureBanner';
import { useCachePruning } from '../../hooks/useCachePruning';
import { useCurrentLocationSync } from '../../hooks/useCurrentLocationSync';
import { colors } from '../../styles/tokens';
import { WidgetSync } from '../../widgets/WidgetSync';

/** The background also shows behind the screens during a transition. */
const NAVIGATION_THEME = { ...DarkTheme, colors: { ...DarkTheme.colors, background: colors.background } };

const SCREEN_OPTIONS = {
  headerShown: false,
  // Only the screen edge goes back, so a horizontal drag on a chart, a map or a row stays there.
  fullScreenGestureEnabled: false,
};

/** The navigator and the work that runs on every screen. Mounted after the stores have loaded. */
export function RootStack() {
  useCurrentLocationSync();
  useCachePruning();

  return (
    <ThemeProvider value={NAVIGATION_THEME}>
      <Stack screenOptions={SCREEN_OPTIONS} />
      <WidgetSync />
      <StorageFailureBanner />
    </ThemeProvider>
  );
}
