import type { CurveSample } from '../../components/HourlyCurve/curveSamples';
import type { ValueAxis } from '../../components/TimeChart/chartSpec';
import type { SourceId } from '../../domain/forecast';
import { isPresent } from '../../domain/numbers';
import { findHourRanges } from '../../domain/time';
import type { Localizer } from '../../localization/localizer';
import { capitalize } from '../../localization/timeFormatters';
import { colors } from '../../styles/tokens';
import type { Curve, CurveContext, CurveFact, Quantity } from '../curves/Curve';
import { findExtremes } from '../curves/curveContext';
import { formatSpell } from '../curves/curveTexts';
import { listExtremeFacts } from '../curves/extremeFacts';
import { AREA_SWATCH_PATH, CONSENSUS_LEGEND_ITEM } from '../curves/legendItems';

export const FOG_LIMIT_M = 1000;
/** `colors.warning` at 15 % opacity. */
const FOG_ZONE_COLOR = `${colors.warning}26`;
/** Gives the first kilometre a fifth of a 50 km axis. */
const AXIS_EXPONENT = 0.4;
const AXIS_MAXIMUMS_M = [50_000, 75_000];
/** A higher value is drawn at the top of the axis. */
const MAX_AXIS_M = 100_000;

/** Each class by its lowest visibility, ascending. */
export const VISIBILITY_CLASSES = [
  { minimumM: 0, name: 'veryPoor' },
  { minimumM: FOG_LIMIT_M, name: 'poor' },
  { minimumM: 4000, name: 'moderate' },
  { minimumM: 10_000, name: 'good' },
  { minimumM: 30_000, name: 'veryGood' },
] as const;

function formatValue(visibilityM: number, { translate, formatNumber }: Localizer): Quantity {
  if (visibilityM < FOG_LIMIT_M) {
    // Rounded down, so that fog never reads as 1000 m.
    const value = formatNumber(Math.floor(visibilityM / 10) * 10);
    return { text: `${value} m`, spokenText: translate('visibility.spokenMetres', { value }) };
  }
  const value = formatNumber(visibilityM / 1000, visibilityM < 9950 ? 1 : 0);
  return { text: `${value} km`, spokenText: translate('units.spoken.kilometres', { value, count: 2 }) };
}

function buildAxis(values: readonly number[], _localizer: Localizer, isDetail: boolean): ValueAxis {
  const maximum = AXIS_MAXIMUMS_M.find((limitM) => values.every((value) => value <= limitM)) ?? MAX_AXIS_M;
  const tickValues = isDetail ? [0, 200, 1000, 5000, 10_000, 20_000, 50_000] : [1000, 10_000];
  return {
    minimum: 0,
    maximum,
    exponent: AXIS_EXPONENT,
    ticks: [...new Set([...tickValues, maximum])].map((value) => ({
      value,
      label: value < 1000 ? `${value} m` : `${value / 1000} km`,
    })),
  };
}

/** A mean hides fog, so one enabled source under the limit is enough. */
function hasFog({ enabledValues }: CurveSample): boolean {
  return enabledValues.some((value) => value < FOG_LIMIT_M);
}

function getFogSourceIds(samples: readonly CurveSample[], { forecast }: CurveContext): SourceId[] {
  return forecast.enabledSourceIds.filter((sourceId) =>
    samples.some(({ values }) => (values[sourceId] ?? Infinity) < FOG_LIMIT_M),
  );
}

function formatSourceNames(sourceIds: readonly SourceId[], { translate }: Localizer): string {
  return sourceIds.map((id) => translate(`weather.source.${id}`)).join(` ${translate('visibility.and')} `);
}

function findFogSpells(context: CurveContext) {
  return findHourRanges(context.samples, hasFog).map((spell) => {
    const samples = context.samples.filter(({ time }) => time >= spell.start && time < spell.end);
    return {
      period: formatSpell(spell, context),
      sourceIds: getFogSourceIds(samples, context),
      lowestM: Math.min(...samples.flatMap((sample) => sample.enabledValues)),
    };
  });
}

function describeRange(context: CurveContext): string {
  const { samples, localizer, now } = context;
  const { translate } = localizer;
  const [spell] = findFogSpells(context);
  if (spell)
    return translate('visibility.fogSpell', {
      count: spell.sourceIds.length,
      sources: formatSourceNames(spell.sourceIds, localizer),
      period: spell.period,
    });
  const { low } = findExtremes(samples);
  if (!low) return translate('curves.noValue');
  return translate(low.sample.start <= now ? 'visibility.lowestNow' : 'visibility.lowestAt', {
    time: localizer.formatDayTime(low.sample.start, now),
    distance: formatValue(low.value, localizer).text,
  });
}

function describeSample(visibilityM: number, sample: CurveSample, context: CurveContext): [string, string] {
  const { localizer } = context;
  const { name = 'veryPoor' } =
    VISIBILITY_CLASSES.filter(({ minimumM }) => visibilityM >= minimumM).at(-1) ?? {};
  const sources = formatSourceNames(getFogSourceIds([sample], context), localizer);
  return [
    localizer.translate(`visibility.class.${name}`),
    localizer.translate(hasFog(sample) ? 'visibility.fogBy' : 'visibility.noFog', { sources }),
  ];
}

function listFacts(context: CurveContext): CurveFact[] {
  const { samples, localizer } = context;
  const { low, high } = findExtremes(samples);
  const fogFacts = findFogSpells(context).map(({ period, sourceIds, lowestM }) => ({
    title: localizer.translate('visibility.fogBy', { sources: formatSourceNames(sourceIds, localizer) }),
    subtitle: capitalize(period),
    quantity: formatValue(lowestM, localizer),
  }));
  const extremeFacts = listExtremeFacts(
    [
      ['visibility.lowest', low],
      ['visibility.highest', high],
    ],
    formatValue,
    context,
  );
  return [...fogFacts, ...extremeFacts];
}

export const visibilityCurve: Curve = {
  id: 'visibility',
  field: 'visibilityM',
  unsupportedSource: { id: 'metno', labelKey: 'visibility.notForecast' },
  legend: [
    CONSENSUS_LEGEND_ITEM,
    { labelKey: 'visibility.fog', color: FOG_ZONE_COLOR, path: AREA_SWATCH_PATH },
  ],
  formatValue,
  buildAxis,
  describeRange,
  describeSample,
  listFacts,
  buildBackgroundLayers: ({ samples }) => [
    {
      kind: 'band',
      points: samples.map(({ time }) => ({ time, low: 0, high: FOG_LIMIT_M })),
      color: FOG_ZONE_COLOR,
    },
    { kind: 'rule', value: FOG_LIMIT_M, color: colors.warning },
  ],
  getHeadline: ({ samples: [sample], localizer }) =>
    isPresent(sample?.consensus)
      ? { ...formatValue(sample.consensus, localizer), color: hasFog(sample) ? colors.warning : undefined }
      : undefined,
};
