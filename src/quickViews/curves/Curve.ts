import type { CurveSample, InstantField } from '../../components/HourlyCurve/curveSamples';
import type { ChartGlyph, ChartLayer, ValueAxis } from '../../components/TimeChart/chartSpec';
import type { ForecastHour, SourceId } from '../../domain/forecast';
import type { PlaceForecast } from '../../domain/placeForecast';
import type { Localizer } from '../../localization/localizer';
import type { TranslationKey } from '../../localization/translator';

export const CURVE_RANGES = ['day', 'twoDays', 'tenDays'] as const;
export type CurveRange = (typeof CURVE_RANGES)[number];

/** One curve's data over one range, and what its sentences need. */
export interface CurveContext {
  forecast: PlaceForecast;
  range: CurveRange;
  hours: readonly ForecastHour[];
  samples: readonly CurveSample[];
  localizer: Localizer;
  now: number;
}

export interface Quantity {
  /** A number, a space and a unit. */
  text: string;
  spokenText: string;
}

/** A row of the detail's summary, such as the peak and its time. */
export interface CurveFact {
  title: string;
  subtitle: string;
  quantity?: Quantity;
}

export interface LegendItem {
  labelKey: TranslationKey;
  color: string;
  /** A filled SVG path, centred on the origin. */
  path: string;
}

/** What sets one curve apart from the other four. Every function is pure. */
export interface Curve {
  id: 'wind' | 'cloudiness' | 'precipitation' | 'pressure' | 'visibility';
  field: InstantField | 'precipMm';
  /** A source that never forecasts this quantity, and the label that says so. */
  unsupportedSource?: { id: SourceId; labelKey: TranslationKey };
  legend: readonly LegendItem[];
  formatValue: (value: number, localizer: Localizer) => Quantity;
  /** A difference between two sources; the default is `formatValue`. */
  formatSpread?: (spread: number, localizer: Localizer) => string;
  /** `values` and the axis are metric; the ticks are round in the user's unit. */
  buildAxis: (values: readonly number[], localizer: Localizer, isDetail: boolean) => ValueAxis;
  /** Drawn under the sources. */
  buildBackgroundLayers?: (context: CurveContext, isDetail: boolean) => ChartLayer[];
  buildGlyphs?: (context: CurveContext) => ChartGlyph[];
  getBarColor?: (sample: CurveSample, context: CurveContext) => string;
  /** The card's headline; undefined when the current hour has no value. */
  getHeadline: (context: CurveContext) => (Quantity & { color?: string }) | undefined;
  /** The sentence on the whole range. */
  describeRange: (context: CurveContext) => string;
  /** The two lines under the value of a sample whose consensus is `value`. */
  describeSample: (value: number, sample: CurveSample, context: CurveContext) => [string, string];
  /** A line under a source's name, such as its gusts. */
  describeSource?: (sourceId: SourceId, sample: CurveSample, context: CurveContext) => string | undefined;
  /** A message over the plot when no source expects precipitation. */
  getDryNotice?: (context: CurveContext) => string | undefined;
  listFacts: (context: CurveContext) => CurveFact[];
}
