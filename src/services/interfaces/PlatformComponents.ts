import type { ComponentType, ReactElement } from 'react';
import type { RefreshControlProps } from 'react-native';

import type { WeatherMapProps } from './WeatherMap';

export interface PlacePagerProps {
  selectedIndex: number;
  onSelect: (index: number) => void;
  /** One keyed element per page. */
  children: ReactElement[];
}

/** Components whose implementation needs native code. */
export interface PlatformComponents {
  ActionSheetHost: ComponentType<{ children: ReactElement }>;
  PlacePager: ComponentType<PlacePagerProps>;
  RefreshControl: ComponentType<RefreshControlProps>;
  WeatherMap: ComponentType<WeatherMapProps>;
}
