import { fireEvent, screen, within } from 'expo-router/testing-library';

import { createFakeRoadWeatherClient } from '../../dev/fakes/roadWeatherFake';
import { MALAGA, OSLO, SAMPLE_PLACES, TAMPERE } from '../../dev/samplePlaces';
import { MINUTE_MS } from '../../src/domain/time';
import { colors } from '../../src/styles/tokens';
import { createWidgetRecorder } from '../support/createWidgetRecorder';
import { advanceTime, renderApp, restartApp } from '../support/renderApp';
import { TEST_TIME } from '../support/testTime';
import { getPillLabels, performAction, pressButton, searchFor } from '../support/userActions';

const FINLAND_ONLY_TITLES = [
  'Radar',
  'Warnings',
  'Waves',
  'Water temperature',
  'Snow depth',
  'Radiation',
  'Pollen',
];

function getSectionHeadings() {
  return screen
    .getAllByRole('heading', { name: /^(Next 48 hours|10 days)$/ })
    .map((heading) => heading.children.join(''));
}

test('1. Empty start: after denying location the empty state offers Add place', async () => {
  await renderApp({ scenario: 'locationDenied' });

  await pressButton('Use my location');

  expect(screen.getByText('Add a place or allow location')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Add place' })).toBeEnabled();
  expect(screen.getByText(/isn’t allowed to use your location/)).toBeOnTheScreen();
});

test('2. Adding a place: searching and adding Tampere shows its card with three sources and a consensus', async () => {
  await renderApp({ scenario: 'lowAgreement' });

  await pressButton('Add place');
  await searchFor('Tampere');
  await pressButton('Tampere, Pirkanmaa, Finland');
  await advanceTime();

  expect(screen.getByRole('tab', { name: 'Tampere' })).toBeSelected();
  expect(screen.getByLabelText(/^Consensus: 8.0 degrees/)).toBeOnTheScreen();
  expect(screen.getByLabelText(/^FMI: 5.0 degrees/)).toBeOnTheScreen();
  expect(screen.getByLabelText(/^MET Norway: 9.0 degrees/)).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Open-Meteo: 10.0 degrees/)).toBeOnTheScreen();
});

test('3. High agreement: 10, 10.5 and 11 °C give 10.5 °C and the badge High', async () => {
  await renderApp({ places: [TAMPERE], scenario: 'highAgreement' });

  expect(within(screen.getByLabelText(/^Consensus:/)).getByText('10.5°')).toBeOnTheScreen();
  expect(screen.getByText('High agreement')).toBeOnTheScreen();
});

test('4. Low agreement: 5, 9 and 10 °C give 8 °C, a spread of 5, the badge Low and a highlighted 5 °C cell', async () => {
  await renderApp({ places: [TAMPERE], scenario: 'lowAgreement' });
  expect(within(screen.getByLabelText(/^Consensus:/)).getByText('8.0°')).toBeOnTheScreen();
  expect(screen.getByText(/5\.0° apart/)).toBeOnTheScreen();
  expect(screen.getByText('Low agreement')).toBeOnTheScreen();

  await fireEvent.press(screen.getByText('Compare'));
  await advanceTime();

  const highlight = { backgroundColor: colors.warning };
  expect(within(screen.getByLabelText(/^14:00, FMI:/)).getByText('5.0°')).toHaveStyle(highlight);
  expect(within(screen.getByLabelText(/^14:00, Open-Meteo:/)).getByText('10.0°')).not.toHaveStyle(highlight);
});

test('5. Source outside coverage: in Spain FMI is not available and the consensus uses 2 sources', async () => {
  await renderApp({ places: [MALAGA], scenario: 'lowAgreement' });

  expect(screen.getByLabelText('FMI: not available here')).toHaveTextContent(/not available here/);
  expect(within(screen.getByLabelText(/^Consensus:/)).getByText('9.5°')).toBeOnTheScreen();
  expect(screen.getByText(/^Two sources/)).toBeOnTheScreen();
});

test('6. Region gating: in Spain the picker disables the Finland-only views and aurora', async () => {
  await renderApp({ places: [MALAGA] });

  await fireEvent.press(screen.getByLabelText('Wind. Change quick view'));
  await advanceTime();

  for (const title of FINLAND_ONLY_TITLES)
    expect(screen.getByLabelText(`${title} Available in Finland`)).toBeDisabled();
  expect(screen.getByLabelText('Aurora Available in the Nordic and Baltic countries')).toBeDisabled();
  expect(screen.getByLabelText('Cloudiness')).toBeEnabled();
});

test('7. Reordering sections: Daily moved above Hourly in Settings is above it on the card', async () => {
  await renderApp({ places: [TAMPERE] });
  expect(getSectionHeadings()).toEqual(['Next 48 hours', '10 days']);

  await pressButton('Settings');
  await performAction('Reorder Daily', 'moveUp');
  await pressButton('Back');

  expect(getSectionHeadings()).toEqual(['10 days', 'Next 48 hours']);
});

test('8. Offline card: the cached card opens with the offline banner and its time', async () => {
  await renderApp({ places: [TAMPERE], scenario: 'highAgreement' });

  await restartApp({ scenario: 'offline' }, 90 * MINUTE_MS);

  expect(screen.getByText('Offline. Showing the forecast from 14:20.')).toBeOnTheScreen();
  expect(within(screen.getByLabelText(/^Consensus:/)).getByText('10.5°')).toBeOnTheScreen();
});

test('9. Road station: the sheet shows road temperature, slipperiness and the camera timestamp', async () => {
  const roadWeather = createFakeRoadWeatherClient('default');
  jest.spyOn(roadWeather, 'fetchMeasurements').mockResolvedValue([
    { quantity: 'roadTemperature', value: -1.3, time: TEST_TIME },
    { quantity: 'friction', value: 0.45, time: TEST_TIME },
  ]);
  await renderApp({ places: [TAMPERE], services: { roadWeather } });

  await fireEvent.press(screen.getByText('Road 3, Lakalaiva'));
  await advanceTime();
  await advanceTime();

  const sheet = within(screen.getByTestId('sheet'));
  expect(sheet.getByLabelText('Road: minus 1.3 degrees')).toHaveTextContent('Road−1.3°');
  expect(sheet.getByText('Slippery')).toBeOnTheScreen();
  expect(sheet.getByText('Photo 14:13')).toBeOnTheScreen();
});

// Jest has no layout, so the swipe itself is in test/e2e/places.test.ts.
test('10. Deleting a place: it disappears from the pager, which falls back to the first place', async () => {
  await renderApp({ places: [TAMPERE, MALAGA, OSLO] });
  await fireEvent.press(screen.getByRole('tab', { name: 'Oslo' }));
  await pressButton('Places');

  await performAction(/^Oslo, Norway/, 'delete');
  await pressButton('Back');

  expect(getPillLabels()).toEqual(['Tampere', 'Málaga']);
  expect(screen.getByRole('tab', { name: 'Tampere' })).toBeSelected();
});

test('10. Deleting a place: its widget falls back to the first place', async () => {
  const widgets = createWidgetRecorder();
  await renderApp({
    path: '/places',
    places: [TAMPERE, MALAGA, OSLO],
    settings: { widgetPlaceId: OSLO.id },
    services: { widgets },
  });
  expect(widgets.getCurrentEntry()).toMatchObject({ kind: 'forecast', title: 'Oslo' });

  await performAction(/^Oslo, Norway/, 'delete');

  expect(widgets.getCurrentEntry()).toMatchObject({
    kind: 'forecast',
    title: 'Tampere',
    path: '/place/tampere',
  });
});

test('11. Quick view memory: Frost is still shown after a restart', async () => {
  await renderApp({ places: [TAMPERE] });
  await fireEvent.press(screen.getByLabelText(/\. Change quick view$/));
  await advanceTime();
  await fireEvent.press(screen.getByLabelText('Frost risk'));

  await restartApp();

  expect(screen.getByLabelText('Frost risk. Change quick view')).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Tonight: .+ degrees?\. Frost risk: /)).toBeOnTheScreen();
});

test('12. Place limit: a 21st place is refused with "Maximum 20 places"', async () => {
  await renderApp({ path: '/places', places: SAMPLE_PLACES });

  await searchFor('Espoo');
  await pressButton('Espoo, Uusimaa, Finland');

  expect(screen.getByText('Maximum 20 places')).toBeOnTheScreen();
  expect(screen.getByText('20 of 20')).toBeOnTheScreen();
});
