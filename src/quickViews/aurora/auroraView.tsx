import Sparkles from 'lucide-react-native/icons/sparkles';

import { ColumnChart } from '../../components/ColumnChart/ColumnChart';
import { useLocalizer } from '../../hooks/useLocalizer';
import { CARD_PICTURE_HEIGHT, QuickViewCard, type CardContent } from '../frame/QuickViewCard';
import type { QuickView, QuickViewProps } from '../QuickView';
import { buildKpColumns, getChanceTextColor } from './auroraCharts';
import { AuroraDetail } from './AuroraDetail';
import { describeTonight, formatAuroraHeadline } from './auroraText';
import { MagnetometerScale } from './MagnetometerScale';
import { AURORA_PROVIDER_IDS, useAurora, type AuroraData } from './useAurora';

/** The picture's height without the labels under the columns. */
const COLUMN_HEIGHT = CARD_PICTURE_HEIGHT - 22;
const MIN_SCALE_KP = 5;

function AuroraCard({ place, forecast }: QuickViewProps) {
  const remoteData = useAurora({ place, forecast });
  const localizer = useLocalizer();
  const { translate } = localizer;

  function getContent({ tonight, hours, magnetometer, failure, now }: AuroraData): CardContent {
    const hasKp = hours.some((hour) => hour.kp !== null);
    if (!hasKp && !magnetometer) return { emptyMessage: translate('aurora.noKp') };

    const description = describeTonight(tonight, place, now, localizer);
    const failureText = failure && translate(`aurora.failure.${failure.provider}`);
    // Without Kp, the description of an unknown chance would only repeat the failure.
    const sentences =
      failure?.provider === 'kp' && tonight?.bestHour.chance === 'unknown'
        ? [failureText]
        : [description, failureText];
    return {
      headline: formatAuroraHeadline(tonight, now, localizer),
      headlineColor: tonight && getChanceTextColor(tonight.bestHour.chance),
      sentence: sentences.join(' ').trim(),
      picture:
        magnetometer && !hasKp ? (
          <MagnetometerScale magnetometer={magnetometer} />
        ) : (
          <ColumnChart
            columns={buildKpColumns(hours, localizer)}
            height={COLUMN_HEIGHT}
            minScaleMaximum={MIN_SCALE_KP}
          />
        ),
    };
  }

  return <QuickViewCard remoteData={remoteData} getContent={getContent} providerIds={AURORA_PROVIDER_IDS} />;
}

export const auroraView: QuickView = {
  id: 'aurora',
  icon: Sparkles,
  region: 'nordicBaltic',
  Card: AuroraCard,
  Detail: AuroraDetail,
};
