import { greatest } from 'd3-array';

import type { ConsensusPoint, ForecastHour, HourPoint, SourceId } from './forecast';
import { computeMean } from './numbers';
import { findHourRanges } from './time';
import { getPrecipitationType, isWet, type PrecipitationType } from './weatherSymbol';

export const OUTLOOK_HOUR_COUNT = 24;

/** The source furthest from the mean of the other two. `differenceC` is negative when it is colder. */
export interface Outlier {
  sourceId: SourceId;
  differenceC: number;
}

export interface TemperatureComparison {
  time: number;
  spreadC: number;
  /** null with two sources: neither is the one that differs. */
  outlier: Outlier | null;
}

export interface PrecipitationVote {
  time: number;
  type: PrecipitationType;
  wetSourceCount: number;
  sourceCount: number;
}

interface AgreementOutlook {
  current: TemperatureComparison;
  /** The next hour of low agreement. null when there is none, or when agreement is low already. */
  split: TemperatureComparison | null;
  /** The hour of the next wet spell that most sources expect. null when every source is dry. */
  precipitation: PrecipitationVote | null;
  /** False when fewer than two sources have one of the hours, which then counts nowhere above. */
  isComplete: boolean;
}

type ComparableHour = ForecastHour & { consensus: ConsensusPoint };

function getCountedPoints(
  hour: ForecastHour,
  sourceIds: readonly SourceId[],
): (HourPoint & { sourceId: SourceId })[] {
  return sourceIds.flatMap((sourceId) => {
    const point = hour.points[sourceId];
    return point ? [{ ...point, sourceId }] : [];
  });
}

function compareTemperatures(hour: ComparableHour, sourceIds: readonly SourceId[]): TemperatureComparison {
  const points = getCountedPoints(hour, sourceIds);
  const outliers = points.map(({ sourceId, tempC }) => {
    const otherTemperatures = points
      .filter((other) => other.sourceId !== sourceId)
      .map((other) => other.tempC);
    return { sourceId, differenceC: tempC - computeMean(otherTemperatures) };
  });
  const outlier =
    points.length > 2 ? greatest(outliers, ({ differenceC }) => Math.abs(differenceC)) : undefined;
  return { time: hour.time, spreadC: hour.consensus.spreadTempC, outlier: outlier ?? null };
}

/** Sources often start the same rain an hour apart, so the vote is taken over the whole spell. */
function findPrecipitationVote(
  hours: readonly ComparableHour[],
  sourceIds: readonly SourceId[],
): PrecipitationVote | null {
  const votes = hours.flatMap((hour) => {
    const wetPoints = getCountedPoints(hour, sourceIds).filter((point) => isWet(point.precipMm));
    const wettest = greatest(wetPoints, (point) => point.precipMm);
    if (!wettest) return [];
    return [
      {
        time: hour.time,
        // A wet consensus gives the type that the hourly strip shows.
        type: getPrecipitationType(isWet(hour.consensus.precipMm) ? hour.consensus : wettest),
        wetSourceCount: wetPoints.length,
        sourceCount: hour.consensus.sourceCount,
      },
    ];
  });
  const [firstSpell] = findHourRanges(votes, () => true);
  const spellVotes = votes.filter((vote) => firstSpell && vote.time < firstSpell.end);
  return greatest(spellVotes, (vote) => vote.wetSourceCount) ?? null;
}

/** What the badge does not say about the next 24 hours. null unless two sources have the current hour. */
export function computeAgreementOutlook(
  hours: readonly ForecastHour[],
  sourceIds: readonly SourceId[],
): AgreementOutlook | null {
  const comparableHours = hours
    .slice(0, OUTLOOK_HOUR_COUNT)
    .filter((hour): hour is ComparableHour => (hour.consensus?.sourceCount ?? 0) > 1);
  const [currentHour] = comparableHours;
  if (!currentHour || currentHour !== hours[0]) return null;
  const firstLowHour = comparableHours.find((hour) => hour.consensus.agreement === 'low');
  return {
    current: compareTemperatures(currentHour, sourceIds),
    split: firstLowHour && firstLowHour !== currentHour ? compareTemperatures(firstLowHour, sourceIds) : null,
    precipitation: findPrecipitationVote(comparableHours, sourceIds),
    isComplete: comparableHours.length === OUTLOOK_HOUR_COUNT,
  };
}
