import type { LucideIcon } from 'lucide-react-native';
import Car from 'lucide-react-native/icons/car';
import CloudLightning from 'lucide-react-native/icons/cloud-lightning';
import CloudRain from 'lucide-react-native/icons/cloud-rain';
import Flame from 'lucide-react-native/icons/flame';
import Footprints from 'lucide-react-native/icons/footprints';
import Sailboat from 'lucide-react-native/icons/sailboat';
import Snowflake from 'lucide-react-native/icons/snowflake';
import Sun from 'lucide-react-native/icons/sun';
import ThermometerSnowflake from 'lucide-react-native/icons/thermometer-snowflake';
import ThermometerSun from 'lucide-react-native/icons/thermometer-sun';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import WavesArrowUp from 'lucide-react-native/icons/waves-arrow-up';
import WavesHorizontal from 'lucide-react-native/icons/waves-horizontal';
import Wind from 'lucide-react-native/icons/wind';

import type { WeatherWarning } from '../../domain/warnings';
import { colors } from '../../styles/tokens';

const EVENT_ICONS = new Map<string, LucideIcon>([
  ['wind', Wind],
  ['rain', CloudRain],
  ['thunderstorm', CloudLightning],
  ['trafficWeather', Car],
  ['pedestrianSafety', Footprints],
  ['forestFireWeather', Flame],
  ['hotWeather', ThermometerSun],
  ['coldWeather', ThermometerSnowflake],
  ['uvNote', Sun],
  ['seaWind', Sailboat],
  ['seaThunderstorm', CloudLightning],
  ['seaWaveHeight', WavesHorizontal],
  ['seaWaterHeight', WavesArrowUp],
  ['seaIcing', Snowflake],
]);

export function getWarningAppearance({ eventCode, level }: WeatherWarning) {
  return { Icon: EVENT_ICONS.get(eventCode) ?? TriangleAlert, color: colors.warningLevel[level] };
}
