import CalendarRange from 'lucide-react-native/icons/calendar-range';
import { useMemo } from 'react';

import { TimeChart } from '../../components/TimeChart/TimeChart';
import { useLocalizer } from '../../hooks/useLocalizer';
import { CARD_CHART_HEIGHT, QuickViewCard, type CardContent } from '../frame/QuickViewCard';
import type { QuickView, QuickViewProps } from '../QuickView';
import { LongRangeDetail } from './LongRangeDetail';
import { describeOutlook } from './outlook';
import { buildOutlookSpec } from './outlookChart';
import { useOutlook } from './useOutlook';

function LongRangeCard({ place }: QuickViewProps) {
  const localizer = useLocalizer();
  const { remoteData, outlook } = useOutlook(place);
  const spec = useMemo(() => outlook && buildOutlookSpec(outlook, 3, localizer), [outlook, localizer]);

  function getContent(): CardContent {
    if (!outlook || !spec) return { emptyMessage: localizer.translate('longRange.empty') };
    const { headline, sentence, spokenChart } = describeOutlook(outlook, localizer);
    return {
      headline,
      sentence,
      picture: <TimeChart spec={spec} height={CARD_CHART_HEIGHT} spokenLabel={spokenChart} />,
    };
  }

  return <QuickViewCard remoteData={remoteData} getContent={getContent} providerIds={['openmeteo']} />;
}

export const longRangeView: QuickView = {
  id: 'longRange',
  icon: CalendarRange,
  region: 'worldwide',
  Card: LongRangeCard,
  Detail: LongRangeDetail,
};
