import { screen } from 'expo-router/testing-library';

import { SAMPLE_PLACES } from '../../dev/samplePlaces';
import { pressButton, searchFor } from '../support/placesScreen';
import { renderApp } from '../support/renderApp';

test('12. Place limit: a 21st place is refused with "Maximum 20 places"', async () => {
  await renderApp({ path: '/places', places: SAMPLE_PLACES });

  await searchFor('Espoo');
  await pressButton('Espoo, Uusimaa, Finland');

  expect(screen.getByText('Maximum 20 places')).toBeOnTheScreen();
  expect(screen.getByText('20 of 20')).toBeOnTheScreen();
});
