import { screen } from 'expo-router/testing-library';

import { pressButton, searchFor } from '../support/placesScreen';
import { advanceTime, renderApp } from '../support/renderApp';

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
