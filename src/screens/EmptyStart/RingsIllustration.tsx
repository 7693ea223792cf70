import { View } from 'react-native';
import Svg, { Circle, Defs, RadialGradient, Stop } from 'react-native-svg';

import { WeatherSymbolImage } from '../../components/WeatherSymbolImage/WeatherSymbolImage';
import { colors } from '../../styles/tokens';
import { styles } from './RingsIllustration.styles';

const RINGS = [
  { cx: 0, cy: -30, stroke: colors.source.fmi },
  { cx: -26, cy: 15, stroke: colors.source.metno },
  { cx: 26, cy: 15, stroke: colors.source.openmeteo },
];

/** The app's mark: one ring per source, with the weather where they overlap. */
export function RingsIllustration({ size }: { size: number }) {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="-150 -150 300 300">
        <Defs>
          <RadialGradient id="glow">
            <Stop offset={0} stopColor={colors.accent} stopOpacity={0.85} />
            <Stop offset={1} stopColor={colors.accent} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Circle r={150} fill="url(#glow)" />
        {RINGS.map((ring) => (
          <Circle key={ring.stroke} {...ring} r={97} fill="none" strokeWidth={2} />
        ))}
      </Svg>
      <View style={styles.symbol}>
        <WeatherSymbolImage symbol="partlyCloudy" isDaylight size={size * 0.38} />
      </View>
    </View>
  );
}
