import { SOURCE_IDS, type ForecastHour } from '../../domain/forecast';
import { isWet } from '../../domain/weatherSymbol';
import { formatAgreement } from '../../localization/formatAgreement';
import type { Localizer } from '../../localization/localizer';

/** One hour as a screen reader's sentence. */
export function describeHour(
  { time, consensus, points }: ForecastHour,
  now: number,
  isAgreementPending: boolean,
  localizer: Localizer,
): string {
  const { translate, formatDayTime, formatSpokenDegrees, formatSpokenPrecipitation, formatSpokenWindSpeed } =
    localizer;
  if (!consensus) return `${formatDayTime(time, now)}, ${translate('common.noData')}`;
  const sourceParts = SOURCE_IDS.map(
    (id) => points[id] && `${translate(`weather.source.${id}`)} ${formatSpokenDegrees(points[id].tempC)}`,
  );
  return [
    formatDayTime(time, now),
    translate(`weather.symbol.${consensus.symbol}`).toLowerCase(),
    formatSpokenDegrees(consensus.tempC),
    isWet(consensus.precipMm) && formatSpokenPrecipitation(consensus.precipMm),
    formatSpokenWindSpeed(consensus.windMs),
    !isAgreementPending && formatAgreement(consensus, translate).toLowerCase(),
    ...sourceParts,
  ]
    .filter(Boolean)
    .join(', ');
}
