import type { PlaceCandidate } from '../../domain/place';
import type { Language } from '../../domain/settings';
import type { Geocoder } from '../../services/interfaces/Geocoder';

/** Splits at the first comma, or else at the last space. */
const QUALIFIED_NAME_PATTERN = /^([^,]+?) ?, ?([^,]*)|^(.+) (.+)/;

function foldText(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '');
}

/**
 * The geocoder finds "Paris, France" but not "Paris, Fr" or "Paris France". For those, this searches
 * the name alone and keeps the results whose country or region starts with the rest.
 */
export async function searchByName(
  geocoder: Geocoder,
  query: string,
  language: Language,
  signal?: AbortSignal,
): Promise<PlaceCandidate[]> {
  const candidates = await geocoder.searchPlaces(query, language, signal);
  const [name, qualifier = ''] = QUALIFIED_NAME_PATTERN.exec(query)?.slice(1).filter(Boolean) ?? [];
  if (candidates.length > 0 || !name) return candidates;
  return (await geocoder.searchPlaces(name, language, signal)).filter(
    ({ countryCode, countryName, adminArea }) =>
      [countryCode, countryName, ...adminArea.split(', ')].some((area) =>
        foldText(area).startsWith(foldText(qualifier)),
      ),
  );
}
