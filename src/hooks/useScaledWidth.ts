import { useWindowDimensions } from 'react-native';

/** The factor by which a box around text must grow. Smaller text does not shrink it. */
export function useTextScale(): number {
  return Math.max(1, useWindowDimensions().fontScale);
}

/** The screen width in points of unscaled text: 390 pt at 200 % text size gives 195. */
export function useScaledWidth(): number {
  return useWindowDimensions().width / useTextScale();
}

/** True on a small phone, or on a larger one with enlarged text. */
export function useIsNarrowLayout(): boolean {
  return useScaledWidth() < 372;
}

/** True when text is so large for the screen that side-by-side values must stack. */
export function useIsStackedLayout(): boolean {
  return useScaledWidth() < 290;
}
