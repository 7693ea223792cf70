import { View } from 'react-native';

import { AgreementBadge } from '../../components/AgreementBadge/AgreementBadge';
import { AppText } from '../../components/AppText/AppText';
import { Card } from '../../components/Card/Card';
import {
  DEVIATION_THRESHOLDS,
  HIGH_AGREEMENT_MAX_SPREAD_C,
  MODERATE_AGREEMENT_MAX_SPREAD_C,
} from '../../domain/consensus';
import { useLocalizer } from '../../hooks/useLocalizer';
import { useIsStackedLayout } from '../../hooks/useScaledWidth';
import { colors } from '../../styles/tokens';
import { styles } from './ConsensusExplanation.styles';

const AGREEMENT_LEVELS = [
  { agreement: 'high', relation: 'within', limitC: HIGH_AGREEMENT_MAX_SPREAD_C },
  { agreement: 'moderate', relation: 'within', limitC: MODERATE_AGREEMENT_MAX_SPREAD_C },
  { agreement: 'low', relation: 'beyond', limitC: MODERATE_AGREEMENT_MAX_SPREAD_C },
] as const;

export function ConsensusExplanation() {
  const { translate, formatDegreeDifference, formatPrecipitation, formatWindSpeed } = useLocalizer();
  const isStacked = useIsStackedLayout();
  return (
    <Card variant="main" style={styles.card}>
      <AppText role="heading" variant="heading">
        {translate('about.consensus.title')}
      </AppText>
      <AppText variant="label" weight="regular" color={colors.textOnGradient}>
        {translate('about.consensus.method')}
      </AppText>
      <View style={styles.levels}>
        {AGREEMENT_LEVELS.map(({ agreement, relation, limitC }) => (
          <View key={agreement} accessible style={isStacked ? styles.stackedLevel : styles.level}>
            <AgreementBadge agreement={agreement} label={translate(`weather.shortAgreement.${agreement}`)} />
            <AppText variant="caption" weight="bold" style={!isStacked && styles.limit}>
              {translate(`about.consensus.${relation}`, { limit: formatDegreeDifference(limitC, 1) })}
            </AppText>
          </View>
        ))}
      </View>
      <AppText variant="caption" color={colors.textOnGradient}>
        {translate('about.consensus.highlights', {
          temperature: formatDegreeDifference(DEVIATION_THRESHOLDS.tempC, 1),
          precipitation: formatPrecipitation(DEVIATION_THRESHOLDS.precipMm),
          wind: formatWindSpeed(DEVIATION_THRESHOLDS.windMs, 1),
        })}
      </AppText>
      <AppText variant="caption" color={colors.textOnGradient}>
        {translate('about.consensus.caveat')}
      </AppText>
    </Card>
  );
}
