import { useEffect, useState } from 'react';

import type { Coordinates } from '../../domain/coordinates';
import { getFrameTimes, RADAR_STEP_MS } from '../../domain/radar';
import { useRadarFrame } from './radarQueries';

const FRAME_DURATION_MS = 300;
const NEWEST_FRAME_DURATION_MS = 1500;

/** The selected frame of the last two hours. Playback waits for each frame and stops at one that fails. */
export function useRadarPlayback(center: Coordinates, newestTime: number) {
  // `null` follows the newest frame.
  const [chosenTime, setChosenTime] = useState<number | null>(null);
  const [isPlaying, setIsPlaying] = useState(false);

  const times = getFrameTimes(newestTime);
  const oldestTime = Math.min(...times);
  const selectedTime = Math.max(oldestTime, chosenTime ?? newestTime);
  const isNewest = selectedTime === newestTime;
  const nextTime = isNewest ? oldestTime : selectedTime + RADAR_STEP_MS;

  const frameQuery = useRadarFrame(center, selectedTime);
  const hasFailed = frameQuery.isLoadingError && !frameQuery.isFetching;
  const isLoaded = frameQuery.data?.time === selectedTime;
  if (hasFailed && isPlaying) setIsPlaying(false);
  // Loads one frame ahead.
  useRadarFrame(center, isPlaying ? nextTime : null);

  useEffect(() => {
    if (!isPlaying || !isLoaded) return;
    const durationMs = isNewest ? NEWEST_FRAME_DURATION_MS : FRAME_DURATION_MS;
    const timer = setTimeout(() => setChosenTime(nextTime), durationMs);
    return () => clearTimeout(timer);
  }, [isPlaying, isLoaded, isNewest, nextTime]);

  return {
    times,
    selectedTime,
    isPlaying,
    hasFailed,
    isLoading: !isLoaded && !hasFailed,
    /** While the selected frame loads, the one shown before it. */
    frame: frameQuery.data,
    retry: () => void frameQuery.refetch(),
    selectTime(time: number) {
      setIsPlaying(false);
      setChosenTime(time === newestTime ? null : time);
    },
    togglePlayback() {
      if (!isPlaying) setChosenTime(nextTime);
      setIsPlaying(!isPlaying);
    },
  };
}

export type RadarPlayback = ReturnType<typeof useRadarPlayback>;
