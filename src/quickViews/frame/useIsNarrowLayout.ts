import { useScaledWidth } from '../../hooks/useScaledWidth';

/** True on a small phone or with large text, where the frame uses smaller type to keep its rows on one line. */
export function useIsNarrowLayout(): boolean {
  return useScaledWidth() < 360;
}
