import { colors } from '../../styles/tokens';

export const skyColors = {
  night: '#0F0E2E',
  astronomical: '#35329A',
  nautical: '#5A54D8',
  civil: '#C486DC',
  daylight: colors.sun,
  moon: '#EEF0FF',
  moonShadow: '#3B3880',
} as const;
