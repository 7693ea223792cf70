import type { ForecastHour } from '../../domain/forecast';
import { computeMean, isPresent } from '../../domain/numbers';
import { findHourRanges, HOUR_MS, type TimeRange } from '../../domain/time';
import { getSkySymbol } from '../../domain/weatherSymbol';
import type { Localizer } from '../../localization/localizer';
import { capitalize } from '../../localization/timeFormatters';
import type { Curve, CurveContext, CurveFact, Quantity } from '../curves/Curve';
import { formatSpell } from '../curves/curveTexts';
import { CONSENSUS_LEGEND_ITEM } from '../curves/legendItems';

const MIN_SPELL_MS = 2 * HOUR_MS;
/** After a longer partly cloudy time, the next spell is not what ends the current one. */
const MAX_TRANSITION_MS = 6 * HOUR_MS;
const SKY_BY_SYMBOL: Record<string, Sky> = { clear: 'clear', mostlyClear: 'clear', cloudy: 'overcast' };

type Sky = 'clear' | 'overcast';

function getSky({ consensus }: ForecastHour): Sky | undefined {
  return isPresent(consensus?.cloudPct) ? SKY_BY_SYMBOL[getSkySymbol(consensus.cloudPct)] : undefined;
}

/** The first spell of `sky` that is under way or lasts at least MIN_SPELL_MS. */
function findSpell(sky: Sky, { hours, now }: CurveContext): TimeRange | undefined {
  return findHourRanges(hours, (hour) => getSky(hour) === sky).find(
    ({ start, end }) => start <= now || end - start >= MIN_SPELL_MS,
  );
}

function formatValue(cloudPct: number, localizer: Localizer): Quantity {
  return { text: localizer.formatPercent(cloudPct), spokenText: localizer.formatSpokenPercent(cloudPct) };
}

function describeRange(context: CurveContext): string {
  const { localizer, now } = context;
  const { translate, formatMoment } = localizer;
  const [first, second] = (['clear', 'overcast'] as const)
    .flatMap((sky) => {
      const spell = findSpell(sky, context);
      return spell ? { sky, ...spell } : [];
    })
    .sort((left, right) => left.start - right.start);
  if (!first) return translate('cloudiness.variable');
  const sky = translate(`cloudiness.sky.${first.sky}`);
  if (first.start > now || !second || second.start - first.end > MAX_TRANSITION_MS)
    return `${sky} ${formatSpell(first, context)}`;
  return translate(`cloudiness.turning.${second.sky}`, { moment: formatMoment(second.start, now) });
}

function listFacts(context: CurveContext): CurveFact[] {
  const { samples, localizer } = context;
  const { translate } = localizer;
  const spellFacts = (['clear', 'overcast'] as const).map((sky) => {
    const spell = findSpell(sky, context);
    return {
      title: translate(`cloudiness.nextSpell.${sky}`),
      subtitle: spell ? capitalize(formatSpell(spell, context)) : translate('cloudiness.noSpell'),
    };
  });
  const meanPct = computeMean(samples.map((sample) => sample.consensus).filter(isPresent));
  const meanFact = {
    title: translate('cloudiness.average'),
    subtitle: translate(`weather.symbol.${getSkySymbol(meanPct)}`),
    quantity: formatValue(meanPct, localizer),
  };
  return [...spellFacts, meanFact];
}

export const cloudinessCurve: Curve = {
  id: 'cloudiness',
  field: 'cloudPct',
  legend: [CONSENSUS_LEGEND_ITEM],
  formatValue,
  describeRange,
  listFacts,
  formatSpread: (spread, { translate }) => translate('cloudiness.points', { count: Math.round(spread) }),
  buildAxis: (_values, { formatNumber }, isDetail) => ({
    minimum: 0,
    maximum: 100,
    ticks: (isDetail ? [0, 25, 50, 75, 100] : [0, 50, 100]).map((value) => ({
      value,
      label: formatNumber(value),
    })),
  }),
  getHeadline: ({ samples: [sample], localizer }) =>
    isPresent(sample?.consensus) ? formatValue(sample.consensus, localizer) : undefined,
  describeSample: (cloudPct, _sample, { localizer: { translate } }) => [
    translate(`weather.symbol.${getSkySymbol(cloudPct)}`),
    translate('cloudiness.eighths', { eighthCount: Math.round(cloudPct / 12.5) }),
  ],
};
