import type { LucideIcon } from 'lucide-react-native';
import type { ComponentType } from 'react';

import type { Place } from '../domain/place';
import type { PlaceForecast } from '../domain/placeForecast';
import type { QuickViewId } from '../domain/quickViewIds';
import type { Region } from '../domain/region';

export interface QuickViewProps {
  place: Place;
  forecast: PlaceForecast;
}

/** Its string table has the same name as its id, and holds at least `title` and `loadFailed`. */
export interface QuickView {
  id: QuickViewId;
  icon: LucideIcon;
  region: Region;
  /** Renders a QuickViewCard. */
  Card: ComponentType<QuickViewProps>;
  /** Renders a QuickViewDetail. */
  Detail: ComponentType<QuickViewProps>;
}
