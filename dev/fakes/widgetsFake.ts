import type { WidgetPublisher } from '../../src/services/interfaces/WidgetPublisher';

/** The dev entries have no home screen widgets; the preview in Settings draws the same timeline. */
export function createFakeWidgetPublisher(): WidgetPublisher {
  return { publish: () => Promise.resolve() };
}
