import { View } from 'react-native';

import { AppText } from '../../components/AppText/AppText';
import { RowGroup } from '../../components/RowGroup/RowGroup';
import { POLLEN_SPECIES } from '../../domain/pollen';
import { useLocalizer } from '../../hooks/useLocalizer';
import { useIsStackedLayout } from '../../hooks/useScaledWidth';
import { colors } from '../../styles/tokens';
import { PollenMeter } from './PollenMeter';
import { formatPeriodDates, formatPollenLevel, type PollenReport } from './pollenReport';
import { styles } from './SpeciesTable.styles';

/** Each species' observed level beside its forecast. With large text the name moves above the levels. */
export function SpeciesTable({ report: { bulletin, site, shownPeriods } }: { report: PollenReport }) {
  const localizer = useLocalizer();
  const { translate } = localizer;
  const nameStyle = useIsStackedLayout() ? styles.stackedName : styles.cell;
  return (
    <RowGroup note={translate('pollen.thresholds')}>
      <View accessible style={styles.row}>
        <AppText weight="bold" style={nameStyle}>
          {site.name}
        </AppText>
        {shownPeriods.map((period) => (
          <View key={period} style={styles.cell}>
            <AppText variant="caption" weight="bold">
              {translate(`pollen.period.${period}`)}
            </AppText>
            <AppText variant="footnote" color={colors.textSecondary}>
              {formatPeriodDates(bulletin, period, localizer)}
            </AppText>
          </View>
        ))}
      </View>
      {POLLEN_SPECIES.map((species) => {
        const name = translate(`pollen.species.${species}`);
        const spokenLevels = shownPeriods.map(
          (period) =>
            `${translate(`pollen.period.${period}`)}: ${formatPollenLevel(site[period][species], localizer)}`,
        );
        return (
          <View key={species} accessible aria-label={[name, ...spokenLevels].join('. ')} style={styles.row}>
            <AppText weight="medium" style={nameStyle}>
              {name}
            </AppText>
            {shownPeriods.map((period) => (
              <View key={period} style={styles.cell}>
                <PollenMeter level={site[period][species]} />
              </View>
            ))}
          </View>
        );
      })}
    </RowGroup>
  );
}
