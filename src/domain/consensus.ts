import { convertToRadians } from './coordinates';
import type { Agreement, ConsensusPoint, HourPoint } from './forecast';
import { computeMean, computeMedian, computeSpread, roundTo } from './numbers';
import { selectConsensusSymbol } from './weatherSymbol';

export const HIGH_AGREEMENT_MAX_SPREAD_C = 1.5;
export const MODERATE_AGREEMENT_MAX_SPREAD_C = 3;
export const DEVIATION_THRESHOLDS = { tempC: 2, precipMm: 1, windMs: 3 } as const;

export type DeviationField = keyof typeof DEVIATION_THRESHOLDS;
type OptionalField = 'gustMs' | 'pressureHpa' | 'cloudPct' | 'visibilityM' | 'dewPointC';

export function classifyAgreement(spreadC: number, sourceCount: number): Agreement {
  if (sourceCount < 2 || spreadC > MODERATE_AGREEMENT_MAX_SPREAD_C) return 'low';
  return spreadC > HIGH_AGREEMENT_MAX_SPREAD_C ? 'moderate' : 'high';
}

function computeOptionalMean(points: readonly HourPoint[], field: OptionalField): number | null {
  let sum = 0;
  let valueCount = 0;
  for (const { [field]: value } of points) {
    if (value === null) continue;
    sum += value;
    valueCount += 1;
  }
  return valueCount > 0 ? sum / valueCount : null;
}

/** The direction of the mean wind vector. null when the vectors cancel out or no source has a direction. */
function computeMeanDirection(points: readonly HourPoint[]): number | null {
  let east = 0;
  let north = 0;
  for (const { windDirectionDeg, windMs } of points) {
    if (windDirectionDeg === null) continue;
    east += windMs * Math.sin(convertToRadians(windDirectionDeg));
    north += windMs * Math.cos(convertToRadians(windDirectionDeg));
  }
  if (Math.hypot(east, north) < 0.01) return null;
  return Math.round((Math.atan2(east, north) * 180) / Math.PI + 360) % 360;
}

/** `points` are the enabled sources' values for one hour. */
export function computeConsensus(points: readonly HourPoint[]): ConsensusPoint | null {
  const [firstPoint] = points;
  if (!firstPoint) return null;
  const temperatures = points.map((point) => point.tempC);
  const spreadTempC = computeSpread(temperatures);
  const precipMm = roundTo(computeMedian(points.map((point) => point.precipMm)), 4);
  const cloudPct = computeOptionalMean(points, 'cloudPct');
  return {
    time: firstPoint.time,
    tempC: computeMean(temperatures),
    precipMm,
    windMs: computeMean(points.map((point) => point.windMs)),
    gustMs: computeOptionalMean(points, 'gustMs'),
    windDirectionDeg: computeMeanDirection(points),
    humidityPct: computeMean(points.map((point) => point.humidityPct)),
    pressureHpa: computeOptionalMean(points, 'pressureHpa'),
    cloudPct,
    visibilityM: computeOptionalMean(points, 'visibilityM'),
    dewPointC: computeOptionalMean(points, 'dewPointC'),
    symbol: selectConsensusSymbol(
      points.map((point) => point.symbol),
      precipMm,
      cloudPct,
    ),
    spreadTempC,
    agreement: classifyAgreement(spreadTempC, points.length),
    sourceCount: points.length,
  };
}

export function isDeviating(point: HourPoint, consensus: ConsensusPoint, field: DeviationField): boolean {
  // An amount spread evenly over 6 hours says nothing about one hour.
  if (field === 'precipMm' && point.isInterpolated) return false;
  return computeSpread([point[field], consensus[field]]) > DEVIATION_THRESHOLDS[field];
}
