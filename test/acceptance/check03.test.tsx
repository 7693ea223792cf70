import { fireEvent, screen, within } from 'expo-router/testing-library';

import { MALAGA, TAMPERE } from '../../dev/samplePlaces';
import { MINUTE_MS } from '../../src/domain/time';
import { colors } from '../../src/styles/tokens';
import { advanceTime, renderApp, restartApp } from '../support/renderApp';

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

test('8. Offline card: the cached card opens with the offline banner and its time', async () => {
  await renderApp({ places: [TAMPERE], scenario: 'highAgreement' });

  await restartApp({ scenario: 'offline' }, 90 * MINUTE_MS);

  expect(screen.getByText('Offline. Showing the forecast from 14:20.')).toBeOnTheScreen();
  expect(within(screen.getByLabelText(/^Consensus:/)).getByText('10.5°')).toBeOnTheScreen();
});
