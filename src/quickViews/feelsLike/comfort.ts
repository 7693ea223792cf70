import { scaleLinear } from 'd3-scale';

import type { Stat } from '../../components/StatRow/StatRow';
import {
  computeFeelsLikeC,
  computeHumidityEffectC,
  computeWindEffectC,
  resolveDewPointC,
} from '../../domain/feelsLike';
import type { HourPoint } from '../../domain/forecast';
import { roundTo } from '../../domain/numbers';
import { convertTemperatureDifference } from '../../domain/units';
import type { Localizer } from '../../localization/localizer';
import { colors } from '../../styles/tokens';

export const COMFORT_LEVELS = ['crisp', 'pleasant', 'humid', 'muggy', 'oppressive'] as const;
/** The dew points that separate COMFORT_LEVELS, between the two ends of the drawn scale. */
const COMFORT_BOUNDS_C = [-10, 10, 16, 18, 21, 26];
/** The air counts as nearly saturated when it is at most this much warmer than its dew point. */
const MAX_SATURATED_SPREAD_C = 1;

export const TEMPERATURE_COLORS = {
  feelsLike: colors.consensus,
  air: colors.sun,
  dewPoint: colors.precipitation,
};

/** In levels: 1.5 is the middle of the second of COMFORT_LEVELS. */
export const getComfortPosition = scaleLinear(COMFORT_BOUNDS_C, [0, 1, 2, 3, 4, 5]).clamp(true);

export function classifyComfort(dewPointC: number) {
  return COMFORT_LEVELS[Math.floor(getComfortPosition(dewPointC))] ?? 'oppressive';
}

export function describeDewPoint(weather: HourPoint, { translate, formatDegrees }: Localizer): string {
  const dewPointC = resolveDewPointC(weather);
  return roundTo(weather.tempC - dewPointC, 2) <= MAX_SATURATED_SPREAD_C
    ? translate('feelsLike.dampNote')
    : translate('feelsLike.dewPointNote', { temperature: formatDegrees(dewPointC) });
}

/** Names the larger effect, or none when both temperatures round to the same displayed value. */
export function describeCause(weather: HourPoint, localizer: Localizer): string {
  const { translate, formatDegrees, formatWindSpeed, formatPercent } = localizer;
  const air = formatDegrees(weather.tempC);
  if (formatDegrees(computeFeelsLikeC(weather)) === air) return translate('feelsLike.cause.none');

  const windEffectC = computeWindEffectC(weather);
  const humidityEffectC = computeHumidityEffectC(weather);
  const windCause = windEffectC < 0 ? 'coldWind' : 'hotWind';
  const humidityCause = humidityEffectC < 0 ? 'dryAir' : 'humidAir';
  const cause = Math.abs(windEffectC) > Math.abs(humidityEffectC) ? windCause : humidityCause;
  return translate(`feelsLike.cause.${cause}`, {
    air,
    wind: formatWindSpeed(weather.windMs),
    humidity: formatPercent(weather.humidityPct),
  });
}

/** "+1.2°", "−2.3°" or "No effect" */
export function buildEffectStat(label: string, effectC: number, localizer: Localizer): Stat {
  if (roundTo(effectC, 1) === 0) return { label, value: localizer.translate('feelsLike.noEffect') };
  const sign = effectC > 0 ? '+' : '';
  const difference = convertTemperatureDifference(effectC, localizer.units.temperature);
  return {
    label,
    value: sign + localizer.formatDegreeDifference(effectC, 1),
    spokenValue: localizer.translate('units.spoken.degrees', {
      value: sign + localizer.formatSpokenNumber(difference, 1),
      count: 2,
    }),
  };
}

/** How much the wind and the humidity each change the feels-like temperature. */
export function buildEffectStats(weather: HourPoint, localizer: Localizer) {
  return {
    wind: buildEffectStat(localizer.translate('feelsLike.wind'), computeWindEffectC(weather), localizer),
    humidity: buildEffectStat(
      localizer.translate('feelsLike.humidity'),
      computeHumidityEffectC(weather),
      localizer,
    ),
  };
}
