import type { Place } from '../domain/place';
import type { QuickViewId } from '../domain/quickViewIds';
import { isInRegion } from '../domain/region';
import type { QuickView } from './QuickView';
import { QUICK_VIEWS } from './registry';

export function getEnabledViews(disabledIds: readonly QuickViewId[]): QuickView[] {
  return QUICK_VIEWS.filter((view) => !disabledIds.includes(view.id));
}

/** The place's saved view, or the first available one when that is disabled or outside its region. */
export function resolveQuickView(place: Place, disabledIds: readonly QuickViewId[]): QuickView | undefined {
  const availableViews = getEnabledViews(disabledIds).filter((view) => isInRegion(place, view.region));
  return availableViews.find((view) => view.id === place.quickViewId) ?? availableViews[0];
}
