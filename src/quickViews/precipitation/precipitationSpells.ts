import { greatest, rollups } from 'd3-array';

import { sumPrecipitation } from '../../components/HourlyCurve/curveSamples';
import type { ForecastHour, SourceId } from '../../domain/forecast';
import { computeSum, isPresent } from '../../domain/numbers';
import { findHourRanges, HOUR_MS, type TimeRange } from '../../domain/time';
import {
  getPrecipitationType,
  MIN_PRECIPITATION_MM,
  type PrecipitationType,
} from '../../domain/weatherSymbol';

/** A break up to this long does not end a spell. */
const MAX_BREAK_MS = HOUR_MS;

export function isWet(precipMm: number | null | undefined): boolean {
  return isPresent(precipMm) && precipMm >= MIN_PRECIPITATION_MM;
}

/** The type that brings most of the precipitation that `sourceIds` expect during `hours`. */
export function getMainType(
  hours: readonly ForecastHour[],
  sourceIds: readonly SourceId[],
): PrecipitationType {
  const points = hours
    .flatMap((hour) => sourceIds.map((sourceId) => hour.points[sourceId]))
    .filter(isPresent);
  const totals = rollups(
    points,
    (group) => computeSum(group.map((point) => point.precipMm)),
    getPrecipitationType,
  );
  return greatest(totals, ([, totalMm]) => totalMm)?.[0] ?? 'rain';
}

function joinAcrossBreaks(ranges: readonly TimeRange[]): TimeRange[] {
  const spells: TimeRange[] = [];
  for (const range of ranges) {
    const lastSpell = spells.at(-1);
    if (lastSpell && range.start - lastSpell.end <= MAX_BREAK_MS) lastSpell.end = range.end;
    else spells.push({ ...range });
  }
  return spells;
}

/** The wet spells of the consensus or, when the consensus stays dry, those of any enabled source. */
export function findWetSpells(hours: readonly ForecastHour[], enabledSourceIds: readonly SourceId[]) {
  const consensusRanges = findHourRanges(hours, (hour) => isWet(hour.consensus?.precipMm));
  const ranges =
    consensusRanges.length > 0
      ? consensusRanges
      : findHourRanges(hours, (hour) => enabledSourceIds.some((id) => isWet(hour.points[id]?.precipMm)));
  return joinAcrossBreaks(ranges).map((range) => {
    const spellHours = hours.filter(({ time }) => time >= range.start && time < range.end);
    return {
      ...range,
      type: getMainType(spellHours, enabledSourceIds),
      ...sumPrecipitation(spellHours, enabledSourceIds, 1),
    };
  });
}
