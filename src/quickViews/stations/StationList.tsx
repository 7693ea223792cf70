import { View } from 'react-native';

import { AppText } from '../../components/AppText/AppText';
import type { NearbyReading } from '../../domain/stations';
import { useLocalizer } from '../../hooks/useLocalizer';
import { useNow } from '../../hooks/useNow';
import { colors } from '../../styles/tokens';
import { styles } from './StationList.styles';
import { formatDistanceAndTime, formatSpokenSource, type Quantity } from './stationSummary';

const CARD_STATION_COUNT = 3;

interface StationListProps {
  readings: readonly NearbyReading[];
  quantity: Quantity;
  /** Shows only the stations that fit a card's picture. */
  isCompact?: boolean;
}

/** Stations with their distance, measurement time and value, and a bar that compares the values. */
export function StationList({ readings, quantity, isCompact = false }: StationListProps) {
  const localizer = useLocalizer();
  const now = useNow();
  const shownReadings = isCompact ? readings.slice(0, CARD_STATION_COUNT) : readings;
  const barMaximum = Math.max(quantity.minBarMaximum, ...shownReadings.map(({ value }) => value));

  return (
    <View style={isCompact ? styles.compactList : styles.list}>
      {shownReadings.map((reading) => (
        <View
          key={`${reading.lat},${reading.lon}`}
          accessible
          aria-label={`${quantity.formatSpokenValue(reading.value)}. ${formatSpokenSource(reading, localizer, now)}`}
        >
          <View style={styles.line}>
            <AppText variant={isCompact ? 'caption' : 'label'} weight="medium" style={styles.text}>
              {reading.name}
            </AppText>
            <AppText variant="label" weight="bold">
              {quantity.formatValue(reading.value)}
            </AppText>
          </View>
          <View style={styles.line}>
            <AppText variant="footnote" color={colors.textSecondary} style={styles.text}>
              {formatDistanceAndTime(reading, localizer, now)}
            </AppText>
            <View style={styles.track}>
              <View
                style={[
                  styles.bar,
                  {
                    width: `${(Math.max(0, reading.value) / barMaximum) * 100}%`,
                    backgroundColor: quantity.getColor(reading.value),
                  },
                ]}
              />
            </View>
          </View>
        </View>
      ))}
    </View>
  );
}
