import type { WidgetTimeline } from '../../widgets/TimelineEntry';

export interface WidgetPublisher {
  /** Replaces the content of every widget. */
  publish(timeline: WidgetTimeline): Promise<void>;
}
