import { colors } from '../../styles/tokens';
import type { LegendItem } from './Curve';

export const AREA_SWATCH_PATH = 'M-7,-5h14v10h-14z';

export const RANGE_LEGEND_ITEM: LegendItem = {
  labelKey: 'curves.sourceRange',
  color: colors.band,
  path: AREA_SWATCH_PATH,
};

export const CONSENSUS_LEGEND_ITEM: LegendItem = {
  labelKey: 'weather.consensus',
  color: colors.consensus,
  path: 'M-7,-1.5h14v3h-14z',
};
