import { LinearGradient } from 'expo-linear-gradient';
import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { colors } from '../../styles/tokens';
import { AppText } from '../AppText/AppText';
import { Touchable } from '../Touchable/Touchable';
import { styles } from './Button.styles';

interface ButtonProps {
  label: string;
  onPress: () => void;
  icon?: LucideIcon;
  variant?: 'primary' | 'secondary' | 'compact';
  isBusy?: boolean;
}

export function Button({ label, onPress, icon: Icon, variant = 'primary', isBusy = false }: ButtonProps) {
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isBusy}
      onPress={onPress}
      style={[styles.button, styles[variant]]}
    >
      {variant === 'primary' && <LinearGradient colors={colors.gradient} style={StyleSheet.absoluteFill} />}
      {isBusy ? (
        <ActivityIndicator color={colors.text} />
      ) : (
        Icon && <Icon size={20} color={colors.text} style={styles.icon} />
      )}
      <AppText
        variant={variant === 'compact' ? 'label' : 'body'}
        weight={variant === 'compact' ? 'medium' : 'bold'}
        align="center"
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}
