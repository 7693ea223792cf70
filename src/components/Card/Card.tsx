import { LinearGradient } from 'expo-linear-gradient';
import { View, type ViewProps } from 'react-native';

import { colors } from '../../styles/tokens';
import { styles } from './Card.styles';

interface CardProps extends ViewProps {
  /** `main` has the gradient; a screen has at most one. */
  variant?: 'surface' | 'main';
}

export function Card({ variant = 'surface', style, ...viewProps }: CardProps) {
  return variant === 'main' ? (
    <LinearGradient
      colors={colors.gradient}
      // On iOS the gradient is a native view, and only React Native's View translates `aria-label`.
      accessibilityLabel={viewProps['aria-label']}
      style={[styles.main, style]}
      {...viewProps}
    />
  ) : (
    <View style={[styles.surface, style]} {...viewProps} />
  );
}
