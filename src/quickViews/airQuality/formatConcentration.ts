import type { Localizer } from '../../localization/localizer';
import { MISSING_VALUE } from '../../localization/quantityFormatters';

export function formatConcentration(concentration: number | null, { translate, formatNumber }: Localizer) {
  if (concentration === null) return { value: MISSING_VALUE, spokenValue: translate('common.noData') };
  return {
    value: `${formatNumber(concentration)} µg/m³`,
    spokenValue: translate('airQuality.spokenConcentration', { count: Math.round(concentration) }),
  };
}
