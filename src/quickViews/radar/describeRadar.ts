import { isRadarOutdated } from '../../domain/radar';
import { MINUTE_MS } from '../../domain/time';
import type { Localizer } from '../../localization/localizer';

/** "10 min ago", "1 h 25 min ago" */
export function formatFrameAge(time: number, now: number, { translate }: Localizer): string {
  const totalMinutes = Math.max(1, Math.round((now - time) / MINUTE_MS));
  const values = { hours: Math.floor(totalMinutes / 60), minutes: totalMinutes % 60 };
  if (values.hours === 0) return translate('radar.age.minutes', values);
  return translate(values.minutes === 0 ? 'radar.age.hours' : 'radar.age.both', values);
}

export function describeNewestFrame(time: number, now: number, localizer: Localizer) {
  const { translate, formatTime, formatDayTime } = localizer;
  const isOutdated = isRadarOutdated(time, now);
  return {
    isOutdated,
    headline: isOutdated ? translate('radar.outdatedHeadline') : formatTime(time),
    sentence: isOutdated
      ? translate('radar.outdated', { time: formatDayTime(time, now) })
      : translate('radar.summary', { age: formatFrameAge(time, now, localizer) }),
  };
}
