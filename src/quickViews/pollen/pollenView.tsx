import Flower2 from 'lucide-react-native/icons/flower-2';
import { View } from 'react-native';

import { AppText } from '../../components/AppText/AppText';
import { POLLEN_SPECIES, type PollenBulletin, type PollenLevels } from '../../domain/pollen';
import { HOUR_MS } from '../../domain/time';
import { useLocalizer } from '../../hooks/useLocalizer';
import { useNow } from '../../hooks/useNow';
import { useTextScale } from '../../hooks/useScaledWidth';
import { QuickViewCard, type CardContent } from '../frame/QuickViewCard';
import type { QuickView, QuickViewProps } from '../QuickView';
import { PollenDetail } from './PollenDetail';
import { PollenMeter } from './PollenMeter';
import {
  buildPollenReport,
  describeMissingReport,
  describeSource,
  formatPollenLevel,
  summarizeLevels,
} from './pollenReport';
import { SeasonCalendar } from './SeasonCalendar';
import { POLLEN_PROVIDER_IDS, usePollen } from './usePollen';
import { styles } from './pollenView.styles';

const CALENDAR_ROW_HEIGHT = 16;
const MIN_CELL_WIDTH = 76;

function SpeciesGrid({ levels }: { levels: PollenLevels }) {
  const localizer = useLocalizer();
  const minWidth = MIN_CELL_WIDTH * useTextScale();
  return (
    <View style={styles.grid}>
      {POLLEN_SPECIES.map((species) => {
        const name = localizer.translate(`pollen.species.${species}`);
        return (
          <View
            key={species}
            accessible
            aria-label={`${name}: ${formatPollenLevel(levels[species], localizer)}`}
            style={[styles.cell, { minWidth }]}
          >
            <AppText variant="caption" weight="medium">
              {name}
            </AppText>
            <PollenMeter level={levels[species]} />
          </View>
        );
      })}
    </View>
  );
}

function PollenCard({ place }: QuickViewProps) {
  const remoteData = usePollen();
  const localizer = useLocalizer();
  const now = useNow(HOUR_MS);

  function getContent(bulletin: PollenBulletin): CardContent {
    const report = buildPollenReport(bulletin, place, now);
    if (!report) {
      return {
        ...describeMissingReport(bulletin, now, localizer),
        picture: <SeasonCalendar now={now} rowHeight={CALENDAR_ROW_HEIGHT} />,
      };
    }
    const levels = report.site[report.period];
    const { label, color, speciesList } = summarizeLevels(levels, localizer);
    const source = describeSource(report, localizer);
    return {
      headline: label,
      headlineColor: color,
      sentence: speciesList
        ? localizer.translate('pollen.mainSpecies', { species: speciesList.toLowerCase(), source })
        : source,
      picture: <SpeciesGrid levels={levels} />,
    };
  }

  return <QuickViewCard remoteData={remoteData} getContent={getContent} providerIds={POLLEN_PROVIDER_IDS} />;
}

export const pollenView: QuickView = {
  id: 'pollen',
  icon: Flower2,
  region: 'finland',
  Card: PollenCard,
  Detail: PollenDetail,
};
