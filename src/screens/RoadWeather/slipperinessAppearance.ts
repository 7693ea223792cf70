import Car from 'lucide-react-native/icons/car';
import Minus from 'lucide-react-native/icons/minus';
import OctagonAlert from 'lucide-react-native/icons/octagon-alert';
import Snowflake from 'lucide-react-native/icons/snowflake';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { colors } from '../../styles/tokens';

/** `unknown` is neutral, so that missing data never looks safe. `priority` orders overlapping markers. */
export const SLIPPERINESS_APPEARANCE = {
  verySlippery: { icon: OctagonAlert, color: colors.level.poor, priority: 5 },
  slippery: { icon: Snowflake, color: colors.level.elevated, priority: 4 },
  possible: { icon: TriangleAlert, color: colors.level.moderate, priority: 3 },
  none: { icon: Car, color: colors.level.good, priority: 2 },
  unknown: { icon: Minus, color: colors.textSecondary, priority: 1 },
};
