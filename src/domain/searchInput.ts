import { roundCoordinates, type Coordinates } from './coordinates';
import { getNameError, normalizeName } from './place';

export type SearchInput =
  | { kind: 'name'; query: string }
  | { kind: 'coordinates'; coordinates: Coordinates }
  | { kind: 'empty' | 'tooShort' | 'tooLong' | 'outOfRange' };

/** The geocoder returns nothing for a shorter query. */
const MIN_QUERY_LENGTH = 2;

const NUMBER = '\\d+(?:[.,]\\d+)?';
/** Captures the degrees, minutes, seconds and hemisphere letter. */
const ANGLE = `([+-]?${NUMBER})(?: ?°(?: ?(${NUMBER}) ?'(?: ?(${NUMBER}) ?")?)?)? ?([NSEW])?`;
const ANGLE_GROUP_COUNT = 4;
const ANGLE_PAIR_PATTERN = new RegExp(`^${ANGLE}[ ,;/]+${ANGLE}$`);
const SINGLE_NUMBER_PATTERN = new RegExp(`^[+-]?${NUMBER}$`);
/** "59 46.8 N 21 22.2 E": a phone keyboard hides the degree and minute signs. */
const UNMARKED_MINUTES_PATTERN = new RegExp(
  `^(\\d+)[° ]+(${NUMBER}) ?([NS])[ ,]+(\\d+)[° ]+(${NUMBER}) ?([EW])$`,
);
/** The first position in a link from Google Maps, Apple Maps or OpenStreetMap, or in a geo URI. */
const MAP_LINK_PATTERN = /^(?:https?|geo)\b.*?[:@=/](-?\d+\.\d+)(?:,|%2C|\/)(-?\d+\.\d+)/i;

/** Replaces typographic signs with ASCII ones and puts each hemisphere letter after its angle. */
function normalizeNotation(text: string): string {
  return text
    .toUpperCase()
    .replace(/[()]/g, '')
    .replace(/[−–]/g, '-')
    .replace(/[º˚]/g, '°')
    .replace(/[′’‘´]/g, "'")
    .replace(/[″”“]|''/g, '"')
    .replace(/^([NSEW]) ?(.+?)[ ,;/]*([NSEW]) ?(.+)$/, '$2$1 $4$3')
    .replace(/([NSEW])(?=\d)/, '$1 ')
    .replace(UNMARKED_MINUTES_PATTERN, "$1°$2'$3 $4°$5'$6")
    .trim();
}

function parseMagnitude(text = '0'): number {
  return Math.abs(Number(text.replace(',', '.')));
}

/** `degrees` is NaN when the minutes or seconds are 60 or more. */
function parseAngle([degreeText, minuteText, secondText, letter]: (string | undefined)[]) {
  const minutes = parseMagnitude(minuteText);
  const seconds = parseMagnitude(secondText);
  const magnitude =
    minutes < 60 && seconds < 60 ? parseMagnitude(degreeText) + minutes / 60 + seconds / 3600 : NaN;
  const isNegative = degreeText?.startsWith('-') || letter === 'S' || letter === 'W';
  return {
    degrees: isNegative ? -magnitude : magnitude,
    isLatitude: letter === 'N' || letter === 'S',
    isLongitude: letter === 'E' || letter === 'W',
  };
}

/** null when `text` is not a pair of angles. */
function parseCoordinates(text: string): SearchInput | null {
  const notation = normalizeNotation(text);
  // "59,78" is a latitude with a decimal comma whose longitude is not typed yet.
  const match = SINGLE_NUMBER_PATTERN.test(notation) ? null : ANGLE_PAIR_PATTERN.exec(notation);
  if (!match) return null;

  const first = parseAngle(match.slice(1));
  const second = parseAngle(match.slice(1 + ANGLE_GROUP_COUNT));
  const [lat, lon] = first.isLongitude || second.isLatitude ? [second, first] : [first, second];
  const isValid =
    !lat.isLongitude && !lon.isLatitude && Math.abs(lat.degrees) <= 90 && Math.abs(lon.degrees) <= 180;
  if (!isValid) return { kind: 'outOfRange' };
  return { kind: 'coordinates', coordinates: roundCoordinates({ lat: lat.degrees, lon: lon.degrees }) };
}

/** Classifies the text of the search field. */
export function parseSearchInput(text: string): SearchInput {
  const query = MAP_LINK_PATTERN.exec(text.trim())?.slice(1).join(' ') ?? normalizeName(text);
  const nameError = getNameError(query);
  if (nameError) return { kind: nameError };
  if (query.length < MIN_QUERY_LENGTH) return { kind: 'tooShort' };
  return parseCoordinates(query) ?? { kind: 'name', query };
}
