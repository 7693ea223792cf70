export const TEMPERATURE_UNITS = ['celsius', 'fahrenheit'] as const;
export type TemperatureUnit = (typeof TEMPERATURE_UNITS)[number];

export const WIND_UNITS = ['ms', 'kmh', 'mph'] as const;
export type WindUnit = (typeof WIND_UNITS)[number];

export interface Units {
  temperature: TemperatureUnit;
  wind: WindUnit;
}

const WIND_FACTORS: Record<WindUnit, number> = { ms: 1, kmh: 3.6, mph: 3600 / 1609.344 };

export function convertTemperature(tempC: number, unit: TemperatureUnit): number {
  return unit === 'celsius' ? tempC : tempC * 1.8 + 32;
}

/** A difference has no 32 °F offset. */
export function convertTemperatureDifference(differenceC: number, unit: TemperatureUnit): number {
  return unit === 'celsius' ? differenceC : differenceC * 1.8;
}

export function convertWindToUnit(windMs: number, unit: WindUnit): number {
  return windMs * WIND_FACTORS[unit];
}
