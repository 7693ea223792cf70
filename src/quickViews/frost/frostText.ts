import { least } from 'd3-array';

import type { FrostNight, FrostRisk } from '../../domain/frost';
import { getLocalDayNumber } from '../../domain/time';
import type { Localizer } from '../../localization/localizer';
import { MISSING_VALUE } from '../../localization/quantityFormatters';
import { capitalize } from '../../localization/timeFormatters';
import { colors } from '../../styles/tokens';

/** Whole degrees would show 0.3 °C as 0°, which is in another risk class. */
const DECIMAL_COUNT = 1;

export const RISK_COLORS: Record<FrostRisk, string> = {
  likely: colors.level.poor,
  possible: colors.level.moderate,
  unlikely: colors.level.good,
  unknown: colors.textSecondary,
};

/** The nights that the headline covers, on the card and in the detail alike. */
export const SUMMARY_NIGHT_COUNT = 5;

interface FrostSummary {
  risk: FrostRisk;
  headline: string;
  sentence: string;
}

/** After midnight the night in progress is "this morning", so that "tonight" always starts today. */
export function formatNight(
  night: FrostNight,
  form: 'phrase' | 'column',
  now: number,
  localizer: Localizer,
): string {
  const dayOffset = night.dayNumber - getLocalDayNumber(now, localizer.timeZone);
  const key = dayOffset < 0 ? 'morning' : dayOffset === 0 ? 'tonight' : 'later';
  return localizer.translate(`frost.${form}.${key}`, {
    evening: localizer.formatWeekday(night.start),
    morning: localizer.formatWeekday(night.end),
  });
}

/** The minimum of a night with an unknown risk is not shown: a missing hour can be colder. */
export function describeNight(night: FrostNight, now: number, localizer: Localizer) {
  const { translate, formatDegrees, formatSpokenDegrees } = localizer;
  const lowest = night.risk === 'unknown' ? null : night.lowest;
  const name = capitalize(formatNight(night, 'phrase', now, localizer));
  const risk = translate(`frost.risk.${night.risk}`);
  const spokenValue = lowest ? formatSpokenDegrees(lowest.tempC, DECIMAL_COUNT) : translate('common.noData');
  return {
    lowest,
    name,
    risk,
    value: lowest ? formatDegrees(lowest.tempC, DECIMAL_COUNT) : MISSING_VALUE,
    spokenLabel: `${name}: ${spokenValue}. ${translate('frost.title')}: ${risk}`,
  };
}

function findColdestNight(nights: readonly FrostNight[]): FrostNight | undefined {
  return least(nights, (night) => night.lowest?.tempC ?? Infinity);
}

function describeFrostFreeNights(
  nights: readonly FrostNight[],
  { translate, formatDegrees }: Localizer,
): FrostSummary {
  const unknownIndex = nights.findIndex((night) => night.risk === 'unknown');
  const knownNights = unknownIndex === -1 ? nights : nights.slice(0, unknownIndex);
  const lowest = findColdestNight(knownNights)?.lowest;
  const risk = lowest ? 'unlikely' : 'unknown';
  return {
    risk,
    headline: translate(`frost.risk.${risk}`),
    sentence: lowest
      ? translate('frost.sentence.unlikely', {
          temperature: formatDegrees(lowest.tempC, DECIMAL_COUNT),
          count: knownNights.length,
        })
      : translate('frost.sentence.unknown'),
  };
}

/** The headline names the first night of the highest risk. */
export function describeFrost(
  nights: readonly FrostNight[],
  now: number,
  localizer: Localizer,
): FrostSummary {
  const { translate, formatDegrees, formatTime } = localizer;
  const formatPhrase = (night: FrostNight) => formatNight(night, 'phrase', now, localizer);
  const coldestNight = findColdestNight(nights);
  if (coldestNight?.lowest && nights.every((night) => night.risk === 'likely')) {
    const values = {
      temperature: formatDegrees(coldestNight.lowest.tempC, DECIMAL_COUNT),
      night: formatPhrase(coldestNight),
    };
    return {
      risk: 'likely',
      headline: translate('frost.headline.everyNight'),
      sentence: translate('frost.sentence.everyNight', values),
    };
  }

  const firstPossibleNight = nights.find((night) => night.risk === 'possible');
  const firstLikelyNight = nights.find((night) => night.risk === 'likely');
  const headlineNight = firstLikelyNight ?? firstPossibleNight;
  if (!headlineNight?.lowest) return describeFrostFreeNights(nights, localizer);

  const risk = firstLikelyNight ? 'likely' : 'possible';
  const temperature = formatDegrees(headlineNight.lowest.tempC, DECIMAL_COUNT);
  return {
    risk,
    headline: translate(`frost.headline.${risk}`, { night: formatPhrase(headlineNight) }),
    sentence:
      firstPossibleNight && firstPossibleNight.start < headlineNight.start
        ? translate('frost.sentence.earlier', { temperature, night: formatPhrase(firstPossibleNight) })
        : translate('frost.sentence.lowest', { temperature, time: formatTime(headlineNight.lowest.time) }),
  };
}
