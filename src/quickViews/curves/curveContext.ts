import { greatest, groups, least } from 'd3-array';

import {
  buildAmountSamples,
  buildInstantSamples,
  type CurveSample,
} from '../../components/HourlyCurve/curveSamples';
import { computeMean } from '../../domain/numbers';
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

/** Splits `samples` evenly into at most `maxSlotCount` runs, one for each glyph. `time` is the middle of a run. */
export function splitIntoSlots(samples: readonly CurveSample[], maxSlotCount: number) {
  const slotCount = Math.min(maxSlotCount, samples.length);
  return groups(samples, (_, sampleIndex) => Math.floor((sampleIndex * slotCount) / samples.length)).map(
    ([, slotSamples]) => ({
      time: computeMean(slotSamples.map((sample) => sample.time)),
      samples: slotSamples,
    }),
  );
}
