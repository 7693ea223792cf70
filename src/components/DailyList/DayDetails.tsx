import { View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import type { ForecastDay } from '../../domain/forecast';
import type { SourceState } from '../../domain/sourceState';
import { useLocalizer } from '../../hooks/useLocalizer';
import { useIsNarrowLayout } from '../../hooks/useScaledWidth';
import { capitalize } from '../../localization/timeFormatters';
import { colors } from '../../styles/tokens';
import { AppText } from '../AppText/AppText';
import { SourceTiles, type SourceValue } from '../SourceTiles/SourceTiles';
import { TextLink } from '../TextLink/TextLink';
import { describeDaySummary } from './describeDay';
import { styles } from './DayDetails.styles';

interface DayDetailsProps {
  day: ForecastDay;
  sources: readonly SourceState[];
  onCompare: () => void;
}

/** An expanded day: each source's numbers and the link to that day in the table. */
export function DayDetails({ day, sources, onCompare }: DayDetailsProps) {
  const isNarrow = useIsNarrowLayout();
  const localizer = useLocalizer();
  const { translate, formatDegrees, formatPrecipitation, formatWeekday, formatDate } = localizer;

  function getSourceValue({ id }: SourceState): SourceValue | undefined {
    const summary = day.summaries[id];
    return (
      summary && {
        value: `${formatDegrees(summary.minC)} / ${formatDegrees(summary.maxC)}`,
        detail: formatPrecipitation(summary.precipMm),
        spokenValue: describeDaySummary(summary, localizer),
      }
    );
  }

  return (
    <Animated.View entering={FadeIn.duration(160)}>
      <SourceTiles
        sources={sources}
        getValue={getSourceValue}
        valueVariant={isNarrow ? 'caption' : 'label'}
        backgroundColor={colors.surfaceRaised}
        onPress={onCompare}
      />
      <View style={styles.footer}>
        <AppText variant="caption" color={colors.textSecondary}>
          {capitalize(formatWeekday(day.time))} {formatDate(day.time)}
        </AppText>
        <TextLink label={translate('card.compareDay')} onPress={onCompare} />
      </View>
    </Animated.View>
  );
}
