import type { QuickViewId } from '../domain/quickViewIds';
import type { QuickView } from './QuickView';
import { QUICK_VIEWS } from './registry';

export function getEnabledViews(disabledIds: readonly QuickViewId[]): QuickView[] {
  return QUICK_VIEWS.filter((view) => !disabledIds.includes(view.id));
}
