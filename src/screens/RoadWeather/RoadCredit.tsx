import { View } from 'react-native';

import { AppText } from '../../components/AppText/AppText';
import { ProviderCredit } from '../../components/ProviderCredit/ProviderCredit';
import { useLocalizer } from '../../hooks/useLocalizer';
import { colors } from '../../styles/tokens';
import { styles } from './RoadCredit.styles';

/** CC BY 4.0 requires the source and a statement of what the app derives from the data. */
export function RoadCredit() {
  const { translate } = useLocalizer();
  return (
    <View>
      <AppText variant="micro" color={colors.textSecondary} align="center" style={styles.note}>
        {translate('roadWeather.estimateNote')}
      </AppText>
      <ProviderCredit providerIds={['digitraffic']} />
    </View>
  );
}
