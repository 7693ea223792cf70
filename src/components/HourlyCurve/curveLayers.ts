import { SOURCE_IDS, type SourceId } from '../../domain/forecast';
import { HOUR_MS } from '../../domain/time';
import { colors } from '../../styles/tokens';
import type { ChartLayer, MarkerShape } from '../TimeChart/chartSpec';
import { isInterpolated, type CurveSample } from './curveSamples';

const MARKER_SHAPES: Record<SourceId, MarkerShape> = { fmi: 'circle', metno: 'diamond', openmeteo: 'square' };
const MARKERS_PER_SOURCE = 3;
const DIMMED_OPACITY = 0.3;
/** Lets the source lines stand out against the bars. */
const BAR_OPACITY = 0.7;
/** With more samples than this, the full width of the consensus would cover the sources. */
const MAX_WIDE_LINE_SAMPLE_COUNT = 48;

interface CurveLayerOptions {
  samples: readonly CurveSample[];
  enabledSourceIds: readonly SourceId[];
  /** Drawn on top and heavier, with everything else dimmed. */
  focusedSourceId?: SourceId;
  /** Shows the consensus as bars in these colors instead of as a line. */
  getBarColor?: (sample: CurveSample) => string;
}

function buildRangeBand({ samples }: CurveLayerOptions): ChartLayer {
  const points = samples.map(({ time, enabledValues }) =>
    enabledValues.length > 1
      ? { time, low: Math.min(...enabledValues), high: Math.max(...enabledValues) }
      : { time, low: null, high: null },
  );
  return { kind: 'band', points, color: colors.band };
}

function buildConsensusLayer({ samples, focusedSourceId, getBarColor }: CurveLayerOptions): ChartLayer {
  const opacity = focusedSourceId ? DIMMED_OPACITY : 1;
  if (getBarColor) {
    const bars = samples.flatMap((sample) => {
      const { start, end, consensus } = sample;
      return consensus
        ? [{ time: start, durationMs: end - start, value: consensus, color: getBarColor(sample) }]
        : [];
    });
    return { kind: 'bars', bars, durationMs: HOUR_MS, opacity: opacity * BAR_OPACITY };
  }
  const points = samples.map(({ time, consensus }) => ({ time, value: consensus }));
  return {
    kind: 'line',
    points,
    color: colors.consensus,
    width: samples.length > MAX_WIDE_LINE_SAMPLE_COUNT ? 2.25 : 3,
    opacity,
  };
}

function getSourceStyle(sourceId: SourceId, { enabledSourceIds, focusedSourceId }: CurveLayerOptions) {
  const isDimmed = focusedSourceId ? sourceId !== focusedSourceId : !enabledSourceIds.includes(sourceId);
  return { color: colors.source[sourceId], opacity: isDimmed ? DIMMED_OPACITY : 1 };
}

/** A solid line, and a dashed one over the hours that were expanded from 6-hour steps. */
function buildSourceLines(sourceId: SourceId, options: CurveLayerOptions): ChartLayer[] {
  const { samples, focusedSourceId } = options;
  const style = { ...getSourceStyle(sourceId, options), width: sourceId === focusedSourceId ? 2.5 : 1.25 };
  const points = samples.map(({ time, values }) => ({ time, value: values[sourceId] ?? null }));
  const dashIndex = samples.findIndex((sample) => isInterpolated(sample, sourceId));
  if (dashIndex === -1) return [{ kind: 'line', points, ...style }];
  return [
    { kind: 'line', points: points.slice(0, dashIndex + 1), ...style },
    { kind: 'line', points: points.slice(dashIndex), dashArray: '4 4', ...style },
  ];
}

/** The sources take turns along the time axis, so that each shows even where their lines coincide. */
function buildSourceMarkers(sourceId: SourceId, options: CurveLayerOptions): ChartLayer {
  const { samples } = options;
  const slotCount = MARKERS_PER_SOURCE * SOURCE_IDS.length;
  const points = Array.from({ length: MARKERS_PER_SOURCE }).flatMap((_, markerIndex) => {
    const slotIndex = markerIndex * SOURCE_IDS.length + SOURCE_IDS.indexOf(sourceId);
    const sample = samples[Math.floor(((slotIndex + 0.5) / slotCount) * samples.length)];
    return sample ? [{ time: sample.time, value: sample.values[sourceId] ?? null }] : [];
  });
  return { kind: 'markers', points, shape: MARKER_SHAPES[sourceId], ...getSourceStyle(sourceId, options) };
}

/** The range between the sources, each source, and the consensus, in drawing order. */
export function buildCurveLayers(options: CurveLayerOptions): ChartLayer[] {
  const { samples, focusedSourceId, getBarColor } = options;
  const sourceIds = SOURCE_IDS.filter((id) => samples.some(({ values }) => values[id] !== undefined));
  const sourceLines = sourceIds
    .filter((id) => id !== focusedSourceId)
    .flatMap((id) => buildSourceLines(id, options));
  const consensus = buildConsensusLayer(options);
  return [
    buildRangeBand(options),
    // Bars would hide the lines.
    ...(getBarColor ? [consensus, ...sourceLines] : [...sourceLines, consensus]),
    ...(focusedSourceId ? buildSourceLines(focusedSourceId, options) : []),
    ...sourceIds.map((id) => buildSourceMarkers(id, options)),
  ];
}
