import { View } from 'react-native';

import type { Agreement } from '../../domain/forecast';
import { colors } from '../../styles/tokens';
import { AgreementBars } from '../AgreementBars/AgreementBars';
import { AppText } from '../AppText/AppText';
import { styles } from './AgreementBadge.styles';

export function AgreementBadge({ agreement, label }: { agreement: Agreement; label: string }) {
  return (
    <View style={styles.badge}>
      <AgreementBars agreement={agreement} />
      <AppText variant="caption" weight="bold" color={colors.agreement[agreement]} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}
