import { scaleLinear } from 'd3-scale';
import { LinearGradient } from 'expo-linear-gradient';
import { useState } from 'react';
import { View } from 'react-native';

import { estimateLabelWidth } from '../../components/TimeChart/chartGeometry';
import { ChartLabel } from '../../components/TimeChart/ChartLabel';
import { computeFeelsLikeC, resolveDewPointC } from '../../domain/feelsLike';
import type { HourPoint } from '../../domain/forecast';
import { useLocalizer } from '../../hooks/useLocalizer';
import { colors } from '../../styles/tokens';
import { buildTemperatureStat } from '../temperatureChart';
import { TEMPERATURE_COLORS } from './comfort';
import { styles } from './TemperatureLine.styles';

/** Keeps a small difference from being magnified. */
const MIN_SPAN_C = 6;
/** Room for half of a label at each end. */
const END_INSET = 56;
const TRACK_COLORS = [colors.precipitation, colors.accentLight, colors.sun] as const;

/** The dew point, the air temperature and the feels-like temperature on one number line. */
export function TemperatureLine({ weather }: { weather: HourPoint }) {
  const localizer = useLocalizer();
  const [width, setWidth] = useState(0);
  const tempsC = {
    dewPoint: resolveDewPointC(weather),
    air: weather.tempC,
    feelsLike: computeFeelsLikeC(weather),
  };
  const lowestC = Math.min(...Object.values(tempsC));
  const highestC = Math.max(...Object.values(tempsC));
  const paddingC = Math.max(0, MIN_SPAN_C - (highestC - lowestC)) / 2;
  const getX = scaleLinear([lowestC - paddingC, highestC + paddingC], [END_INSET, width - END_INSET]);

  function buildMarker(key: keyof typeof tempsC) {
    const name = localizer.translate(key === 'feelsLike' ? 'feelsLike.title' : `feelsLike.${key}`);
    const { value, spokenValue } = buildTemperatureStat(name, tempsC[key], localizer);
    return {
      x: getX(tempsC[key]),
      color: TEMPERATURE_COLORS[key],
      label: `${name} ${value}`,
      spokenLabel: `${name} ${spokenValue}`,
    };
  }
  const feelsLike = buildMarker('feelsLike');
  const air = buildMarker('air');
  const dewPoint = buildMarker('dewPoint');
  // The dew point is never above the air temperature, so close labels move apart in a fixed order.
  const labelOverlap =
    (estimateLabelWidth(dewPoint.label) + estimateLabelWidth(air.label)) / 2 - (air.x - dewPoint.x);
  const labelShift = Math.max(0, labelOverlap) / 2;

  function renderSideMarker({ x, color, label }: typeof air, labelOffset: number) {
    return (
      <>
        <View style={[styles.dot, { left: x, backgroundColor: color }]} />
        <ChartLabel
          variant="footnote"
          align="center"
          color={color}
          style={[styles.label, { left: x + labelOffset }]}
        >
          {label}
        </ChartLabel>
      </>
    );
  }

  return (
    <View
      accessible
      role="img"
      aria-label={[feelsLike, air, dewPoint].map((marker) => marker.spokenLabel).join(', ')}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={styles.container}
    >
      <LinearGradient
        colors={TRACK_COLORS}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 0 }}
        style={styles.track}
      />
      {width > 0 && (
        <>
          <View
            style={[
              styles.difference,
              { left: Math.min(air.x, feelsLike.x), width: Math.abs(air.x - feelsLike.x) },
            ]}
          />
          <View style={[styles.dot, styles.feelsLikeDot, { left: feelsLike.x }]} />
          <ChartLabel
            isEmphasized
            variant="footnote"
            align="center"
            style={[styles.label, styles.feelsLikeLabel, { left: feelsLike.x }]}
          >
            {feelsLike.label}
          </ChartLabel>
          {renderSideMarker(dewPoint, -labelShift)}
          {renderSideMarker(air, labelShift)}
        </>
      )}
    </View>
  );
}
