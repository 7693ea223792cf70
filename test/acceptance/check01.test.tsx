import { screen } from 'expo-router/testing-library';

import { pressButton } from '../support/placesScreen';
import { renderApp } from '../support/renderApp';

test('1. Empty start: after denying location the empty state offers Add place', async () => {
  await renderApp({ scenario: 'locationDenied' });

  await pressButton('Use my location');

  expect(screen.getByText('Add a place or allow location')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Add place' })).toBeEnabled();
  expect(screen.getByText(/isn’t allowed to use your location/)).toBeOnTheScreen();
});
