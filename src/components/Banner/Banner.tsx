import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { useIsStackedLayout } from '../../hooks/useScaledWidth';
import { colors } from '../../styles/tokens';
import { AppText } from '../AppText/AppText';
import { Touchable } from '../Touchable/Touchable';
import { styles } from './Banner.styles';

interface BannerProps {
  icon: LucideIcon;
  message: string;
  action?: { label: string; onPress: () => void };
}

export function Banner({ icon: Icon, message, action }: BannerProps) {
  const isStacked = useIsStackedLayout();
  return (
    <View style={styles.banner}>
      <Icon size={18} color={colors.warning} />
      <AppText role="alert" variant="caption" weight="medium" style={styles.message}>
        {message}
      </AppText>
      {action && (
        <Touchable onPress={action.onPress} style={[styles.action, isStacked && styles.stackedAction]}>
          <AppText variant="caption" weight="bold" color={colors.warning} align="right">
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}
