import { fireEvent, screen } from 'expo-router/testing-library';

import { TAMPERE } from '../../dev/samplePlaces';
import type { QuickViewId } from '../../src/domain/quickViewIds';
import type { Settings } from '../../src/domain/settings';
import { renderApp } from './renderApp';

type Options = Pick<NonNullable<Parameters<typeof renderApp>[0]>, 'scenario' | 'services'>;

/** The other sections take most of a card's render time. */
const settings: Partial<Settings> = { hiddenSections: ['hourly', 'daily', 'roadWeather'] };

export function renderCard(quickViewId: QuickViewId, options?: Options) {
  return renderApp({ places: [{ ...TAMPERE, quickViewId }], settings, ...options });
}

export function renderDetail(viewId: QuickViewId, options?: Options, place = TAMPERE) {
  return renderApp({ path: `/place/${place.id}/view/${viewId}`, places: [place], settings, ...options });
}

export async function incrementSlider(name?: string) {
  await fireEvent(screen.getByRole('slider', { name }), 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' },
  });
}
