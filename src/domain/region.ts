import type { PlaceCandidate } from './place';

export type Region = 'worldwide' | 'finland' | 'nordicBaltic';

type Position = Pick<PlaceCandidate, 'lat' | 'lon' | 'countryCode'>;

const NORDIC_BALTIC_COUNTRY_CODES = ['SE', 'NO', 'DK', 'IS', 'EE', 'LV', 'LT'];

export function isFinnishCountryCode(countryCode: string): boolean {
  return countryCode === 'FI' || countryCode === 'AX';
}

export function isInFinlandRegion(position: Position): boolean {
  return isFinnishCountryCode(position.countryCode);
}

export function isInRegion(position: Position, region: Region): boolean {
  if (region === 'worldwide' || isInFinlandRegion(position)) return true;
  return region === 'nordicBaltic' && NORDIC_BALTIC_COUNTRY_CODES.includes(position.countryCode);
}
