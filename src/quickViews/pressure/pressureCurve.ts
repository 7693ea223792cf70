import { buildValueAxis } from '../../components/TimeChart/chartAxes';
import { computeMean, isPresent, roundTo } from '../../domain/numbers';
import type { PlaceForecast } from '../../domain/placeForecast';
import type { Localizer } from '../../localization/localizer';
import type { Curve, CurveContext, Quantity } from '../curves/Curve';
import { findExtremes } from '../curves/curveContext';
import { listExtremeFacts } from '../curves/extremeFacts';
import { CONSENSUS_LEGEND_ITEM } from '../curves/legendItems';

const TREND_HOUR_COUNT = 3;
const MIN_TREND_HPA = 0.5;
const FAST_TREND_HPA = 3.6;
const MIN_AXIS_SPAN_HPA = 12;

/**
 * The change over the three hours after `time`, or null when no enabled source has both ends.
 * It is the mean of each source's own change: a source whose forecast ends would move the consensus.
 */
export function computeTrend(time: number, { hours, enabledSourceIds }: PlaceForecast) {
  const hourIndex = hours.findIndex((hour) => hour.time === time);
  const changes = enabledSourceIds.flatMap((sourceId) => {
    const startHpa = hours[hourIndex]?.points[sourceId]?.pressureHpa;
    const endHpa = hours[hourIndex + TREND_HOUR_COUNT]?.points[sourceId]?.pressureHpa;
    return isPresent(startHpa) && isPresent(endHpa) ? endHpa - startHpa : [];
  });
  if (changes.length === 0) return null;
  const changeHpa = roundTo(computeMean(changes), 1);
  return { changeHpa, direction: classifyTrend(changeHpa) } as const;
}

function classifyTrend(changeHpa: number) {
  if (Math.abs(changeHpa) < MIN_TREND_HPA) return 'steady';
  if (Math.abs(changeHpa) < FAST_TREND_HPA) return changeHpa > 0 ? 'rising' : 'falling';
  return changeHpa > 0 ? 'risingFast' : 'fallingFast';
}

function formatHectopascals(pressureHpa: number, localizer: Localizer, decimalCount = 1): Quantity {
  const value = localizer.formatNumber(pressureHpa, decimalCount);
  return { text: `${value} hPa`, spokenText: localizer.translate('pressure.spoken', { value }) };
}

function describeRange({ samples, forecast, localizer, now }: CurveContext): string {
  const { translate } = localizer;
  const trend = computeTrend(samples[0]?.start ?? now, forecast);
  if (!trend) return translate('pressure.noTrend');
  if (trend.direction === 'steady') return translate('pressure.steadySentence');
  return translate('pressure.trendSentence', {
    direction: translate(`pressure.direction.${trend.direction}`),
    change: formatHectopascals(Math.abs(trend.changeHpa), localizer).text,
  });
}

export const pressureCurve: Curve = {
  id: 'pressure',
  field: 'pressureHpa',
  legend: [CONSENSUS_LEGEND_ITEM],
  formatValue: formatHectopascals,
  describeRange,
  buildAxis: (values, { formatNumber }, isDetail) =>
    buildValueAxis({
      values,
      minSpan: MIN_AXIS_SPAN_HPA,
      tickCount: isDetail ? 4 : 3,
      formatTick: formatNumber,
    }),
  getHeadline: ({ samples: [sample], localizer }) =>
    isPresent(sample?.consensus) ? formatHectopascals(sample.consensus, localizer, 0) : undefined,
  describeSample: (_value, { start }, { forecast, localizer }) => {
    const { translate } = localizer;
    const trend = computeTrend(start, forecast);
    if (!trend) return [translate('pressure.noTrend'), ''];
    const change = (trend.changeHpa > 0 ? '+' : '') + formatHectopascals(trend.changeHpa, localizer).text;
    return [translate(`pressure.direction.${trend.direction}`), translate('pressure.change', { change })];
  },
  listFacts: (context) => {
    const { low, high } = findExtremes(context.samples);
    return listExtremeFacts(
      [
        ['pressure.highest', high],
        ['pressure.lowest', low],
      ],
      formatHectopascals,
      context,
    );
  },
};
