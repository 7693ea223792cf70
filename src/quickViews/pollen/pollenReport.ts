import { sortByDistance, type Coordinates, type WithDistance } from '../../domain/coordinates';
import {
  POLLEN_LEVELS,
  POLLEN_SPECIES,
  type PollenBulletin,
  type PollenLevel,
  type PollenLevels,
  type PollenSite,
} from '../../domain/pollen';
import { getLocalDayNumber, getLocalTime } from '../../domain/time';
import type { Localizer } from '../../localization/localizer';
import { capitalize } from '../../localization/timeFormatters';
import { colors } from '../../styles/tokens';

export const BULLETIN_TIME_ZONE = 'Europe/Helsinki';

export const POLLEN_COLORS: Record<PollenLevel, string> = {
  none: colors.textSecondary,
  low: colors.level.good,
  moderate: colors.level.moderate,
  high: colors.level.poor,
};

const MAX_BULLETIN_AGE_DAYS = 10;
const FIRST_REPORTING_MONTH_INDEX = 2;
const LAST_REPORTING_MONTH_INDEX = 8;

type PollenPeriod = 'observed' | 'forecast';

export interface PollenReport {
  bulletin: PollenBulletin;
  /** The nearest site that has a level in `period`. */
  site: WithDistance<PollenSite>;
  /** Every site, nearest first. */
  sites: WithDistance<PollenSite>[];
  /** The part of the bulletin that describes today best: the forecast on its days, otherwise the observation. */
  period: PollenPeriod;
  /** `observed`, and `forecast` until its last day has passed. */
  shownPeriods: PollenPeriod[];
}

/** `none` only when every species is known to be absent. */
function findWorstLevel(levels: PollenLevels): PollenLevel | undefined {
  const level = POLLEN_LEVELS.filter((candidate) => Object.values(levels).includes(candidate)).at(-1);
  return level === 'none' && POLLEN_SPECIES.some((species) => !levels[species]) ? undefined : level;
}

/** Undefined when the bulletin is too old or has no levels. */
export function buildPollenReport(
  bulletin: PollenBulletin,
  place: Coordinates,
  now: number,
): PollenReport | undefined {
  const getDaysSince = (date: number) =>
    getLocalDayNumber(now, BULLETIN_TIME_ZONE) - getLocalDayNumber(date, BULLETIN_TIME_ZONE);
  if (getDaysSince(bulletin.observedDate) > MAX_BULLETIN_AGE_DAYS) return undefined;

  const hasForecast = getDaysSince(bulletin.forecastEndDate) <= 0;
  const period = hasForecast && getDaysSince(bulletin.forecastStartDate) >= 0 ? 'forecast' : 'observed';
  const sites = sortByDistance(bulletin.sites, place);
  const site = sites.find((candidate) => findWorstLevel(candidate[period]));
  const shownPeriods: PollenPeriod[] = hasForecast ? ['observed', 'forecast'] : ['observed'];
  return site && { bulletin, site, sites, period, shownPeriods };
}

export function formatPollenLevel(level: PollenLevel | undefined, { translate }: Localizer): string {
  return level ? translate(`pollen.level.${level}`) : capitalize(translate('common.noData'));
}

/** The worst level, and the species that have it, such as "Birch, grasses". Without pollen there is no list. */
export function summarizeLevels(levels: PollenLevels, localizer: Localizer) {
  const level = findWorstLevel(levels);
  if (!level) return { level, label: formatPollenLevel(level, localizer) };
  if (level === 'none') return { level, label: localizer.translate('pollen.noneReported') };
  const names = POLLEN_SPECIES.filter((species) => levels[species] === level).map((species) =>
    localizer.translate(`pollen.species.${species}`).toLowerCase(),
  );
  return {
    level,
    label: formatPollenLevel(level, localizer),
    color: POLLEN_COLORS[level],
    speciesList: capitalize(names.join(', ')),
  };
}

/** "10 Jun" or "11 Jun–13 Jun" */
export function formatPeriodDates(
  bulletin: PollenBulletin,
  period: PollenPeriod,
  { formatDate }: Localizer,
): string {
  return period === 'observed'
    ? formatDate(bulletin.observedDate)
    : `${formatDate(bulletin.forecastStartDate)}–${formatDate(bulletin.forecastEndDate)}`;
}

/** The period, its dates, the site and its distance. */
export function describeSource({ bulletin, site, period }: PollenReport, localizer: Localizer): string {
  return localizer.translate(`pollen.source.${period}`, {
    dates: formatPeriodDates(bulletin, period, localizer),
    site: site.name,
    distance: localizer.formatDistance(site.distanceKm),
  });
}

/** In the reporting season an old bulletin does not mean that the air is free of pollen. */
export function describeMissingReport(
  bulletin: PollenBulletin,
  now: number,
  { translate, formatDate }: Localizer,
) {
  const { monthIndex } = getLocalTime(now, BULLETIN_TIME_ZONE);
  const isReportingSeason =
    monthIndex >= FIRST_REPORTING_MONTH_INDEX && monthIndex <= LAST_REPORTING_MONTH_INDEX;
  const reason = isReportingSeason ? 'noBulletin' : 'offSeason';
  return {
    headline: translate(`pollen.${reason}.headline`),
    sentence: translate(`pollen.${reason}.sentence`, { date: formatDate(bulletin.observedDate) }),
  };
}
