import type { Place } from '../domain/place';
import { isInRegion } from '../domain/region';
import type { QuickView } from './QuickView';

/** The place's saved view, or the first available one when that is disabled or outside its region. */
export function resolveQuickView<View extends Pick<QuickView, 'id' | 'region'>>(
  place: Place,
  enabledViews: readonly View[],
): View | undefined {
  const availableViews = enabledViews.filter((view) => isInRegion(place, view.region));
  return availableViews.find((view) => view.id === place.quickViewId) ?? availableViews[0];
}
