import { widgets } from '../../localization/strings/widgets';
import { colors } from '../../styles/tokens';
import type { TimelineEntry, WidgetHour } from '../TimelineEntry';

// The native build evaluates this file without any package, to embed INITIAL_LAYOUT_PROPS.

export interface LayoutHour<Image> extends WidgetHour {
  image: Image;
  agreementColor: string;
  filledBarCount: number;
}

/** A layout runs in a separate runtime without imports, so its colors arrive as props. */
export const LAYOUT_COLORS = {
  gradientTop: colors.gradient[0],
  gradientBottom: colors.gradient[1],
  badge: colors.surface,
  emptyBar: colors.outline,
  text: colors.text,
  secondaryText: colors.textOnGradient,
  warning: colors.warning,
};

export interface LayoutProps<Image> {
  entry: TimelineEntry<LayoutHour<Image>>;
  colors: typeof LAYOUT_COLORS;
  /** Absent before the app's first launch, when the build variant's URL scheme is not known. */
  url?: string;
}

export const INITIAL_LAYOUT_PROPS: LayoutProps<never> = {
  entry: { kind: 'message', time: 0, path: '/', title: widgets.en.appName, message: widgets.en.noPlace },
  colors: LAYOUT_COLORS,
};
