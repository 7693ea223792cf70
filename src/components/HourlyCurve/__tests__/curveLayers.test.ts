import { buildForecast, buildHourPoints } from '../../../../test/support/forecastBuilders';
import { SOURCE_IDS, type BySource, type HourPoint, type SourceId } from '../../../domain/forecast';
import { colors } from '../../../styles/tokens';
import { buildCurveLayers } from '../curveLayers';
import { buildInstantSamples } from '../curveSamples';

const buildWind = (windMs: number) => buildHourPoints(48, () => ({ windMs }));
const EQUAL_SOURCES = { fmi: buildWind(3), metno: buildWind(3), openmeteo: buildWind(3) };

function buildLayers(
  pointsBySource: BySource<HourPoint[]>,
  enabledSourceIds: readonly SourceId[] = SOURCE_IDS,
  focusedSourceId?: SourceId,
) {
  const { hours } = buildForecast(pointsBySource, { enabledSourceIds });
  const samples = buildInstantSamples(hours, 'windMs', enabledSourceIds);
  const layers = buildCurveLayers({ samples, enabledSourceIds, focusedSourceId });
  return {
    lines: layers.filter((layer) => layer.kind === 'line'),
    markers: layers.filter((layer) => layer.kind === 'markers'),
    bandPoints: layers.flatMap((layer) => (layer.kind === 'band' ? layer.points : [])),
  };
}

test('the consensus is the heaviest line and is drawn last', () => {
  const { lines } = buildLayers(EQUAL_SOURCES);
  expect(lines.map(({ width }) => width)).toEqual([1.25, 1.25, 1.25, 3]);
  expect(lines.at(-1)?.color).toBe(colors.consensus);
});

test('equal curves have markers of different shapes that never share a time', () => {
  const { markers } = buildLayers(EQUAL_SOURCES);
  expect(markers.map(({ shape }) => shape)).toEqual(['circle', 'diamond', 'square']);
  expect(new Set(markers.flatMap(({ points }) => points.map(({ time }) => time))).size).toBe(9);
});

test('the band spans only the enabled sources', () => {
  const sources = { fmi: buildWind(2), metno: buildWind(20), openmeteo: buildWind(4) };
  expect(buildLayers(sources, ['fmi', 'openmeteo']).bandPoints[0]).toMatchObject({ low: 2, high: 4 });
});

test('a single source has no band', () => {
  expect(buildLayers({ fmi: buildWind(3) }).bandPoints[0]).toMatchObject({ low: null, high: null });
});

test('a switched-off source is dimmed', () => {
  const { lines } = buildLayers(EQUAL_SOURCES, ['fmi', 'openmeteo']);
  expect(lines.filter(({ opacity }) => opacity !== 1).map(({ color }) => color)).toEqual([
    colors.source.metno,
  ]);
});

test('the focused source is drawn last, and every other line is dimmed', () => {
  const { lines } = buildLayers(EQUAL_SOURCES, SOURCE_IDS, 'fmi');
  expect(lines.map(({ opacity }) => opacity)).toEqual([0.3, 0.3, 0.3, 1]);
  expect(lines.at(-1)?.color).toBe(colors.source.fmi);
});

test('interpolated hours continue the line dashed', () => {
  const metno = buildHourPoints(48, (hourIndex) => ({ isInterpolated: hourIndex >= 40 }));
  const [solid, dashed] = buildLayers({ metno }).lines;
  expect([solid?.dashArray, dashed?.dashArray]).toEqual([undefined, '4 4']);
  expect(dashed?.points[0]).toEqual(solid?.points.at(-1));
});
