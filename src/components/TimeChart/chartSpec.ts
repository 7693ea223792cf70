import type { TimeRange } from '../../domain/time';

/** Values are in the unit of the axis. A null value breaks the line. */
export interface ChartPoint {
  time: number;
  value: number | null;
}

export interface BandPoint {
  time: number;
  low: number | null;
  high: number | null;
}

export type MarkerShape = 'circle' | 'diamond' | 'square';

/** A small icon in the row above the plot, such as a wind arrow. */
export interface ChartGlyph {
  time: number;
  /** A filled SVG path, centred on the origin and at most 12 pt wide. */
  path: string;
  color: string;
  rotationDeg?: number;
}

export type ChartLayer =
  | {
      kind: 'line';
      points: readonly ChartPoint[];
      color: string;
      width: number;
      dashArray?: string;
      opacity?: number;
    }
  | { kind: 'band'; points: readonly BandPoint[]; color: string }
  /** Each bar starts at its `time` and is as wide as its own `durationMs`, or else the layer's. */
  | {
      kind: 'bars';
      bars: readonly { time: number; value: number; color: string; durationMs?: number }[];
      durationMs: number;
      opacity?: number;
    }
  /** A small shape at each point. */
  | { kind: 'markers'; points: readonly ChartPoint[]; shape: MarkerShape; color: string; opacity?: number }
  /** A dashed horizontal reference line, such as freezing point. */
  | { kind: 'rule'; value: number; color: string };

export interface ValueAxis {
  minimum: number;
  maximum: number;
  ticks: readonly { value: number; label: string }[];
  /** Below 1 it enlarges small values. The default is 1, a linear scale. */
  exponent?: number;
}

export interface TimeTick {
  time: number;
  label: string;
  isEmphasized?: boolean;
  /** The label names what follows `time`, so it moves right instead of being dropped. */
  startsPeriod?: boolean;
}

/** Everything that a TimeChart draws. Memoize it: a new object recomputes every path. */
export interface ChartSpec {
  timeRange: TimeRange;
  valueAxis: ValueAxis;
  /** Ticks whose labels would overlap are dropped, emphasized ones last. */
  timeTicks: readonly TimeTick[];
  shadedRanges?: readonly TimeRange[];
  /** Takes its row from the height of the plot, also when it is empty. */
  glyphs?: readonly ChartGlyph[];
  /** Drawn in order, so the last one is on top. */
  layers: readonly ChartLayer[];
}
