import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/AppText/AppText';
import type { NearbyReading } from '../../domain/stations';
import { useLocalizer } from '../../hooks/useLocalizer';
import { useNow } from '../../hooks/useNow';
import { colors } from '../../styles/tokens';
import { CARD_CHART_HEIGHT } from '../frame/QuickViewCard';
import { styles } from './SourcedPicture.styles';
import { formatSource, formatSpokenSource } from './stationSummary';

/** The plot height of a TimeChart that leaves room for the source line. */
export const SOURCED_CHART_HEIGHT = CARD_CHART_HEIGHT - 22;

/** A card's picture above a line that says where and when its headline was measured. */
export function SourcedPicture({ source, children }: { source: NearbyReading; children: ReactNode }) {
  const localizer = useLocalizer();
  const now = useNow();
  return (
    <View style={styles.picture}>
      {children}
      <View accessible aria-label={formatSpokenSource(source, localizer, now)} style={styles.source}>
        <MapPin size={12} color={colors.link} />
        <AppText variant="footnote" color={colors.textSecondary} style={styles.text}>
          {formatSource(source, localizer, now)}
        </AppText>
      </View>
    </View>
  );
}
