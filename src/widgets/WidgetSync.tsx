import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useServices } from '../services/ServicesContext';
import { hasUnreadStore, useStorageFailureStore } from '../store/createPersistedStore';
import { shareQueryClient } from './refreshWidgets';
import { useWidgetTimeline } from './useWidgetTimeline';

/** Publishes the timeline whenever it changes while the app runs. */
export function WidgetSync() {
  const { widgets } = useServices();
  const queryClient = useQueryClient();
  const timeline = useWidgetTimeline();
  const isSuspended = useStorageFailureStore(hasUnreadStore);

  useEffect(() => shareQueryClient(queryClient), [queryClient]);

  useEffect(() => {
    // After a failure the widgets keep their previous timeline until the next change or background run.
    if (timeline && !isSuspended) widgets.publish(timeline).catch(() => undefined);
  }, [widgets, timeline, isSuspended]);

  return null;
}
