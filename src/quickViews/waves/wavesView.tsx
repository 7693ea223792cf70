import WavesHorizontal from 'lucide-react-native/icons/waves-horizontal';

import { TimeChart } from '../../components/TimeChart/TimeChart';
import { useLocalizer } from '../../hooks/useLocalizer';
import { useNow } from '../../hooks/useNow';
import { QuickViewCard, type CardContent } from '../frame/QuickViewCard';
import type { QuickView, QuickViewProps } from '../QuickView';
import { SOURCED_CHART_HEIGHT, SourcedPicture } from '../stations/SourcedPicture';
import { CARD_STATION_COUNT, StationList } from '../stations/StationList';
import { useWaves } from './useWaves';
import { WavesDetail } from './WavesDetail';
import { buildWaveChart, summarizeWaves, type WaveData } from './waveSummary';
import { createWaveQuantity, describeWaveTrend } from './waveText';

function WavesCard({ place }: QuickViewProps) {
  const remoteData = useWaves(place);
  const localizer = useLocalizer();
  const now = useNow();

  function getContent(data: WaveData): CardContent {
    const summary = summarizeWaves(data, place, localizer, now);
    if ('emptyMessage' in summary) return summary;
    const { hours, buoys, sourceLines, spokenSource } = summary;
    const picture =
      hours.length > 0 ? (
        <SourcedPicture source={sourceLines.join(' · ')} spokenSource={spokenSource}>
          <TimeChart
            spec={buildWaveChart(hours, 2, localizer)}
            height={SOURCED_CHART_HEIGHT}
            spokenLabel={describeWaveTrend(hours, localizer, now)}
          />
        </SourcedPicture>
      ) : (
        <StationList
          readings={buoys.slice(0, CARD_STATION_COUNT)}
          quantity={createWaveQuantity(localizer)}
          isCompact
        />
      );
    return { ...summary, picture };
  }

  return <QuickViewCard remoteData={remoteData} getContent={getContent} providerIds={['fmi']} />;
}

export const wavesView: QuickView = {
  id: 'waves',
  icon: WavesHorizontal,
  region: 'finland',
  Card: WavesCard,
  Detail: WavesDetail,
};
