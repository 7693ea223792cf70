import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { AppText } from '../../components/AppText/AppText';
import { useLocalizer } from '../../hooks/useLocalizer';
import { colors } from '../../styles/tokens';
import type { LegendItem } from './Curve';
import { styles } from './CurveLegend.styles';

/** The source rows are the legend of the thin lines. */
export function CurveLegend({ items }: { items: readonly LegendItem[] }) {
  const { translate } = useLocalizer();
  return (
    <View aria-hidden style={styles.legend}>
      {items.map(({ labelKey, color, path }) => (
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
