import { getMoonIllumination, getMoonTimes } from 'suncalc';

import type { Observer } from './sun';
import { DAY_MS, getTimeOnLocalDay, getUtcOffsetMs, MINUTE_MS } from './time';

/** At 0, 0.25, 0.5 and 0.75 of the lunar cycle. */
export const PRINCIPAL_PHASES = ['new', 'firstQuarter', 'full', 'lastQuarter'] as const;
type PrincipalPhase = (typeof PRINCIPAL_PHASES)[number];

const SYNODIC_MONTH_MS = 29.530589 * DAY_MS;
/** Each iteration divides the error by at least 4, which leaves less than a second. */
const PHASE_ITERATION_COUNT = 10;
/** A principal phase keeps its name for about a day on each side. */
const PRINCIPAL_PHASE_TOLERANCE = 1 / 30;

export interface MoonPhase {
  name: PrincipalPhase | 'waxingCrescent' | 'waxingGibbous' | 'waningGibbous' | 'waningCrescent';
  illuminatedFraction: number;
  isWaxing: boolean;
}

function getPhaseName(cyclePosition: number): MoonPhase['name'] {
  const quarterIndex = Math.round(cyclePosition * 4);
  if (Math.abs(cyclePosition - quarterIndex / 4) <= PRINCIPAL_PHASE_TOLERANCE) {
    return PRINCIPAL_PHASES[quarterIndex] ?? 'new';
  }
  if (cyclePosition < 0.5) return cyclePosition < 0.25 ? 'waxingCrescent' : 'waxingGibbous';
  return cyclePosition < 0.75 ? 'waningGibbous' : 'waningCrescent';
}

export function computeMoonPhase(time: number): MoonPhase {
  const { phase, fraction, waxing } = getMoonIllumination(new Date(time));
  return { name: getPhaseName(phase), illuminatedFraction: fraction, isWaxing: waxing };
}

/** Estimates the time from the mean lunar month, then corrects it by the remaining phase difference. Whole minutes. */
function findNextPhaseTime(phase: PrincipalPhase, now: number): number {
  const cyclePosition = PRINCIPAL_PHASES.indexOf(phase) / 4;
  const getDifference = (time: number) => cyclePosition - getMoonIllumination(new Date(time)).phase;
  let time = now + ((getDifference(now) + 1) % 1) * SYNODIC_MONTH_MS;
  for (let iteration = 0; iteration < PHASE_ITERATION_COUNT; iteration += 1) {
    const difference = getDifference(time);
    time += (difference - Math.round(difference)) * SYNODIC_MONTH_MS;
  }
  return Math.round(time / MINUTE_MS) * MINUTE_MS;
}

/** The next occurrence of each of `phases`, earliest first. */
export function findNextPhases(phases: readonly PrincipalPhase[], now: number) {
  return phases
    .map((phase) => ({ phase, time: findNextPhaseTime(phase, now) }))
    .sort((left, right) => left.time - right.time);
}

interface MoonEvent {
  kind: 'moonrise' | 'moonset';
  time: number;
}

interface MoonDay {
  /** Ascending. Empty when the moon stays on one side of the horizon. */
  events: MoonEvent[];
  isAlwaysUp: boolean;
}

export function computeMoonDay({ lat, lon, timeZone }: Observer, dayNumber: number): MoonDay {
  const localNoon = getTimeOnLocalDay(dayNumber, 12, timeZone);
  const utcOffsetMinutes = getUtcOffsetMs(localNoon, timeZone) / MINUTE_MS;
  const { rise, set, alwaysUp = false } = getMoonTimes(new Date(localNoon), lat, lon, utcOffsetMinutes);
  const events: MoonEvent[] = [];
  if (rise) events.push({ kind: 'moonrise', time: rise.getTime() });
  if (set) events.push({ kind: 'moonset', time: set.getTime() });
  return { events: events.sort((left, right) => left.time - right.time), isAlwaysUp: alwaysUp };
}
