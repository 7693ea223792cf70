import type { Coordinates } from '../../domain/coordinates';
import { roundTo } from '../../domain/numbers';
import type { PlaceCandidate } from '../../domain/place';
import type { PlaceForecast } from '../../domain/placeForecast';
import { formatAgreement } from '../../localization/formatAgreement';
import type { Localizer } from '../../localization/localizer';

/** "59.78° N 21.37° E", with 2 decimals, or 4 where 2 would lose digits. */
export function formatCoordinates({ lat, lon }: Coordinates, { formatNumber }: Localizer): string {
  const decimalCount = [lat, lon].every((degrees) => roundTo(degrees, 2) === degrees) ? 2 : 4;
  const formatAngle = (degrees: number) => `${formatNumber(Math.abs(degrees), decimalCount)}°`;
  return `${formatAngle(lat)} ${lat < 0 ? 'S' : 'N'} ${formatAngle(lon)} ${lon < 0 ? 'W' : 'E'}`;
}

function formatRegion({ name, adminArea, countryName }: PlaceCandidate): string {
  return [adminArea === name ? '' : adminArea, countryName].filter(Boolean).join(', ');
}

/** The region and country, plus the coordinates when another of `listedPlaces` would read the same. */
export function describePlace(
  place: PlaceCandidate,
  listedPlaces: readonly PlaceCandidate[],
  localizer: Localizer,
): string {
  const region = formatRegion(place);
  const coordinates = formatCoordinates(place, localizer);
  if (region === '') return coordinates === place.name ? '' : coordinates;
  const namesakes = listedPlaces.filter(
    (other) => other.name === place.name && formatRegion(other) === region,
  );
  return namesakes.length > 1 ? `${region} · ${coordinates}` : region;
}

/** The spoken form of the current hour's consensus. */
export function describeWeather(
  { status, hours: [hour], isAgreementPending }: PlaceForecast,
  { translate, formatSpokenDegrees }: Localizer,
): string {
  if (!hour?.consensus) return translate(status === 'loading' ? 'common.loading' : 'common.noData');
  const weather = `${formatSpokenDegrees(hour.consensus.tempC)}, ${translate(`weather.symbol.${hour.consensus.symbol}`)}`;
  return isAgreementPending ? weather : `${weather}, ${formatAgreement(hour.consensus, translate)}`;
}
