import { selectionAsync } from 'expo-haptics';
import { fireEvent, screen } from 'expo-router/testing-library';

import { TAMPERE } from '../../dev/samplePlaces';
import { buildBandPath, buildLinePath, buildMarkersPath } from '../../src/components/TimeChart/chartGeometry';
import { HOUR_MS, MINUTE_MS } from '../../src/domain/time';
import { buildForecastSources, buildHourPoints } from '../support/forecastBuilders';
import { advanceTime, renderApp } from '../support/renderApp';

jest.mock('expo-haptics', () => ({ selectionAsync: jest.fn(async () => undefined) }));
jest.mock('../../src/components/TimeChart/chartGeometry', () => {
  const geometry = jest.requireActual('../../src/components/TimeChart/chartGeometry');
  return {
    ...geometry,
    buildLinePath: jest.fn(geometry.buildLinePath),
    buildBandPath: jest.fn(geometry.buildBandPath),
    buildMarkersPath: jest.fn(geometry.buildMarkersPath),
  };
});

/** The wind rises by 0.1 m/s an hour from 2 m/s for FMI and from 4 m/s for MET Norway. */
async function openDetail(viewId = 'wind') {
  const forecastSources = buildForecastSources({
    fmi: buildHourPoints(240, (hourIndex) => ({ windMs: 2 + hourIndex / 10, precipMm: 0.1 })),
    metno: buildHourPoints(240, (hourIndex) => ({ windMs: 4 + hourIndex / 10, precipMm: 0.3 })),
  });
  await renderApp({
    places: [TAMPERE],
    path: `/place/tampere/view/${viewId}`,
    services: { forecastSources },
  });
  await fireEvent(screen.getByTestId('time-chart'), 'layout', { nativeEvent: { layout: { width: 326 } } });
}

async function stepCursor(actionName: 'increment' | 'decrement', stepCount = 1) {
  for (let stepIndex = 0; stepIndex < stepCount; stepIndex += 1)
    await fireEvent(screen.getByRole('slider'), 'accessibilityAction', { nativeEvent: { actionName } });
}

function countPathComputations(): number {
  return [buildLinePath, buildBandPath, buildMarkersPath].flatMap((build) => jest.mocked(build).mock.calls)
    .length;
}

function expectCursorAt(spokenText: RegExp) {
  expect(screen.getByRole('slider')).toHaveAccessibilityValue({ text: spokenText });
}

test('a screen reader steps through the hours', async () => {
  await openDetail();

  await stepCursor('increment', 3);
  await stepCursor('decrement');

  expectCursorAt(/^Wednesday 16:00: 3.2 metres per second. FMI 2.2 metres per second, MET Norway 4.2/);
});

test('the hero and the source rows follow the cursor', async () => {
  await openDetail();

  await stepCursor('increment', 2);

  expect(screen.getByLabelText(/^Wednesday 16:00: 3.2 metres per second. Light southerly/)).toBeOnTheScreen();
  expect(screen.getByLabelText('MET Norway, 4.2 metres per second')).toBeOnTheScreen();
});

test('each hour gives one haptic tick, and a step beyond the start gives none', async () => {
  await openDetail();
  jest.mocked(selectionAsync).mockClear();

  await stepCursor('decrement');
  await stepCursor('increment', 3);

  expect(selectionAsync).toHaveBeenCalledTimes(3);
});

test('scrubbing recomputes no path', async () => {
  await openDetail();
  const initialCount = countPathComputations();
  expect(initialCount).toBeGreaterThan(0);

  await stepCursor('increment', 10);

  expect(countPathComputations() - initialCount).toBe(0);
});

test('the selected hour survives a change of range', async () => {
  await openDetail();
  await stepCursor('increment', 3);

  await fireEvent.press(screen.getByText('10 days'));

  expectCursorAt(/^Wednesday 23 September 17:00/);
});

test('the selected hour stays when the current hour ends', async () => {
  await openDetail();
  await stepCursor('increment', 3);

  jest.setSystemTime(Date.now() + HOUR_MS);
  await advanceTime(MINUTE_MS);

  expectCursorAt(/^Wednesday 17:00/);
});

test('pressing a source brings it forward', async () => {
  await openDetail();

  await fireEvent.press(screen.getByLabelText(/^FMI, 2.0/));

  expect(screen.getByLabelText(/^FMI, 2.0/)).toBeSelected();
});

test('a source that failed says so', async () => {
  await renderApp({ places: [TAMPERE], path: '/place/tampere/view/wind', scenario: 'failingSource' });

  expect(screen.getByLabelText('MET Norway, no data, Didn’t load')).toBeOnTheScreen();
});

test('the precipitation totals follow the range', async () => {
  await openDetail('precipitation');

  await fireEvent.press(screen.getByText('24 hours'));

  expect(screen.getByLabelText('FMI: 2.4 millimetres')).toBeOnTheScreen();
  expect(screen.getByLabelText('Consensus: 4.8 millimetres')).toBeOnTheScreen();
});
