import { createURL } from 'expo-linking';

import { FILLED_BAR_COUNTS } from '../../components/AgreementBars/AgreementBars';
import { colors } from '../../styles/tokens';
import type { TimelineEntry, WidgetHour } from '../TimelineEntry';
import { LAYOUT_COLORS, type LayoutHour, type LayoutProps } from './LayoutProps';

/** Adds what a native layout cannot look up itself. `getImage` returns the platform's picture of an hour. */
export function createLayoutProps<Image>(
  entry: TimelineEntry,
  getImage: (hour: WidgetHour) => Image,
): LayoutProps<Image> {
  const createLayoutHour = (hour: WidgetHour): LayoutHour<Image> => ({
    ...hour,
    image: getImage(hour),
    agreementColor: colors.agreement[hour.agreement],
    filledBarCount: FILLED_BAR_COUNTS[hour.agreement],
  });
  return {
    entry:
      entry.kind === 'message'
        ? entry
        : {
            ...entry,
            currentHour: createLayoutHour(entry.currentHour),
            nextHours: entry.nextHours.map(createLayoutHour),
          },
    colors: LAYOUT_COLORS,
    url: createURL(entry.path),
  };
}
