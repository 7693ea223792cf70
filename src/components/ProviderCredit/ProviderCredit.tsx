import { View } from 'react-native';

import { PROVIDER_URLS, type ProviderId } from '../../domain/providers';
import { useLocalizer } from '../../hooks/useLocalizer';
import { colors } from '../../styles/tokens';
import { AppText } from '../AppText/AppText';
import { Touchable } from '../Touchable/Touchable';
import { openWebPage } from './openWebPage';
import { styles } from './ProviderCredit.styles';

/** The credit and links that the data licences require wherever the data is shown. */
export function ProviderCredit({ providerIds }: { providerIds: readonly ProviderId[] }) {
  const { translate } = useLocalizer();
  return (
    <View style={styles.row}>
      <AppText variant="micro" color={colors.textSecondary}>
        {translate('providers.creditPrefix')}
      </AppText>
      {providerIds.map((providerId) => (
        <Touchable
          key={providerId}
          role="link"
          onPress={() => openWebPage(PROVIDER_URLS[providerId])}
          style={styles.link}
        >
          <AppText variant="micro" weight="medium" color={colors.link} style={styles.linkText}>
            {translate(`providers.name.${providerId}`)}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}
