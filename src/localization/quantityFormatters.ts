import {
  convertTemperature,
  convertTemperatureDifference,
  convertWindToUnit,
  type Units,
} from '../domain/units';
import type { Translate } from './translator';

export const MISSING_VALUE = '—';

const MINUS_SIGN = '−';
const COMPASS_POINTS = ['n', 'ne', 'e', 'se', 's', 'sw', 'w', 'nw'] as const;

export function getCompassPoint(directionDeg: number) {
  return COMPASS_POINTS[Math.round(directionDeg / 45) % COMPASS_POINTS.length] ?? 'n';
}

/** Each formatter takes a metric value, converts it first and rounds it last. `Spoken` ones are for screen readers. */
export function createQuantityFormatters(translate: Translate, units: Units) {
  const decimalSeparator = translate('units.decimalSeparator');
  const windUnitLabel = translate(`units.wind.${units.wind}`);

  function formatNumber(value: number, decimalCount = 0): string {
    const digits = Math.abs(value).toFixed(decimalCount);
    const sign = value < 0 && Number(digits) > 0 ? MINUS_SIGN : '';
    return sign + digits.replace('.', decimalSeparator);
  }

  function formatSpokenNumber(value: number, decimalCount = 0): string {
    return formatNumber(value, decimalCount).replace(MINUS_SIGN, `${translate('units.minus')} `);
  }

  /** The translation values of a spoken quantity; `count` selects the singular for exactly "1". */
  function getSpokenValues(value: number, decimalCount: number) {
    const count = formatNumber(Math.abs(value), decimalCount) === '1' ? 1 : 2;
    return { value: formatSpokenNumber(value, decimalCount), count };
  }

  return {
    windUnitLabel,
    formatNumber,
    formatSpokenNumber,
    formatDegrees: (tempC: number, decimalCount = 0) =>
      `${formatNumber(convertTemperature(tempC, units.temperature), decimalCount)}°`,
    formatDegreeDifference: (differenceC: number, decimalCount = 0) =>
      `${formatNumber(convertTemperatureDifference(differenceC, units.temperature), decimalCount)}°`,
    formatSpokenDegrees: (tempC: number, decimalCount = 0) =>
      translate(
        'units.spoken.degrees',
        getSpokenValues(convertTemperature(tempC, units.temperature), decimalCount),
      ),
    formatWindSpeed: (windMs: number, decimalCount = 0) =>
      `${formatNumber(convertWindToUnit(windMs, units.wind), decimalCount)} ${windUnitLabel}`,
    formatSpokenWindSpeed: (windMs: number, decimalCount = 0) =>
      translate(
        `units.spoken.${units.wind}`,
        getSpokenValues(convertWindToUnit(windMs, units.wind), decimalCount),
      ),
    formatPrecipitation: (precipMm: number) => `${formatNumber(precipMm, precipMm < 9.95 ? 1 : 0)} mm`,
    formatSpokenPrecipitation: (precipMm: number) =>
      translate('units.spoken.millimetres', getSpokenValues(precipMm, precipMm < 9.95 ? 1 : 0)),
    formatPercent: (percentage: number) => `${formatNumber(percentage)} %`,
    formatSpokenPercent: (percentage: number) =>
      translate('units.spoken.percent', getSpokenValues(percentage, 0)),
    formatDistance: (distanceKm: number) => `${formatNumber(distanceKm, distanceKm < 0.95 ? 1 : 0)} km`,
    formatSpokenDistance: (distanceKm: number) =>
      translate('units.spoken.kilometres', getSpokenValues(distanceKm, distanceKm < 0.95 ? 1 : 0)),
    /** "SW" */
    formatCompassPoint: (directionDeg: number) => translate(`units.compass.${getCompassPoint(directionDeg)}`),
    /** "from the southwest" */
    formatOriginDirection: (directionDeg: number) =>
      translate(`units.origin.${getCompassPoint(directionDeg)}`),
  };
}
