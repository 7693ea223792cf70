import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { AppText } from '../../components/AppText/AppText';
import { useLocalizer } from '../../hooks/useLocalizer';
import { colors } from '../../styles/tokens';
import type { LegendItem } from './Curve';
import { styles } from './CurveLegend.styles';
import { RANGE_LEGEND_ITEM } from './legendItems';

interface CurveLegendProps {
  items: readonly LegendItem[];
  /** Whether the chart has a band between the sources. */
  hasRange: boolean;
}

/** The source rows are the legend of the thin lines. */
export function CurveLegend({ items, hasRange }: CurveLegendProps) {
  const { translate } = useLocalizer();
  return (
    <View aria-hidden style={styles.legend}>
      {(hasRange ? [...items, RANGE_LEGEND_ITEM] : items).map(({ labelKey, color, path }) => (
        <View key={labelKey} style={styles.item}>
          <Svg width={14} height={14} viewBox="-7 -7 14 14">
            <Path d={path} fill={color} />
          </Svg>
          <AppText variant="micro" color={colors.textSecondary}>
            {translate(labelKey)}
          </AppText>
        </View>
      ))}
    </View>
  );
}
