import { airQualityView } from './airQuality/airQualityView';
import { auroraView } from './aurora/auroraView';
import { cloudinessView } from './cloudiness/cloudinessView';
import { feelsLikeView } from './feelsLike/feelsLikeView';
import { frostView } from './frost/frostView';
import { longRangeView } from './longRange/longRangeView';
import { pollenView } from './pollen/pollenView';
import { precipitationView } from './precipitation/precipitationView';
import { pressureView } from './pressure/pressureView';
import { radarView } from './radar/radarView';
import { radiationView } from './radiation/radiationView';
import { snowDepthView } from './snowDepth/snowDepthView';
import { sunMoonView } from './sunMoon/sunMoonView';
import { uvIndexView } from './uvIndex/uvIndexView';
import { visibilityView } from './visibility/visibilityView';
import { warningsView } from './warnings/warningsView';
import { waterTemperatureView } from './waterTemperature/waterTemperatureView';
import { wavesView } from './waves/wavesView';
import { windView } from './wind/windView';
import type { QuickView } from './QuickView';

/** In picker order. */
export const QUICK_VIEWS: readonly QuickView[] = [
  windView,
  cloudinessView,
  precipitationView,
  pressureView,
  visibilityView,
  sunMoonView,
  longRangeView,
  feelsLikeView,
  airQualityView,
  uvIndexView,
  frostView,
  radarView,
  warningsView,
  wavesView,
  waterTemperatureView,
  snowDepthView,
  radiationView,
  pollenView,
  auroraView,
];
