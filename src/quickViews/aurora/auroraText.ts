import type { Coordinates } from '../../domain/coordinates';
import { floorToHour } from '../../domain/time';
import type { Localizer } from '../../localization/localizer';
import { findNextDarkHour, MAX_CLEAR_CLOUD_PCT, type AuroraNight } from './auroraOutlook';

export function formatAuroraHeadline(
  tonight: AuroraNight | undefined,
  now: number,
  { translate }: Localizer,
): string {
  if (!tonight) return translate('aurora.tooBright');
  const { chance } = tonight.bestHour;
  if (chance === 'unknown') return translate('aurora.chance.unknown');
  const currentHour = tonight.hours.find((hour) => hour.time === floorToHour(now));
  const isNow = chance !== 'unlikely' && currentHour?.chance === chance;
  return translate(isNow ? 'aurora.chanceNow' : 'aurora.chanceTonight', {
    chance: translate(`aurora.chance.${chance}`),
  });
}

/** The best hours of the night and their cloud cover, or the reason that nothing will be seen. */
export function describeNight({ bestHour, bestRange }: AuroraNight, localizer: Localizer): string {
  const { translate, formatTime, formatPercent } = localizer;
  const { chance, activity, kp, isMeasured, cloudPct } = bestHour;
  if (chance === 'unknown') return translate('aurora.noKp');
  const isForecast = kp !== null && !isMeasured;
  if (chance === 'unlikely') {
    const reason = activity === 'low' ? 'tooQuiet' : 'tooCloudy';
    return isForecast ? translate(`aurora.${reason}ForKp`, { kp }) : translate(`aurora.${reason}`);
  }

  const activityText = isForecast
    ? translate(activity === 'high' ? 'aurora.bestHours' : 'aurora.horizonHours', {
        kp,
        start: formatTime(bestRange.start),
        end: formatTime(bestRange.end),
      })
    : translate('aurora.measuredNow');
  if (cloudPct === null) return translate('aurora.unknownCloud', { activity: activityText });
  return translate(cloudPct > MAX_CLEAR_CLOUD_PCT ? 'aurora.muchCloud' : 'aurora.littleCloud', {
    activity: activityText,
    cloud: formatPercent(cloudPct),
  });
}

export function describeTonight(
  tonight: AuroraNight | undefined,
  place: Coordinates,
  now: number,
  localizer: Localizer,
): string {
  if (tonight) return describeNight(tonight, localizer);
  const { translate, formatDate } = localizer;
  const darkHour = findNextDarkHour(place, now);
  return darkHour === undefined
    ? translate('aurora.tooBright')
    : translate('aurora.darknessReturns', { date: formatDate(darkHour) });
}
