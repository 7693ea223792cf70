import { router } from 'expo-router';

import { useSettingsStore } from '../store/settingsStore';
import { getEnabledViews } from './availableViews';
import { QuickViewHost } from './frame/QuickViewHost';
import { useQuickViewPicker } from './frame/useQuickViewPicker';
import type { QuickViewProps } from './QuickView';
import { resolveQuickView } from './resolveQuickView';

/** The place's selected quick view as a section of the weather card. */
export function QuickViewSection({ place, forecast }: QuickViewProps) {
  const disabledIds = useSettingsStore((settings) => settings.disabledQuickViews);
  const view = resolveQuickView(place, getEnabledViews(disabledIds));
  const openPicker = useQuickViewPicker(place, view?.id);
  if (!view) return null;

  return (
    <QuickViewHost
      part="Card"
      view={view}
      place={place}
      forecast={forecast}
      openPicker={openPicker}
      openDetail={() => router.navigate(`/place/${place.id}/view/${view.id}`)}
    />
  );
}
