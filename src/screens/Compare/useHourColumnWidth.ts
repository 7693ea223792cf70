import { useTextScale } from '../../hooks/useScaledWidth';

const HOUR_COLUMN_WIDTH = 44;

export function useHourColumnWidth(): number {
  return HOUR_COLUMN_WIDTH * useTextScale();
}
