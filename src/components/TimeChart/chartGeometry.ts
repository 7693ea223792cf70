import { scaleLinear, scalePow } from 'd3-scale';
import { area, curveMonotoneX, line } from 'd3-shape';

import { clamp } from '../../domain/numbers';
import type { BandPoint, ChartPoint, ChartSpec, MarkerShape, TimeTick } from './chartSpec';

/** Room for half of the heaviest line at the top and the bottom of the plot. */
export const PLOT_INSET = 4;
export const GLYPH_ROW_HEIGHT = 14;
const LABEL_CHARACTER_WIDTH = 7;
const LABEL_PUNCTUATION_WIDTH = 3;
const MIN_LABEL_GAP = 4;
const MIN_CURSOR_MARKER_DISTANCE = 7;
const CURSOR_MARKER_OFFSETS = [0, -10, 10, 19];

/** Relative path commands that start at the centre of the marker. */
const MARKER_OUTLINES: Record<MarkerShape, string> = {
  circle: 'm-3,0a3,3 0 1 0 6,0a3,3 0 1 0 -6,0z',
  diamond: 'm0,-3.7l3.7,3.7l-3.7,3.7l-3.7,-3.7z',
  square: 'm-2.7,-2.7h5.4v5.4h-5.4z',
};

export interface ChartScales {
  getX: (time: number) => number;
  getY: (value: number) => number;
}

export function createChartScales(
  { timeRange, valueAxis, glyphs }: ChartSpec,
  width: number,
  height: number,
): ChartScales {
  const top = PLOT_INSET + (glyphs ? GLYPH_ROW_HEIGHT : 0);
  return {
    getX: scaleLinear([timeRange.start, timeRange.end], [0, width]).clamp(true),
    getY: scalePow([valueAxis.minimum, valueAxis.maximum], [height - PLOT_INSET, top])
      .exponent(valueAxis.exponent ?? 1)
      .clamp(true),
  };
}

/** A monotone curve never overshoots its points. */
export function buildLinePath(points: readonly ChartPoint[], { getX, getY }: ChartScales): string {
  const generator = line<ChartPoint>()
    .defined((point) => point.value !== null)
    .x((point) => getX(point.time))
    .y((point) => getY(point.value ?? 0))
    .curve(curveMonotoneX)
    .digits(1);
  return generator(points) ?? '';
}

export function buildBandPath(points: readonly BandPoint[], { getX, getY }: ChartScales): string {
  const generator = area<BandPoint>()
    .defined((point) => point.low !== null && point.high !== null)
    .x((point) => getX(point.time))
    .y0((point) => getY(point.low ?? 0))
    .y1((point) => getY(point.high ?? 0))
    .curve(curveMonotoneX)
    .digits(1);
  return generator(points) ?? '';
}

export function buildMarkersPath(
  points: readonly ChartPoint[],
  shape: MarkerShape,
  { getX, getY }: ChartScales,
): string {
  return points
    .map(({ time, value }) =>
      value === null ? '' : `M${getX(time).toFixed(1)},${getY(value).toFixed(1)}${MARKER_OUTLINES[shape]}`,
    )
    .join('');
}

/** Moves a cursor marker sideways when it would cover an earlier one of `markers`. */
export function layoutCursorMarkers<Marker extends { value: number }>(
  markers: readonly Marker[],
  { getY }: ChartScales,
) {
  const positions: (Marker & { x: number; y: number })[] = [];
  for (const marker of markers) {
    const y = getY(marker.value);
    const neighbours = positions.filter((position) => Math.abs(position.y - y) < MIN_CURSOR_MARKER_DISTANCE);
    const x = CURSOR_MARKER_OFFSETS.find((offset) => neighbours.every((position) => position.x !== offset));
    positions.push({ ...marker, x: x ?? 0, y });
  }
  return positions;
}

export function estimateLabelWidth(label: string): number {
  const punctuationCount = label.match(/[.,: ]/g)?.length ?? 0;
  return (
    (label.length - punctuationCount) * LABEL_CHARACTER_WIDTH + punctuationCount * LABEL_PUNCTUATION_WIDTH + 4
  );
}

/** Centres each label on its time, keeps it inside `width`, and drops those that would overlap. */
export function layoutTimeTicks(ticks: readonly TimeTick[], { getX }: ChartScales, width: number) {
  const boxes: (TimeTick & { left: number; width: number })[] = [];
  const ticksByPriority = [
    ...ticks.filter((tick) => tick.isEmphasized),
    ...ticks.filter((tick) => !tick.isEmphasized),
  ];
  for (const tick of ticksByPriority) {
    const labelWidth = estimateLabelWidth(tick.label);
    const previousBox = tick.startsPeriod ? boxes.at(-1) : undefined;
    const minLeft = previousBox ? previousBox.left + previousBox.width + MIN_LABEL_GAP : 0;
    const left = clamp(getX(tick.time) - labelWidth / 2, minLeft, width - labelWidth);
    const isOverlapping = boxes.some(
      (box) => left < box.left + box.width + MIN_LABEL_GAP && box.left < left + labelWidth + MIN_LABEL_GAP,
    );
    if (!isOverlapping) boxes.push({ ...tick, left, width: labelWidth });
  }
  return boxes;
}
