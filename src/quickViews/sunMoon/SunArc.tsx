import { useId, useState } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import { layoutTimeTicks } from '../../components/TimeChart/chartGeometry';
import { ChartLabel } from '../../components/TimeChart/ChartLabel';
import { clamp, isPresent } from '../../domain/numbers';
import { getLightRange, getSunAltitudeDeg, LIGHT_LEVELS, type Observer, type SunDay } from '../../domain/sun';
import { useLocalizer } from '../../hooks/useLocalizer';
import { colors } from '../../styles/tokens';
import { buildArcPath, createArcScales } from './arcGeometry';
import { PolarNightSky } from './PolarNightSky';
import { skyColors } from './skyColors';
import { styles } from './SunArc.styles';
import { formatEventTime } from './sunMoonText';

const BAND_HEIGHT = 8;
const HALO_RADIUS = 11;
/** Room for the part of the night marker that is under the band. */
const BOTTOM_INSET = 3;

interface SunArcProps {
  observer: Observer;
  day: SunDay;
  now: number;
  /** The height of the drawing; the time labels add 16. */
  height: number;
}

/** The sun's altitude over a band of night, twilight and daylight. Polar night has stars and a noon glow. */
export function SunArc({ observer, day, now, height }: SunArcProps) {
  const localizer = useLocalizer();
  const { translate } = localizer;
  const [width, setWidth] = useState(0);
  const gradientId = useId();
  const horizonY = height - BAND_HEIGHT - BOTTOM_INSET;
  const daylight = getLightRange(day, 'daylight');
  const scales = createArcScales(day, width, horizonY, HALO_RADIUS);
  const { getX, getY } = scales;
  const arcPath = daylight ? buildArcPath(observer, daylight, scales) : '';

  const { start: sunrise, end: sunset } = day.periods.daylight ?? {};
  const isSunUp = daylight !== null && now >= (sunrise ?? -Infinity) && now < (sunset ?? Infinity);
  const markerX = clamp(getX(now), HALO_RADIUS, width - HALO_RADIUS);
  const sunY = getY(getSunAltitudeDeg(observer, now));

  // The labels are sunrise and sunset, in polar night the ends of civil twilight, and otherwise solar noon.
  const { start, end } = day.periods.daylight ?? day.periods.civil ?? {};
  const eventTimes = [start, end].filter(isPresent);
  const ticks = (eventTimes.length > 0 ? eventTimes : [day.solarNoon]).map((time) => ({
    time,
    label: formatEventTime(time, localizer),
  }));
  const subject = eventTimes.length === 0 ? 'solarNoon' : daylight ? 'sunUp' : 'twilight';

  return (
    <View
      accessible
      role="img"
      aria-label={`${translate(`sunMoon.${subject}`)} ${ticks.map((tick) => tick.label).join('–')}`}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      <Svg width={width} height={height}>
        <Defs>
          <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor={colors.sun} stopOpacity={0.32} />
            <Stop offset={1} stopColor={colors.sun} stopOpacity={0.06} />
          </LinearGradient>
        </Defs>
        {daylight ? (
          <>
            <Path d={`${arcPath}V${horizonY}H${getX(daylight.start)}Z`} fill={`url(#${gradientId})`} />
            <Path d={arcPath} fill="none" stroke={colors.sun} strokeWidth={2} />
          </>
        ) : (
          <PolarNightSky
            width={width}
            height={horizonY}
            glowColor={day.periods.civil ? skyColors.civil : skyColors.nautical}
          />
        )}
        <Rect y={horizonY} width={width} height={BAND_HEIGHT} fill={skyColors.night} />
        {LIGHT_LEVELS.map((level) => {
          const lightRange = getLightRange(day, level);
          return (
            lightRange && (
              <Rect
                key={level}
                x={getX(lightRange.start)}
                y={horizonY}
                width={getX(lightRange.end) - getX(lightRange.start)}
                height={BAND_HEIGHT}
                fill={skyColors[level]}
              />
            )
          );
        })}
        {isSunUp ? (
          <>
            <Circle cx={markerX} cy={sunY} r={HALO_RADIUS} fill={colors.sun} opacity={0.25} />
            <Circle cx={markerX} cy={sunY} r={6.5} fill={colors.sun} />
          </>
        ) : (
          <Circle
            cx={markerX}
            cy={horizonY + BAND_HEIGHT / 2}
            r={5.5}
            fill={colors.surface}
            stroke={colors.sun}
            strokeWidth={2}
          />
        )}
      </Svg>
      <View style={styles.labels}>
        {layoutTimeTicks(ticks, scales, width).map(({ time, label, left, width: labelWidth }) => (
          <ChartLabel key={time} align="center" style={[styles.label, { left, width: labelWidth + 16 }]}>
            {label}
          </ChartLabel>
        ))}
      </View>
    </View>
  );
}
