import type { WidgetTimeline } from '../../src/widgets/TimelineEntry';

/** A `widgets` service for renderApp that records what is published. */
export function createWidgetRecorder() {
  const publish = jest.fn(async (_timeline: WidgetTimeline) => undefined);
  return { publish, getCurrentEntry: () => publish.mock.lastCall?.[0][0] };
}
