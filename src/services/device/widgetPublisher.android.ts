import { Asset } from 'expo-asset';
import pLimit from 'p-limit';

import { getSymbolAsset } from '../../components/WeatherSymbolImage/symbolAssets';
import { weatherWidgets } from '../../widgets/layouts/androidWidgets';
import { createLayoutProps } from '../../widgets/layouts/createLayoutProps';
import type { TimelineEntry, WidgetHour } from '../../widgets/TimelineEntry';
import type { WidgetPublisher } from '../interfaces/WidgetPublisher';
import { withTimeout } from '../withTimeout';

const IMAGE_TIMEOUT_MS = 5000;

function getAsset({ symbol, isDaylight }: WidgetHour): Asset {
  return Asset.fromModule(getSymbolAsset(symbol, isDaylight));
}

async function publishEntry(entry: TimelineEntry): Promise<void> {
  const hours = entry.kind === 'forecast' ? [entry.currentHour, ...entry.nextHours] : [];
  // `localUri` is a drawable's name in a release build, and a downloaded file in a development build.
  await withTimeout(
    Promise.all(hours.map((hour) => getAsset(hour).downloadAsync())),
    IMAGE_TIMEOUT_MS,
    'Symbol load',
  );
  const props = createLayoutProps(entry, (hour) => getAsset(hour).localUri ?? '');
  for (const widget of weatherWidgets) widget.updateSnapshot(props);
}

/** Android has no timeline: it shows the current entry until the app or the background task publishes again. */
export function createWidgetPublisher(): WidgetPublisher {
  // In call order, so that an entry that waits for its images cannot replace a newer one.
  const enqueue = pLimit(1);
  return { publish: ([currentEntry]) => enqueue(publishEntry, currentEntry) };
}
