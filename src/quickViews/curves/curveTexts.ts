import { isInterpolated, type CurveSample } from '../../components/HourlyCurve/curveSamples';
import { computeSpread } from '../../domain/numbers';
import type { SourceState } from '../../domain/sourceState';
import { getLocalDayNumber, type TimeRange } from '../../domain/time';
import { MISSING_VALUE } from '../../localization/quantityFormatters';
import { capitalize } from '../../localization/timeFormatters';
import type { Curve, CurveContext, Quantity } from './Curve';
import { getRangeEnd } from './curveContext';

/** "Now", "Thursday 05:00" or, over ten days, "Thu 1 Oct 05:00". An amount has its period: "Thu 05–06". */
export function formatSampleTime(
  sample: CurveSample,
  { localizer, range, now }: CurveContext,
  isSpoken = false,
): string {
  const { translate, formatWeekday, formatDate, formatLongDate, formatTime, formatHourLabel } = localizer;
  const { start, end, time, hours } = sample;
  if (start <= now && hours.length === 1) return translate('calendar.now');
  const date = isSpoken ? formatLongDate(start) : `${formatWeekday(start)} ${formatDate(start)}`;
  const day = range === 'tenDays' ? date : formatWeekday(start, 'long');
  const clock =
    time === start
      ? formatTime(start)
      : translate('curves.hourRange', { start: formatHourLabel(start), end: formatHourLabel(end) });
  return `${capitalize(day)} ${clock}`;
}

/** "from 17:00 to Thu 02:00". A start that has passed and an end beyond the range are left out. */
export function formatSpell({ start, end }: TimeRange, context: CurveContext): string {
  const { localizer, now } = context;
  const { translate, formatDayTime, formatTime, timeZone } = localizer;
  const isSameDay = getLocalDayNumber(start, timeZone) === getLocalDayNumber(end, timeZone);
  const isOpenEnded = end >= getRangeEnd(context);
  if (start <= now)
    return isOpenEnded
      ? translate('curves.spell.throughout')
      : translate('curves.spell.until', { end: formatDayTime(end, now) });
  return translate(isOpenEnded ? 'curves.spell.from' : 'curves.spell.between', {
    start: formatDayTime(start, now),
    end: isSameDay ? formatTime(end) : formatDayTime(end, now),
  });
}

export function formatOptionalValue(
  curve: Curve,
  value: number | null | undefined,
  { localizer }: CurveContext,
): Quantity {
  return typeof value === 'number'
    ? curve.formatValue(value, localizer)
    : { text: MISSING_VALUE, spokenText: localizer.translate('common.noData') };
}

/** How far the enabled sources differ at `sample`. */
export function describeSpread(curve: Curve, { enabledValues }: CurveSample, context: CurveContext): string {
  const { localizer } = context;
  if (enabledValues.length === 0) return localizer.translate('curves.spread.none');
  if (enabledValues.length === 1) return localizer.translate('curves.spread.single');
  const formatValue = (value: number) => curve.formatValue(value, localizer).text;
  const spread = computeSpread(enabledValues);
  const isEqual =
    new Set(enabledValues.map(formatValue)).size === 1 || formatValue(spread) === formatValue(0);
  if (isEqual) return localizer.translate('curves.spread.equal');
  return localizer.translate('curves.spread.within', {
    spread: curve.formatSpread?.(spread, localizer) ?? formatValue(spread),
  });
}

/** Why `source` has no value at `sample` or does not count, or else what qualifies its value. */
export function describeSourceStatus(
  curve: Curve,
  { id, status, isEnabled }: SourceState,
  sample: CurveSample,
  context: CurveContext,
): string | undefined {
  const { translate } = context.localizer;
  if (!isEnabled) return capitalize(translate('weather.sourceStatus.disabled'));
  if (id === curve.unsupportedSource?.id) return translate(curve.unsupportedSource.labelKey);
  if (status !== 'ok' && status !== 'stale') return capitalize(translate(`weather.sourceStatus.${status}`));
  if (sample.values[id] === undefined) return translate('curves.noValue');
  if (isInterpolated(sample, id)) return translate('curves.interpolated');
  return curve.describeSource?.(id, sample, context);
}

/** The selected sample as one sentence for screen readers: its time, the consensus and each enabled source. */
export function describeSampleAloud(curve: Curve, sample: CurveSample, context: CurveContext): string {
  const sourceValues = context.forecast.enabledSourceIds.map((sourceId) => {
    const { spokenText } = formatOptionalValue(curve, sample.values[sourceId], context);
    return `${context.localizer.translate(`weather.source.${sourceId}`)} ${spokenText}`;
  });
  const { spokenText } = formatOptionalValue(curve, sample.consensus, context);
  return `${formatSampleTime(sample, context, true)}: ${spokenText}. ${sourceValues.join(', ')}`;
}
