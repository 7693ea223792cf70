import type { CurveSample } from '../../components/HourlyCurve/curveSamples';
import { buildValueAxis } from '../../components/TimeChart/chartAxes';
import type { ChartGlyph } from '../../components/TimeChart/chartSpec';
import { getMainType } from '../../domain/days';
import { isWet, type PrecipitationType } from '../../domain/weatherSymbol';
import type { Localizer } from '../../localization/localizer';
import { capitalize } from '../../localization/timeFormatters';
import { colors } from '../../styles/tokens';
import type { Curve, CurveContext, CurveFact, Quantity } from '../curves/Curve';
import { getRangeEnd, splitIntoSlots } from '../curves/curveContext';
import { formatSpell } from '../curves/curveTexts';
import { findWetSpells } from './precipitationSpells';

const TYPES = ['rain', 'sleet', 'snow'] as const;
const GLYPH_COUNT = 16;
const MIN_AXIS_SPAN_MM = 1;

/** A drop, a slanted stroke with a dot, and a flake. */
const TYPE_STYLES: Record<PrecipitationType, { color: string; path: string }> = {
  rain: {
    color: colors.precipitation,
    path: 'M0,-5C2,-2 3.4,-0.4 3.4,1.6a3.4,3.4 0 0 1 -6.8,0C-3.4,-0.4 -2,-2 0,-5z',
  },
  sleet: { color: colors.link, path: 'M-1,-5h2.4l-3.4,10h-2.4zM1,2.5a2,2 0 1 0 4,0a2,2 0 1 0 -4,0z' },
  snow: {
    color: colors.consensus,
    path: 'M0,-5L1,-1.7L4.3,-2.5L2,0L4.3,2.5L1,1.7L0,5L-1,1.7L-4.3,2.5L-2,0L-4.3,-2.5L-1,-1.7z',
  },
};

function formatValue(precipMm: number, localizer: Localizer): Quantity {
  return {
    text: localizer.formatPrecipitation(precipMm),
    spokenText: localizer.formatSpokenPrecipitation(precipMm),
  };
}

/** "All three expect rain", "1 of 3 expects snow". `amounts` are those of the enabled sources. */
function formatExpectation(
  amounts: readonly number[],
  type: PrecipitationType,
  { translate }: Localizer,
): string {
  const count = amounts.filter(isWet).length;
  const values = { count, total: amounts.length, type: translate(`precipitation.object.${type}`) };
  if (count < amounts.length) return translate('precipitation.expect.some', values);
  if (count === 1) return translate('precipitation.expect.single', values);
  return translate(count === 2 ? 'precipitation.expect.both' : 'precipitation.expect.all', values);
}

function getHeadline({ forecast, localizer }: CurveContext): Quantity | undefined {
  const { translate } = localizer;
  const [today] = forecast.days;
  if (!today?.consensus) return undefined;
  if (findWetSpells(today.hours, forecast.enabledSourceIds).length === 0)
    return { text: translate('precipitation.dryToday'), spokenText: translate('precipitation.dryToday') };
  const { text, spokenText } = formatValue(today.consensus.precipMm, localizer);
  return {
    text: translate('precipitation.today', { amount: text }),
    spokenText: translate('precipitation.today', { amount: spokenText }),
  };
}

function describeRange(context: CurveContext): string {
  const { hours, forecast, localizer, now } = context;
  const [spell] = findWetSpells(hours, forecast.enabledSourceIds);
  if (spell)
    return `${formatExpectation(spell.enabledValues, spell.type, localizer)} ${formatSpell(spell, context)}`;
  // An hour without data is not known to be dry.
  const end = hours.find((hour) => !hour.consensus && hour.time > now)?.time ?? getRangeEnd(context);
  return localizer.translate('precipitation.dryUntil', { time: localizer.formatDayTime(end, now) });
}

function getDryNotice({ hours, forecast, localizer, now }: CurveContext): string | undefined {
  const { translate } = localizer;
  if (findWetSpells(hours, forecast.enabledSourceIds).length > 0) return undefined;
  const [nextSpell] = findWetSpells(forecast.hours, forecast.enabledSourceIds);
  if (!nextSpell) return translate('precipitation.noneAhead');
  return translate('precipitation.nextChance', {
    type: translate(`precipitation.object.${nextSpell.type}`),
    moment: localizer.formatMoment(nextSpell.start, now),
  });
}

function describeSample(
  precipMm: number,
  sample: CurveSample,
  { forecast, localizer }: CurveContext,
): [string, string] {
  const { translate } = localizer;
  if (!sample.enabledValues.some(isWet))
    return [translate('precipitation.dry'), translate('precipitation.expect.none')];
  const type = getMainType(sample.hours, forecast.enabledSourceIds);
  return [
    translate(isWet(precipMm) ? `precipitation.type.${type}` : 'precipitation.probablyDry'),
    translate('precipitation.sourceCount', {
      count: sample.enabledValues.filter(isWet).length,
      total: sample.enabledValues.length,
    }),
  ];
}

/** A spell that only a minority expects has no consensus amount, so its title gives the count instead. */
function listFacts(context: CurveContext): CurveFact[] {
  const { hours, forecast, localizer } = context;
  return findWetSpells(hours, forecast.enabledSourceIds).map((spell) => {
    const { type, consensus, enabledValues } = spell;
    const subtitle = capitalize(formatSpell(spell, context));
    return consensus !== null && isWet(consensus)
      ? {
          title: localizer.translate(`precipitation.type.${type}`),
          subtitle,
          quantity: formatValue(consensus, localizer),
        }
      : { title: formatExpectation(enabledValues, type, localizer), subtitle };
  });
}

function buildGlyphs({ samples, forecast }: CurveContext): ChartGlyph[] {
  return splitIntoSlots(samples, GLYPH_COUNT).flatMap(({ time, samples: slotSamples }) => {
    const wetHours = slotSamples
      .filter((sample) => isWet(sample.consensus))
      .flatMap((sample) => sample.hours);
    return wetHours.length > 0
      ? { time, ...TYPE_STYLES[getMainType(wetHours, forecast.enabledSourceIds)] }
      : [];
  });
}

export const precipitationCurve: Curve = {
  id: 'precipitation',
  field: 'precipMm',
  legend: TYPES.map((type) => ({ labelKey: `precipitation.type.${type}`, ...TYPE_STYLES[type] })),
  formatValue,
  getHeadline,
  describeRange,
  describeSample,
  getDryNotice,
  buildGlyphs,
  getBarColor: ({ hours }, { forecast }) => TYPE_STYLES[getMainType(hours, forecast.enabledSourceIds)].color,
  buildAxis: (values, { formatNumber }, isDetail) =>
    buildValueAxis({
      values: [0, ...values],
      minSpan: MIN_AXIS_SPAN_MM,
      tickCount: isDetail ? 4 : 3,
      formatTick: (value) => formatNumber(value, Number.isInteger(value) ? 0 : 1),
    }),
  listFacts,
};
