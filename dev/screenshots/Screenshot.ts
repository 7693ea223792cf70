import type { Place } from '../../src/domain/place';
import type { QuickViewId } from '../../src/domain/quickViewIds';
import type { Translate } from '../../src/localization/translator';
import type { AppPage, AppState } from '../browser/openApp';
import { TAMPERE } from '../samplePlaces';

export interface Screenshot extends Omit<AppState, 'language' | 'viewport'> {
  name: string;
  /** Brings the app into the state to capture. `translate` gives labels in the language of the run. */
  prepare?: (app: AppPage, translate: Translate) => Promise<void>;
  /** Extends the viewport to the height of the scrolling content. */
  isFullHeight?: boolean;
  /** Captures at once, without waiting for loading to finish. */
  showsLoading?: boolean;
}

/** The card and the detail of one quick view, named `<viewId>-<variant>-card` and `-detail`. */
export function defineQuickViewScreenshots(
  viewId: QuickViewId,
  variant: string,
  { place = TAMPERE, ...options }: Omit<Screenshot, 'name'> & { place?: Place } = {},
): Screenshot[] {
  const places = [{ ...place, quickViewId: viewId }];
  return [
    { name: `${viewId}-${variant}-card`, places, ...options },
    {
      name: `${viewId}-${variant}-detail`,
      places,
      path: `/place/${place.id}/view/${viewId}`,
      isFullHeight: true,
      ...options,
    },
  ];
}
