import type { DaySummary, ForecastDay } from '../../domain/forecast';
import { formatAgreement } from '../../localization/formatAgreement';
import type { Localizer } from '../../localization/localizer';

export function describeDaySummary(
  { minC, maxC, precipMm }: DaySummary,
  { translate, formatSpokenDegrees, formatSpokenPrecipitation }: Localizer,
): string {
  const range = translate('card.range', { low: formatSpokenDegrees(minC), high: formatSpokenDegrees(maxC) });
  return `${range}, ${formatSpokenPrecipitation(precipMm)}`;
}

/** One day as a screen reader's sentence. */
export function describeDay(
  { time, consensus }: ForecastDay,
  isAgreementPending: boolean,
  localizer: Localizer,
): string {
  const { translate, formatLongDate } = localizer;
  if (!consensus) return `${formatLongDate(time)}, ${translate('common.noData')}`;
  return [
    formatLongDate(time),
    translate(`weather.symbol.${consensus.symbol}`).toLowerCase(),
    describeDaySummary(consensus, localizer),
    !isAgreementPending && formatAgreement(consensus, translate).toLowerCase(),
  ]
    .filter(Boolean)
    .join(', ');
}
