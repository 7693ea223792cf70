import { View } from 'react-native';

import { ChartLabel } from '../../components/TimeChart/ChartLabel';
import { RAIN_RATE_STOPS } from '../../domain/radar';
import { useLocalizer } from '../../hooks/useLocalizer';
import { DetailSection } from '../frame/DetailSection';
import { styles } from './RadarLegend.styles';

const LABELLED_RATES: number[] = [0.1, 0.5, 1, 5, 10, 40];
/** `stopCount` is the number of color stops that the class spans. */
const INTENSITY_CLASSES = [
  { name: 'light', stopCount: 4 },
  { name: 'moderate', stopCount: 3 },
  { name: 'heavy', stopCount: 5 },
] as const;

export function RadarLegend() {
  const { translate, formatNumber } = useLocalizer();
  return (
    <DetailSection title={translate('radar.legendTitle')} note={translate('radar.legendNote')}>
      <View accessible role="img" aria-label={translate('radar.legendLabel')} style={styles.scale}>
        <View style={styles.row}>
          {INTENSITY_CLASSES.map(({ name, stopCount }) => (
            <ChartLabel
              key={name}
              isEmphasized
              align="center"
              style={[styles.intensity, { flex: stopCount }]}
            >
              {translate(`radar.${name}`)}
            </ChartLabel>
          ))}
        </View>
        <View style={[styles.row, styles.bar]}>
          {RAIN_RATE_STOPS.map(({ color }) => (
            <View key={color} style={[styles.swatch, { backgroundColor: color }]} />
          ))}
        </View>
        <View style={styles.row}>
          {RAIN_RATE_STOPS.map(({ rate }) => (
            <ChartLabel key={rate} align="center" style={styles.cell}>
              {LABELLED_RATES.includes(rate) && formatNumber(rate, rate < 1 ? 1 : 0)}
            </ChartLabel>
          ))}
        </View>
      </View>
    </DetailSection>
  );
}
