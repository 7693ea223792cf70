import { View } from 'react-native';

import { SOURCE_IDS } from '../../domain/forecast';
import { useLocalizer } from '../../hooks/useLocalizer';
import { colors } from '../../styles/tokens';
import { AppText } from '../AppText/AppText';
import { SourceMarker } from '../SourceMarker/SourceMarker';
import { styles } from './SourceLegend.styles';

export function SourceLegend() {
  const { translate } = useLocalizer();
  return (
    <View aria-hidden style={styles.legend}>
      {SOURCE_IDS.map((sourceId) => (
        <View key={sourceId} style={styles.entry}>
          <SourceMarker sourceId={sourceId} size={7} />
          <AppText variant="micro" color={colors.textSecondary}>
            {translate(`weather.source.${sourceId}`)}
          </AppText>
        </View>
      ))}
    </View>
  );
}
