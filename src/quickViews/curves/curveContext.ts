import { greatest, least } from 'd3-array';

import {
  buildAmountSamples,
  buildInstantSamples,
  type CurveSample,
} from '../../components/HourlyCurve/curveSamples';
import { HOUR_MS } from '../../domain/time';
import type { Curve, CurveContext } from './Curve';

const RANGE_HOUR_COUNTS = { day: 24, twoDays: 48 };
/** Ten days of hourly bars would be about one point wide each. */
const TEN_DAY_BAR_HOUR_COUNT = 6;

export function buildCurveContext(
  { field }: Curve,
  options: Omit<CurveContext, 'hours' | 'samples'>,
): CurveContext {
  const { forecast, range, localizer } = options;
  const hours =
    range === 'tenDays'
      ? forecast.days.flatMap((day) => day.hours)
      : forecast.hours.slice(0, RANGE_HOUR_COUNTS[range]);
  const barHourCount = range === 'tenDays' ? TEN_DAY_BAR_HOUR_COUNT : 1;
  const samples =
    field === 'precipMm'
      ? buildAmountSamples(hours, barHourCount, forecast.enabledSourceIds, localizer.timeZone)
      : buildInstantSamples(hours, field, forecast.enabledSourceIds);
  return { ...options, hours, samples };
}

/** The end of the last hour of the range. */
export function getRangeEnd({ hours, now }: CurveContext): number {
  return (hours.at(-1)?.time ?? now) + HOUR_MS;
}

/** The first lowest and the first highest point of the consensus, or of the series that `getValue` gives. */
export function findExtremes(
  samples: readonly CurveSample[],
  getValue = (sample: CurveSample) => sample.consensus,
) {
  const points = samples.flatMap((sample) => {
    const value = getValue(sample);
    return value === null ? [] : [{ sample, value }];
  });
  return { low: least(points, ({ value }) => value), high: greatest(points, ({ value }) => value) };
}

/** Splits `samples` into at most `slotCount` runs of equal length, one for each glyph. An incomplete last run is dropped. */
export function splitIntoSlots(samples: readonly CurveSample[], slotCount: number) {
  const slotLength = Math.ceil(samples.length / slotCount);
  return Array.from({ length: Math.floor(samples.length / slotLength) }, (_, slotIndex) => {
    const slotSamples = samples.slice(slotIndex * slotLength, (slotIndex + 1) * slotLength);
    const times = slotSamples.map((sample) => sample.time);
    return { time: (Math.min(...times) + Math.max(...times)) / 2, samples: slotSamples };
  });
}
