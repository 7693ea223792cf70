import { quantileSorted } from 'd3-array';

import { roundTo } from './numbers';

export const ENSEMBLE_DAY_COUNT = 35;

/** The distribution of one local day's mean temperature over the ensemble members. */
export interface EnsembleDay {
  dayNumber: number;
  /** The 10th percentile. */
  lowC: number;
  medianC: number;
  /** The 90th percentile. */
  highC: number;
  /** The share of members below 0 °C. */
  freezingPct: number;
}

/** Percentiles interpolate linearly between members. `memberTempsC` must not be empty. */
export function summarizeMembers(dayNumber: number, memberTempsC: readonly number[]): EnsembleDay {
  const sortedTempsC = [...memberTempsC].sort((left, right) => left - right);
  const getQuantile = (probability: number) => roundTo(quantileSorted(sortedTempsC, probability) ?? NaN, 1);
  return {
    dayNumber,
    lowC: getQuantile(0.1),
    medianC: getQuantile(0.5),
    highC: getQuantile(0.9),
    freezingPct: Math.round((100 * sortedTempsC.filter((tempC) => tempC < 0).length) / sortedTempsC.length),
  };
}
