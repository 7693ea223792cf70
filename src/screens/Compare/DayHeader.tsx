import { View } from 'react-native';

import { AppText } from '../../components/AppText/AppText';
import { useLocalizer } from '../../hooks/useLocalizer';
import { capitalize } from '../../localization/timeFormatters';
import { colors } from '../../styles/tokens';
import { styles } from './DayHeader.styles';

export function DayHeader({ time, isToday }: { time: number; isToday: boolean }) {
  const { translate, formatLongDate } = useLocalizer();
  const date = formatLongDate(time);
  return (
    <View style={styles.row}>
      <AppText role="heading" variant="caption" weight="bold" style={styles.date}>
        {isToday ? translate('compare.today', { date }) : capitalize(date)}
      </AppText>
      <View aria-hidden style={styles.legend}>
        <AppText variant="micro" weight="bold" color={colors.textInverse}>
          {translate('compare.differs')}
        </AppText>
      </View>
    </View>
  );
}
