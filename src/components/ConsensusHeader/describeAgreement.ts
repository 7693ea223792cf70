import {
  computeAgreementOutlook,
  OUTLOOK_HOUR_COUNT,
  type Outlier,
  type PrecipitationVote,
  type TemperatureComparison,
} from '../../domain/agreementOutlook';
import type { ConsensusPoint } from '../../domain/forecast';
import { isPresent } from '../../domain/numbers';
import type { PlaceForecast } from '../../domain/placeForecast';
import type { Localizer } from '../../localization/localizer';

function describeOutlier(
  { sourceId, differenceC }: Outlier,
  { translate, formatDegreeDifference }: Localizer,
): string {
  return translate(differenceC < 0 ? 'card.sentence.colder' : 'card.sentence.warmer', {
    source: translate(`weather.source.${sourceId}`),
    difference: formatDegreeDifference(Math.abs(differenceC), 1),
  });
}

function describeCurrentHour(
  { spreadC, outlier }: TemperatureComparison,
  { agreement }: ConsensusPoint,
  localizer: Localizer,
): string {
  const { translate, formatDegreeDifference } = localizer;
  const spread = formatDegreeDifference(spreadC, 1);
  if (!outlier)
    return translate(spreadC === 0 ? 'card.sentence.twoEqual' : 'card.sentence.twoApart', { spread });
  if (agreement === 'low')
    return translate('card.sentence.threeDiffer', { spread, outlier: describeOutlier(outlier, localizer) });
  if (spreadC === 0) return translate('card.sentence.threeEqual');
  return translate(agreement === 'high' ? 'card.sentence.threeAgree' : 'card.sentence.threeApart', {
    spread,
  });
}

function describeSplit(
  { time, spreadC, outlier }: TemperatureComparison,
  now: number,
  localizer: Localizer,
): string {
  const moment = localizer.formatMoment(time, now);
  return outlier
    ? localizer.translate('card.sentence.splitWithOutlier', {
        moment,
        outlier: describeOutlier(outlier, localizer),
      })
    : localizer.translate('card.sentence.split', {
        moment,
        spread: localizer.formatDegreeDifference(spreadC, 1),
      });
}

function describePrecipitation(
  { time, type, wetSourceCount, sourceCount }: PrecipitationVote,
  now: number,
  { translate, formatMoment }: Localizer,
): string {
  const values = {
    type: translate(`precipitation.object.${type}`),
    moment: time <= now ? translate('card.sentence.now') : formatMoment(time, now),
    count: wetSourceCount,
    sourceCount,
  };
  if (wetSourceCount < sourceCount) return translate('card.sentence.someWet', values);
  return translate(sourceCount === 2 ? 'card.sentence.bothWet' : 'card.sentence.allWet', values);
}

/** The badge is about temperature now; this gives the spread, the next split and who expects precipitation. */
export function describeAgreement(
  { hours, enabledSourceIds, isAgreementPending }: PlaceForecast,
  localizer: Localizer,
): string {
  const { translate } = localizer;
  const [currentHour] = hours;
  if (isAgreementPending) return translate('card.sentence.pending');
  if (!currentHour?.consensus) return translate('card.sentence.noCurrentHour');

  const outlook = computeAgreementOutlook(hours, enabledSourceIds);
  if (!outlook) {
    const [sourceId = 'fmi'] = enabledSourceIds.filter((id) => currentHour.points[id]);
    return translate('card.sentence.single', { source: translate(`weather.source.${sourceId}`) });
  }

  const { current, split, precipitation, isComplete } = outlook;
  const isDry = isComplete && !precipitation && !split;
  return [
    describeCurrentHour(current, currentHour.consensus, localizer),
    split && describeSplit(split, current.time, localizer),
    precipitation && describePrecipitation(precipitation, current.time, localizer),
    isDry ? translate('card.sentence.dry', { hourCount: OUTLOOK_HOUR_COUNT }) : null,
  ]
    .filter(isPresent)
    .join(' ');
}
