import Clock from 'lucide-react-native/icons/clock';
import { View } from 'react-native';

import { STALE_AGE_MS } from '../../domain/sourceState';
import { useLocalizer } from '../../hooks/useLocalizer';
import { useNow } from '../../hooks/useNow';
import { colors } from '../../styles/tokens';
import { AppText } from '../AppText/AppText';
import { styles } from './UpdateTime.styles';

export function UpdateTime({ updatedAt }: { updatedAt: number }) {
  const { translate, formatDayTime } = useLocalizer();
  const now = useNow();
  const isStale = now - updatedAt > STALE_AGE_MS;
  return (
    <View style={styles.row}>
      {isStale && <Clock size={13} color={colors.warning} />}
      <AppText
        variant="footnote"
        weight={isStale ? 'bold' : 'regular'}
        color={colors.textOnGradient}
        style={styles.label}
      >
        {translate(isStale ? 'card.stale' : 'common.updated', { time: formatDayTime(updatedAt, now) })}
      </AppText>
    </View>
  );
}
