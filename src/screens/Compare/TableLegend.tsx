import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../../components/AppText/AppText';
import { ProviderCredit } from '../../components/ProviderCredit/ProviderCredit';
import { DEVIATION_THRESHOLDS } from '../../domain/consensus';
import { SOURCE_IDS } from '../../domain/forecast';
import { useLocalizer } from '../../hooks/useLocalizer';
import { colors } from '../../styles/tokens';
import { styles } from './TableLegend.styles';

export function TableLegend() {
  const { translate, formatDegreeDifference, formatPrecipitation, formatWindSpeed } = useLocalizer();
  const { bottom } = useSafeAreaInsets();
  return (
    <View style={[styles.legend, { marginBottom: bottom }]}>
      <AppText variant="caption" color={colors.textSecondary} align="center">
        {translate('compare.legend', {
          temperature: formatDegreeDifference(DEVIATION_THRESHOLDS.tempC, 1),
          precipitation: formatPrecipitation(DEVIATION_THRESHOLDS.precipMm),
          wind: formatWindSpeed(DEVIATION_THRESHOLDS.windMs, 1),
        })}
      </AppText>
      <ProviderCredit providerIds={SOURCE_IDS} />
    </View>
  );
}
