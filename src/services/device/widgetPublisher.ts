import { createLayoutProps } from '../../widgets/layouts/createLayoutProps';
import { weatherWidget } from '../../widgets/layouts/iosWidget';
import { getSystemSymbol } from '../../widgets/layouts/systemSymbols';
import type { WidgetPublisher } from '../interfaces/WidgetPublisher';

/** iOS advances along the timeline by itself. Android resolves widgetPublisher.android.ts instead. */
export function createWidgetPublisher(): WidgetPublisher {
  return {
    publish: async (timeline) =>
      weatherWidget.updateTimeline(
        timeline.map((entry) => ({
          date: new Date(entry.time),
          props: createLayoutProps(entry, getSystemSymbol),
        })),
      ),
  };
}
