import { screen } from 'expo-router/testing-library';

import { TAMPERE } from '../../dev/samplePlaces';
import { performAction, pressButton } from '../support/placesScreen';
import { renderApp } from '../support/renderApp';

function getSectionHeadings() {
  return screen
    .getAllByRole('heading', { name: /^(Next 48 hours|10 days)$/ })
    .map((heading) => heading.children.join(''));
}

test('7. Reordering sections: Daily moved above Hourly in Settings is above it on the card', async () => {
  await renderApp({ places: [TAMPERE] });
  expect(getSectionHeadings()).toEqual(['Next 48 hours', '10 days']);

  await pressButton('Settings');
  await performAction('Reorder Daily', 'moveUp');
  await pressButton('Back');

  expect(getSectionHeadings()).toEqual(['10 days', 'Next 48 hours']);
});
