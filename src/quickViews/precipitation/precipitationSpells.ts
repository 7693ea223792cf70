import { sumPrecipitation } from '../../components/HourlyCurve/curveSamples';
import { getMainType } from '../../domain/days';
import type { ForecastHour, SourceId } from '../../domain/forecast';
import { findHourRanges, HOUR_MS, type TimeRange } from '../../domain/time';
import { isWet } from '../../domain/weatherSymbol';

/** A break up to this long does not end a spell. */
const MAX_BREAK_MS = HOUR_MS;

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
