import { router } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLocalizer } from '../../hooks/useLocalizer';
import { colors } from '../../styles/tokens';
import { AppText } from '../AppText/AppText';
import { IconButton } from '../IconButton/IconButton';
import { styles } from './Screen.styles';

interface ScreenProps {
  title: string;
  subtitle?: string;
  headerAction?: ReactNode;
  children: ReactNode;
}

function goBack() {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

/** A stack screen's header and top safe area. The content keeps clear of the bottom one; ScrollContent does. */
export function Screen({ title, subtitle, headerAction, children }: ScreenProps) {
  const { translate } = useLocalizer();
  const { top } = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingTop: top }]}>
      <View style={styles.header}>
        <IconButton icon={ChevronLeft} label={translate('common.back')} onPress={goBack} />
        <View style={styles.titles}>
          <AppText role="heading" variant="title" numberOfLines={2}>
            {title}
          </AppText>
          {subtitle !== undefined && (
            <AppText variant="caption" color={colors.textSecondary} numberOfLines={2}>
              {subtitle}
            </AppText>
          )}
        </View>
        {headerAction}
      </View>
      {children}
    </View>
  );
}
