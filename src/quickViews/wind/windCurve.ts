import type { CurveSample } from '../../components/HourlyCurve/curveSamples';
import { buildValueAxis } from '../../components/TimeChart/chartAxes';
import type { ValueAxis } from '../../components/TimeChart/chartSpec';
import { convertWindToUnit } from '../../domain/units';
import type { Localizer } from '../../localization/localizer';
import { getCompassPoint } from '../../localization/quantityFormatters';
import { colors } from '../../styles/tokens';
import type { Curve, CurveContext, Quantity } from '../curves/Curve';
import { findExtremes, splitIntoSlots } from '../curves/curveContext';
import { listExtremeFacts } from '../curves/extremeFacts';
import { CONSENSUS_LEGEND_ITEM } from '../curves/legendItems';

/** Points south, which is where a wind from 0° blows. */
export const ARROW_PATH = 'M0,5.5L4,-5L0,-2.5L-4,-5z';
const ARROW_COUNT = 12;
const MIN_AXIS_SPAN_MS = 6;

/** FMI's classes, by the lowest whole speed in m/s. */
const STRENGTH_CLASSES = [
  [21, 'storm'],
  [14, 'gale'],
  [8, 'fresh'],
  [4, 'moderate'],
  [1, 'light'],
] as const;

function classifyStrength(windMs: number) {
  return STRENGTH_CLASSES.find(([minimumMs]) => Math.round(windMs) >= minimumMs)?.[1] ?? 'calm';
}

export function getDirection({ hours }: CurveSample): number | null {
  return hours[0]?.consensus?.windDirectionDeg ?? null;
}

/** The mean gust omits sources without gusts, so it can fall below the mean wind; it is then raised to it. */
function getGust({ hours, consensus }: CurveSample): number | null {
  const gustMs = hours[0]?.consensus?.gustMs ?? null;
  return gustMs === null ? null : Math.max(gustMs, consensus ?? 0);
}

function formatValue(windMs: number, localizer: Localizer): Quantity {
  const decimalCount = localizer.units.wind === 'ms' ? 1 : 0;
  return {
    text: localizer.formatWindSpeed(windMs, decimalCount),
    spokenText: localizer.formatSpokenWindSpeed(windMs, decimalCount),
  };
}

function buildAxis(values: readonly number[], localizer: Localizer, isDetail: boolean): ValueAxis {
  const factor = convertWindToUnit(1, localizer.units.wind);
  const { maximum, ticks } = buildValueAxis({
    values: [0, ...values.map((value) => value * factor)],
    minSpan: MIN_AXIS_SPAN_MS * factor,
    tickCount: isDetail ? 4 : 2,
    formatTick: localizer.formatNumber,
  });
  return {
    minimum: 0,
    maximum: maximum / factor,
    ticks: ticks.map(({ value, label }) => ({ value: value / factor, label })),
  };
}

function getHeadline({ samples: [sample], localizer }: CurveContext): Quantity | undefined {
  if (!sample || sample.consensus === null) return undefined;
  const text = localizer.formatWindSpeed(sample.consensus);
  const spokenText = localizer.formatSpokenWindSpeed(sample.consensus);
  const directionDeg = getDirection(sample);
  if (directionDeg === null || classifyStrength(sample.consensus) === 'calm') return { text, spokenText };
  return {
    text: `${text} ${localizer.formatCompassPoint(directionDeg)}`,
    spokenText: `${spokenText} ${localizer.formatOriginDirection(directionDeg)}`,
  };
}

function describeRange({ samples, localizer, now }: CurveContext): string {
  const { translate, formatWindSpeed, formatNumber, formatMoment, units } = localizer;
  const { low, high } = findExtremes(samples);
  if (!low || !high || classifyStrength(high.value) === 'calm') return translate('wind.calmThroughout');
  const speed = formatWindSpeed(high.value);
  const gustMs = getGust(high.sample);
  const wind =
    gustMs === null || formatWindSpeed(gustMs) === speed
      ? speed
      : translate('wind.withGusts', { speed, gust: formatNumber(convertWindToUnit(gustMs, units.wind)) });
  if (formatWindSpeed(low.value) === speed) return translate('wind.steady', { wind });
  if (high.sample.start <= now) return translate('wind.peakNow', { wind });
  return translate('wind.peak', { wind, moment: formatMoment(high.sample.start, now) });
}

function describeSample(windMs: number, sample: CurveSample, { localizer }: CurveContext): [string, string] {
  const { translate } = localizer;
  const strength = classifyStrength(windMs);
  const directionDeg = getDirection(sample);
  const gustMs = getGust(sample);
  const name = translate(`wind.name.${directionDeg === null ? 'variable' : getCompassPoint(directionDeg)}`);
  return [
    translate(`wind.strength.${strength}`, { name }),
    gustMs === null
      ? translate('wind.noGusts')
      : translate('wind.gustsOf', { speed: formatValue(gustMs, localizer).text }),
  ];
}

export const windCurve: Curve = {
  id: 'wind',
  field: 'windMs',
  legend: [
    CONSENSUS_LEGEND_ITEM,
    {
      labelKey: 'wind.gusts',
      color: colors.textSecondary,
      path: 'M-7,-1h3v2h-3zm5.5,0h3v2h-3zm5.5,0h3v2h-3z',
    },
  ],
  formatValue,
  buildAxis,
  getHeadline,
  describeRange,
  describeSample,
  buildBackgroundLayers: ({ samples }, isDetail) => {
    const points = samples.map((sample) => ({ time: sample.time, value: getGust(sample) }));
    // On the card the gusts would take half of the height from the wind.
    return isDetail
      ? [{ kind: 'line', points, color: colors.textSecondary, width: 1.25, dashArray: '2 4' }]
      : [];
  },
  buildGlyphs: ({ samples }) =>
    splitIntoSlots(samples, ARROW_COUNT).flatMap(({ time, samples: slotSamples }) => {
      const middleSample = slotSamples[Math.floor(slotSamples.length / 2)];
      const rotationDeg = middleSample ? getDirection(middleSample) : null;
      return rotationDeg === null ? [] : { time, path: ARROW_PATH, color: colors.textSecondary, rotationDeg };
    }),
  describeSource: (sourceId, { hours }, { localizer }) => {
    const gustMs = hours[0]?.points[sourceId]?.gustMs ?? null;
    return gustMs === null
      ? undefined
      : localizer.translate('wind.gustsOf', { speed: formatValue(gustMs, localizer).text });
  },
  listFacts: (context) => {
    const { low, high } = findExtremes(context.samples);
    return listExtremeFacts(
      [
        ['wind.strongest', high],
        ['wind.strongestGust', findExtremes(context.samples, getGust).high],
        ['wind.lightest', low],
      ],
      formatValue,
      context,
    );
  },
};
