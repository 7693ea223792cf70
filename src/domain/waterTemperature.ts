/** Liquid Finnish waters stay within this range; a value outside it is a sensor fault or a placeholder. */
export function isPlausibleWaterTemperature(tempC: number): boolean {
  return tempC >= -2 && tempC <= 35;
}
