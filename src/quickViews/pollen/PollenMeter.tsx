import { View } from 'react-native';

import { AppText } from '../../components/AppText/AppText';
import { POLLEN_LEVELS, type PollenLevel } from '../../domain/pollen';
import { useLocalizer } from '../../hooks/useLocalizer';
import { formatPollenLevel, POLLEN_COLORS } from './pollenReport';
import { styles } from './PollenMeter.styles';

const STEPS = [1, 2, 3];

/** A level as a word above three steps. An unknown level has no steps, so that it cannot look like none. */
export function PollenMeter({ level }: { level: PollenLevel | undefined }) {
  const localizer = useLocalizer();
  const color = POLLEN_COLORS[level ?? 'none'];
  const isDetected = level !== undefined && level !== 'none';
  return (
    <View style={styles.meter}>
      <AppText variant="caption" weight={isDetected ? 'bold' : 'regular'} color={color}>
        {formatPollenLevel(level, localizer)}
      </AppText>
      <View style={styles.steps}>
        {level &&
          STEPS.map((step) => (
            <View
              key={step}
              style={[styles.step, step <= POLLEN_LEVELS.indexOf(level) && { backgroundColor: color }]}
            />
          ))}
      </View>
    </View>
  );
}
