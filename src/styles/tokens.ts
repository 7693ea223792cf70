export const colors = {
  background: '#15143C',
  surface: '#24225E',
  surfaceRaised: '#302D78',
  /** A darker area inside the gradient or a surface. */
  inset: 'rgba(21, 20, 60, 0.42)',
  divider: 'rgba(255, 255, 255, 0.09)',
  outline: 'rgba(255, 255, 255, 0.28)',
  accent: '#5F4BF2',
  accentLight: '#8F80FF',
  /** Only for the one main element of a screen. */
  gradient: ['#5F4BF2', '#3420C8'],
  inverseSurface: '#EAEAF3',
  warningSurface: '#3A3040',
  text: '#FFFFFF',
  textSecondary: '#BDB8EC',
  textOnGradient: '#ECE9FF',
  textInverse: '#15143C',
  link: '#B7ACFF',
  consensus: '#FFFFFF',
  source: { fmi: '#62D4FF', metno: '#FF9ED8', openmeteo: '#E9F27A' },
  agreement: { high: '#5BE3A6', moderate: '#FFC857', low: '#FF8F85' },
  /** Risk and quality scales, from harmless to worst. */
  level: {
    good: '#5BE3A6',
    fair: '#B5E66B',
    moderate: '#FFC857',
    elevated: '#FFA864',
    poor: '#FF8F85',
    severe: '#DD9BFF',
  },
  warning: '#FFC857',
  /** FMI's warning levels are named after colors, so these are purer than those of `level`. */
  warningLevel: { yellow: '#FFE15A', orange: '#FFA348', red: '#FF7373' },
  precipitation: '#8CCBFF',
  sun: '#FFD37A',
  band: 'rgba(143, 128, 255, 0.3)',
  night: 'rgba(10, 9, 36, 0.32)',
  destructive: '#C93B45',
  /** Dims the screen behind a sheet. */
  backdrop: 'rgba(6, 5, 26, 0.72)',
  map: {
    sea: '#0F2150',
    neighbour: '#2A2966',
    coastline: 'rgba(183, 172, 255, 0.55)',
    range: 'rgba(143, 128, 255, 0.1)',
    labelBackground: 'rgba(21, 20, 60, 0.78)',
  },
} as const;

export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radius = { main: 26, card: 22, inset: 14, small: 8, full: 999 } as const;

export const fonts = {
  regular: 'DMSans_400Regular',
  medium: 'DMSans_500Medium',
  bold: 'DMSans_700Bold',
} as const;

/** `maxScale` limits the system text size only where the text is already large. */
export const textVariants = {
  display: { fontSize: 64, lineHeight: 72, weight: 'medium', maxScale: 1.15 },
  hero: { fontSize: 48, lineHeight: 56, weight: 'medium', maxScale: 1.25 },
  title: { fontSize: 20, lineHeight: 26, weight: 'bold', maxScale: 1.7 },
  heading: { fontSize: 18, lineHeight: 24, weight: 'bold', maxScale: 1.8 },
  body: { fontSize: 16, lineHeight: 22, weight: 'regular', maxScale: 2 },
  label: { fontSize: 15, lineHeight: 20, weight: 'medium', maxScale: 2 },
  caption: { fontSize: 13, lineHeight: 18, weight: 'regular', maxScale: 2 },
  footnote: { fontSize: 12, lineHeight: 16, weight: 'regular', maxScale: 2 },
  micro: { fontSize: 11, lineHeight: 14, weight: 'regular', maxScale: 2 },
} as const;

export const MIN_TOUCH_SIZE = 44;
