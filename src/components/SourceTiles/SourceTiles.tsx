import { View } from 'react-native';

import type { SourceState } from '../../domain/sourceState';
import { useLocalizer } from '../../hooks/useLocalizer';
import { useIsNarrowLayout, useIsStackedLayout } from '../../hooks/useScaledWidth';
import { MISSING_VALUE } from '../../localization/quantityFormatters';
import { colors } from '../../styles/tokens';
import { AppText } from '../AppText/AppText';
import { Skeleton } from '../Skeleton/Skeleton';
import { SourceMarker } from '../SourceMarker/SourceMarker';
import { Touchable } from '../Touchable/Touchable';
import { getSourceNote } from './getSourceNote';
import { styles } from './SourceTiles.styles';

export interface SourceValue {
  value: string;
  detail?: string;
  /** `value` and `detail` spelled out. */
  spokenValue: string;
}

interface SourceTilesProps {
  sources: readonly SourceState[];
  getValue: (source: SourceState) => SourceValue | undefined;
  valueVariant: 'heading' | 'label' | 'caption';
  backgroundColor: string;
  onPress: () => void;
}

/** One tile per source, with its value or the reason why it has none. Each opens the comparison table. */
export function SourceTiles({ sources, getValue, valueVariant, backgroundColor, onPress }: SourceTilesProps) {
  const { translate } = useLocalizer();
  const isStacked = useIsStackedLayout();
  const isNarrow = useIsNarrowLayout() && !isStacked;

  return (
    <View style={[styles.row, isStacked && styles.stack]}>
      {sources.map((source) => {
        const name = translate(`weather.source.${source.id}`);
        const sourceValue = getValue(source);
        const note = getSourceNote(source, translate);
        const spokenParts = [sourceValue?.spokenValue, note].filter(Boolean).join(', ');
        const detail = note ?? sourceValue?.detail;
        return (
          <Touchable
            key={source.id}
            aria-label={`${name}: ${spokenParts || translate('common.noData')}`}
            accessibilityHint={translate('card.compareHint')}
            onPress={onPress}
            style={[
              styles.tile,
              isNarrow && styles.narrowTile,
              isStacked && styles.stackedTile,
              { backgroundColor },
            ]}
          >
            <View style={[styles.name, isNarrow && styles.narrowName]}>
              <SourceMarker sourceId={source.id} />
              <AppText
                variant={isNarrow ? 'micro' : 'footnote'}
                weight="medium"
                color={colors.textOnGradient}
                numberOfLines={1}
              >
                {name}
              </AppText>
            </View>
            {source.status === 'loading' ? (
              <Skeleton width={48} height={22} borderRadius={8} />
            ) : (
              <>
                {source.status !== 'unavailable' && (
                  <AppText variant={valueVariant} weight="bold" style={!source.isEnabled && styles.dimmed}>
                    {sourceValue?.value ?? MISSING_VALUE}
                  </AppText>
                )}
                {detail !== undefined && (
                  <AppText variant="micro" color={colors.textOnGradient} style={styles.detail}>
                    {detail}
                  </AppText>
                )}
              </>
            )}
          </Touchable>
        );
      })}
    </View>
  );
}
