import type { WidgetPublisher } from '../../src/services/interfaces/WidgetPublisher';

export function createFakeWidgetPublisher(): WidgetPublisher {
  return {};
}
