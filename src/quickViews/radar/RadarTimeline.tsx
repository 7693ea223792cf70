import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { useState } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { AppText } from '../../components/AppText/AppText';
import { Card } from '../../components/Card/Card';
import { ChartLabel } from '../../components/TimeChart/ChartLabel';
import { ChartScrubber } from '../../components/TimeChart/ChartScrubber';
import { Touchable } from '../../components/Touchable/Touchable';
import { useLocalizer } from '../../hooks/useLocalizer';
import { useNow } from '../../hooks/useNow';
import { colors } from '../../styles/tokens';
import { formatFrameAge } from './describeRadar';
import { styles, TICK_WIDTH, TRACK_HEIGHT } from './RadarTimeline.styles';
import type { RadarPlayback } from './useRadarPlayback';

const FRAMES_PER_HOUR = 12;

/** Play and pause, the time of the image on the map, and the scrubber. */
export function RadarTimeline({ playback }: { playback: RadarPlayback }) {
  const { times, selectedTime, frame, isPlaying, isLoading } = playback;
  const localizer = useLocalizer();
  const { translate, formatTime, formatDayTime } = localizer;
  const now = useNow();
  const [trackWidth, setTrackWidth] = useState(0);

  const shownTime = frame?.time ?? selectedTime;
  const hourTimes = times.filter((_, index) => index % FRAMES_PER_HOUR === 0);
  const tickSpacing = (trackWidth - TICK_WIDTH) / (times.length - 1);
  const PlaybackIcon = isPlaying ? Pause : Play;

  return (
    <Card variant="main" style={styles.card}>
      <View style={styles.header}>
        <Touchable
          aria-label={translate(isPlaying ? 'radar.pause' : 'radar.play')}
          onPress={playback.togglePlayback}
          style={styles.playButton}
        >
          <PlaybackIcon size={20} color={colors.accent} fill={colors.accent} />
        </Touchable>
        <View accessible style={styles.texts}>
          <AppText testID="radar-frame-time" variant="title">
            {formatDayTime(shownTime, now)}
          </AppText>
          <AppText variant="caption" color={colors.textOnGradient}>
            {formatFrameAge(shownTime, now, localizer)}
          </AppText>
        </View>
        {isLoading && (
          <ActivityIndicator accessibilityLabel={translate('common.loading')} color={colors.text} />
        )}
      </View>
      <View onLayout={({ nativeEvent }) => setTrackWidth(nativeEvent.layout.width)} style={styles.track}>
        {times.map((time) => (
          <View
            key={time}
            style={[
              styles.tick,
              hourTimes.includes(time) && styles.labelledTick,
              time <= selectedTime && styles.elapsedTick,
            ]}
          />
        ))}
        <ChartScrubber
          spokenLabel={translate('radar.timeline')}
          scales={{
            getX: (time) => TICK_WIDTH / 2 + times.indexOf(time) * tickSpacing,
            getY: () => TRACK_HEIGHT / 2,
          }}
          cursor={{
            times,
            selectedIndex: times.indexOf(selectedTime),
            onSelect: (index) => playback.selectTime(times[index] ?? selectedTime),
            markers: [{ key: 'thumb', value: 0, element: <View style={styles.thumb} /> }],
            spokenValue: formatDayTime(selectedTime, now),
          }}
        />
      </View>
      <View aria-hidden style={styles.labels}>
        {hourTimes.map((time) => (
          <ChartLabel key={time} color={colors.textOnGradient}>
            {formatTime(time)}
          </ChartLabel>
        ))}
      </View>
    </Card>
  );
}
