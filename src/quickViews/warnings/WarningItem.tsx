import { View } from 'react-native';

import { AppText } from '../../components/AppText/AppText';
import { Card } from '../../components/Card/Card';
import type { WeatherWarning } from '../../domain/warnings';
import { useLocalizer } from '../../hooks/useLocalizer';
import { useNow } from '../../hooks/useNow';
import { colors } from '../../styles/tokens';
import { getWarningAppearance } from './warningAppearance';
import { styles } from './WarningItem.styles';
import { formatSpokenPeriod } from './warningSummary';

/** One warning in full, in FMI's own words. */
export function WarningItem({ warning }: { warning: WeatherWarning }) {
  const localizer = useLocalizer();
  const { translate, formatDayLabel, formatTime } = localizer;
  const now = useNow();
  const { Icon, color } = getWarningAppearance(warning);
  const { event, description, impacts, areaName } = warning.texts[localizer.language];
  const level = `${translate(`warnings.level.${warning.level}`)} · ${translate(`warnings.meaning.${warning.level}`)}`;
  const period = [warning.start, warning.end]
    .map((time) => `${formatDayLabel(time, now)}\u00A0${formatTime(time)}`)
    .join(' – ');
  const spokenParts = [
    event,
    level,
    formatSpokenPeriod(warning, localizer, now),
    areaName,
    description,
    impacts,
  ];

  return (
    <Card accessible aria-label={spokenParts.filter(Boolean).join('. ')} style={styles.card}>
      <View style={styles.header}>
        <View style={[styles.iconDisc, { backgroundColor: color }]}>
          <Icon size={22} color={colors.textInverse} />
        </View>
        <View style={styles.titles}>
          <AppText weight="bold">{event}</AppText>
          <AppText variant="caption" weight="medium" color={color}>
            {level}
          </AppText>
        </View>
      </View>
      <View style={styles.validity}>
        <AppText variant="label">{period}</AppText>
        <AppText variant="caption" color={colors.textSecondary}>
          {areaName}
        </AppText>
      </View>
      <AppText variant="label" weight="regular">
        {description}
      </AppText>
      {impacts !== '' && (
        <AppText variant="caption" color={colors.textSecondary}>
          {impacts}
        </AppText>
      )}
    </Card>
  );
}
