import { useWindowDimensions } from 'react-native';

/** The screen width in points of unscaled text: 390 pt at 200 % text size gives 195. */
export function useScaledWidth(): number {
  const { width, fontScale } = useWindowDimensions();
  return width / Math.max(1, fontScale);
}

/** True when text is so large for the screen that side-by-side values must stack. */
export function useIsStackedLayout(): boolean {
  return useScaledWidth() < 290;
}
