import { View } from 'react-native';

import { AppText } from '../../components/AppText/AppText';
import { SourceMarker } from '../../components/SourceMarker/SourceMarker';
import { getSourceNote } from '../../components/SourceTiles/getSourceNote';
import type { SourceState } from '../../domain/sourceState';
import { useLocalizer } from '../../hooks/useLocalizer';
import { colors } from '../../styles/tokens';
import { useHourColumnWidth } from './useHourColumnWidth';
import { styles } from './SourceHeader.styles';

export function SourceHeader({ sources }: { sources: readonly SourceState[] }) {
  const { translate } = useLocalizer();
  const hourColumnWidth = useHourColumnWidth();
  return (
    <View style={[styles.row, { paddingLeft: hourColumnWidth }]}>
      <View style={styles.column}>
        <View style={styles.consensusMarker} />
        <AppText variant="micro" weight="bold">
          {translate('weather.consensus')}
        </AppText>
      </View>
      {sources.map((source) => {
        const note = getSourceNote(source, translate);
        return (
          <View key={source.id} accessible style={styles.column}>
            <SourceMarker sourceId={source.id} />
            <AppText variant="micro" weight="bold" align="center">
              {translate(`weather.source.${source.id}`)}
            </AppText>
            {note !== undefined && (
              <AppText variant="micro" color={colors.textSecondary} align="center">
                {note}
              </AppText>
            )}
          </View>
        );
      })}
    </View>
  );
}
