import fc from 'fast-check';

import {
  buildBandPath,
  buildLinePath,
  buildMarkersPath,
  createChartScales,
  GLYPH_ROW_HEIGHT,
  layoutCursorMarkers,
  layoutTimeTicks,
  PLOT_INSET,
} from '../chartGeometry';
import type { ChartSpec } from '../chartSpec';

const WIDTH = 200;
const HEIGHT = 108;
const SPEC: ChartSpec = {
  timeRange: { start: 0, end: 20 },
  valueAxis: { minimum: 0, maximum: 100, ticks: [] },
  timeTicks: [],
  layers: [],
};
const scales = createChartScales(SPEC, WIDTH, HEIGHT);

function buildPath(values: (number | null)[]): string {
  return buildLinePath(
    values.map((value, time) => ({ time, value })),
    scales,
  );
}

/** The y of every end point and control point. A Bézier curve stays between them. */
function parseYCoordinates(path: string): number[] {
  return (path.match(/-?[\d.]+/g) ?? []).map(Number).filter((_, numberIndex) => numberIndex % 2 === 1);
}

describe('buildLinePath', () => {
  test('never overshoots the lowest or the highest value', () => {
    fc.assert(
      fc.property(fc.array(fc.integer({ min: 0, max: 100 }), { minLength: 2, maxLength: 20 }), (values) => {
        const yCoordinates = parseYCoordinates(buildPath(values));
        expect(Math.min(...yCoordinates)).toBeCloseTo(scales.getY(Math.max(...values)));
        expect(Math.max(...yCoordinates)).toBeCloseTo(scales.getY(Math.min(...values)));
      }),
    );
  });

  test('breaks at a missing value', () => {
    expect(buildPath([0, 50, null, 50, 100])).toBe('M0,104L10,54M30,54L40,4');
  });

  test('draws flat data as a horizontal line', () => {
    expect(new Set(parseYCoordinates(buildPath([50, 50, 50, 50])))).toEqual(new Set([54]));
  });

  test('draws a lone value as a closed point, which a round cap makes visible', () => {
    expect(buildPath([null, 50, null])).toBe('M10,54Z');
  });

  test('is empty without values', () => {
    expect(buildPath([null, null])).toBe('');
  });

  test('keeps values beyond the axis inside the plot', () => {
    expect(parseYCoordinates(buildPath([-1e6, 1e6]))).toEqual([HEIGHT - PLOT_INSET, PLOT_INSET]);
  });
});

test('a band breaks where it has no range', () => {
  const points = [0, 1, 2, 3, 4].map((time) => ({ time, low: time === 2 ? null : 10, high: 20 }));
  expect(buildBandPath(points, scales).match(/M/g)).toHaveLength(2);
});

test('a missing value gets no marker', () => {
  const points = [
    { time: 1, value: null },
    { time: 2, value: 50 },
  ];
  expect(buildMarkersPath(points, 'square', scales).match(/M[\d.,]+/g)).toEqual(['M20.0,54.0']);
});

test('the glyph row takes its height from the top of the plot', () => {
  const { getY } = createChartScales({ ...SPEC, glyphs: [] }, WIDTH, HEIGHT);
  expect(getY(100)).toBe(PLOT_INSET + GLYPH_ROW_HEIGHT);
});

describe('layoutCursorMarkers', () => {
  const getOffsets = (values: number[]) =>
    layoutCursorMarkers(
      values.map((value) => ({ value })),
      scales,
    ).map(({ x }) => x);

  test('leaves distant markers on the cursor', () => {
    expect(getOffsets([10, 40, 70])).toEqual([0, 0, 0]);
  });

  test('puts equal markers side by side', () => {
    expect(getOffsets([50, 50, 50, 50])).toEqual([0, -10, 10, 19]);
  });
});

describe('layoutTimeTicks', () => {
  test('keeps the labels at both ends inside the plot', () => {
    const ticks = [
      { time: 0, label: 'Now' },
      { time: 20, label: 'Fri' },
    ];
    const [first, last] = layoutTimeTicks(ticks, scales, WIDTH);
    expect(first?.left).toBe(0);
    expect(last && last.left + last.width).toBe(WIDTH);
  });

  test('keeps dotted dates that are 36 pt apart', () => {
    const ticks = [
      { time: 100, label: '23.9.' },
      { time: 136, label: '30.9.' },
    ];
    expect(layoutTimeTicks(ticks, { ...scales, getX: (time) => time }, 300)).toHaveLength(2);
  });

  test('moves the label of a day to the right of "Now" instead of dropping it', () => {
    const ticks = [
      { time: 0, label: 'Now', isEmphasized: true },
      { time: 1, label: 'Thu', isEmphasized: true, startsPeriod: true },
    ];
    const [now, day] = layoutTimeTicks(ticks, scales, WIDTH);
    expect(day.left).toBeGreaterThan(now.left + now.width);
  });

  test('drops the plain label when two overlap', () => {
    const ticks = [
      { time: 9, label: '18' },
      { time: 10, label: 'Thu', isEmphasized: true },
    ];
    expect(layoutTimeTicks(ticks, scales, WIDTH).map(({ label }) => label)).toEqual(['Thu']);
  });
});
