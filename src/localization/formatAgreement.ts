import type { ConsensusPoint } from '../domain/forecast';
import type { Translate } from './translator';

/** "High agreement" or, in the short form, "High". One source alone reads "Single source". */
export function formatAgreement(
  { agreement, sourceCount }: Pick<ConsensusPoint, 'agreement' | 'sourceCount'>,
  translate: Translate,
  form: 'agreement' | 'shortAgreement' = 'agreement',
): string {
  return translate(`weather.${form}.${sourceCount === 1 ? 'single' : agreement}`);
}
