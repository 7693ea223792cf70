import type { WeatherSymbol } from './weatherSymbol';

/** The order in which sources appear everywhere. */
export const SOURCE_IDS = ['fmi', 'metno', 'openmeteo'] as const;
export type SourceId = (typeof SOURCE_IDS)[number];

export const FORECAST_DAY_COUNT = 10;

/** The weather of the hour that starts at `time`, a whole UTC hour. Metric units. */
export interface HourPoint {
  time: number;
  tempC: number;
  precipMm: number;
  windMs: number;
  gustMs: number | null;
  /** The direction that the wind comes from. */
  windDirectionDeg: number | null;
  humidityPct: number;
  pressureHpa: number | null;
  cloudPct: number | null;
  visibilityM: number | null;
  dewPointC: number | null;
  symbol: WeatherSymbol;
  /** True for an hour that was expanded from a 6-hour step. */
  isInterpolated?: boolean;
  /** The extremes of a 6-hour step, set only on the step's middle hour. */
  stepMinC?: number;
  stepMaxC?: number;
}

export interface SourceForecast {
  fetchedAt: number;
  /** False when the place is outside the source's area; `points` is then empty. */
  isCovered: boolean;
  /** Ascending by time. */
  points: HourPoint[];
  /** From the `Expires` header: the source must not be requested again before this time. */
  expiresAt?: number;
  /** The `Last-Modified` header, for `If-Modified-Since`. */
  lastModified?: string;
}

export type Agreement = 'high' | 'moderate' | 'low';

export interface ConsensusPoint extends Omit<HourPoint, 'isInterpolated' | 'stepMinC' | 'stepMaxC'> {
  spreadTempC: number;
  agreement: Agreement;
  sourceCount: number;
}

export type BySource<Value> = Partial<Record<SourceId, Value>>;

export interface ForecastHour {
  time: number;
  isDaylight: boolean;
  /** Includes sources that are switched off: they stay visible but count nowhere. */
  points: BySource<HourPoint>;
  /** null when no enabled source has this hour. */
  consensus: ConsensusPoint | null;
}

export interface DaySummary {
  minC: number;
  maxC: number;
  precipMm: number;
}

export interface DayConsensus extends DaySummary {
  symbol: WeatherSymbol;
  agreement: Agreement;
  sourceCount: number;
}

export interface ForecastDay {
  dayNumber: number;
  /** The day's hours; for today, the remaining ones. */
  hours: ForecastHour[];
  /** The time of the first of `hours`. */
  time: number;
  summaries: BySource<DaySummary>;
  consensus: DayConsensus | null;
}
