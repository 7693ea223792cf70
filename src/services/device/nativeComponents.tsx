import { ActionSheetProvider } from '@expo/react-native-action-sheet';
import { RefreshControl } from 'react-native';

import type { PlatformComponents } from '../interfaces/PlatformComponents';
import { NativePlacePager } from './NativePlacePager';
import { selectWeatherMap } from './selectWeatherMap';

export const nativeComponents: PlatformComponents = {
  // iOS's system sheet has no icons and no theme.
  ActionSheetHost: ({ children }) => (
    <ActionSheetProvider useCustomActionSheet>{children}</ActionSheetProvider>
  ),
  PlacePager: NativePlacePager,
  RefreshControl,
  WeatherMap: selectWeatherMap(),
};
