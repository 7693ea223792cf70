import { fireEvent, screen } from 'expo-router/testing-library';

import { MALAGA, OSLO, TAMPERE } from '../../dev/samplePlaces';
import { getPillLabels, performAction, pressButton } from '../support/placesScreen';
import { renderApp } from '../support/renderApp';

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
