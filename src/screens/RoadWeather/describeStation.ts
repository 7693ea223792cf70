import { isPresent } from '../../domain/numbers';
import { isRoadDataOld, type RoadConditions } from '../../domain/roadWeather';
import { MINUTE_MS } from '../../domain/time';
import type { Localizer } from '../../localization/localizer';

/** A row names the time of a measurement that is older than this. */
const RECENT_MEASUREMENT_MS = 15 * MINUTE_MS;

/** "vt1_Espoo_Nupuri" becomes "Road 1 Espoo, Nupuri". */
export function formatTechnicalName(technicalName: string, { translate }: Localizer): string {
  const [, number, town, site] = /^(?:vt|kt|st|mt|yt)(\d+)_([^_]+)(?:_(.+))?$/i.exec(technicalName) ?? [];
  const name = number
    ? `${translate('roadWeather.roadName', { number })} ${[town, site].filter(isPresent).join(', ')}`
    : technicalName;
  return name.replace(/_/g, ' ');
}

/** "Road 1 Espoo, Nupuri" becomes "Road 1, Nupuri": every station of a list is near the same place. */
export function shortenStationName(name: string): string {
  return name.replace(/^(\S+ \d+) [^,]+,/, '$1,');
}

/** The phrases of a row's second line after the distance. With `isSpoken` they suit a screen reader. */
export function describeConditions(
  { measuredAt, surfaceState, roadTempC }: RoadConditions,
  now: number,
  { translate, formatDayTime, formatDegrees, formatSpokenDegrees }: Localizer,
  isSpoken = false,
): string[] {
  if (measuredAt === null) return [translate('roadWeather.noMeasurements')];
  const time = formatDayTime(measuredAt, now);
  if (isRoadDataOld(measuredAt, now)) return [translate('roadWeather.lastMeasured', { time })];

  const phrases = [];
  if (surfaceState) phrases.push(translate(`roadWeather.surface.${surfaceState}`));
  if (roadTempC !== null) {
    phrases.push(
      isSpoken
        ? translate('roadWeather.spokenRoadValue', { value: formatSpokenDegrees(roadTempC) })
        : translate('roadWeather.roadValue', { value: formatDegrees(roadTempC) }),
    );
  }
  if (now - measuredAt > RECENT_MEASUREMENT_MS) phrases.push(time);
  return phrases;
}
