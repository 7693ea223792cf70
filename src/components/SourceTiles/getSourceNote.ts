import type { SourceState } from '../../domain/sourceState';
import type { Translate } from '../../localization/translator';

/** Why a source is not in the consensus, or undefined when it is. */
export function getSourceNote({ status, isEnabled }: SourceState, translate: Translate): string | undefined {
  if (status === 'unavailable') return translate('weather.sourceStatus.unavailable');
  if (!isEnabled) return translate('weather.sourceStatus.disabled');
  return status === 'error' || status === 'loading' ? translate(`weather.sourceStatus.${status}`) : undefined;
}
