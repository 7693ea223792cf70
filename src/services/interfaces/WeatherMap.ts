import type { LucideIcon } from 'lucide-react-native';

import type { Coordinates } from '../../domain/coordinates';
import type { MapImage } from '../../domain/radar';

export interface MapMarker extends Coordinates {
  id: number;
  icon: LucideIcon;
  color: string;
  spokenLabel: string;
  /** Of two overlapping markers, the one with the higher priority is on top. */
  priority: number;
  onPress: () => void;
}

/** The map fills its parent. */
export interface WeatherMapProps {
  /** The place, which the map marks. */
  center: Coordinates;
  /** Distance rings, ascending. The map opens so that the last one fits. */
  ringRadiiKm: readonly number[];
  spokenLabel: string;
  /** When false the map is a picture: every touch goes to the views around it. */
  isInteractive: boolean;
  image?: MapImage;
  markers?: readonly MapMarker[];
}
