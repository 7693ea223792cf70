import type { HourPoint } from './forecast';

type FeelsLikeInput = Pick<HourPoint, 'tempC' | 'windMs' | 'humidityPct'>;

/** Steadman's apparent temperature in the shade (1994), as the Australian Bureau of Meteorology uses it. */
export function computeFeelsLikeC({ tempC, windMs, humidityPct }: FeelsLikeInput): number {
  const vapourPressureHpa = (humidityPct / 100) * 6.105 * Math.exp((17.27 * tempC) / (237.7 + tempC));
  return tempC + 0.33 * vapourPressureHpa - 0.7 * windMs - 4;
}
