import { ScrollView, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../../styles/tokens';
import { styles } from './ScrollContent.styles';

/** A screen's scrolling column, with the screen margin, the gap between cards and the bottom safe area. */
export function ScrollContent({ contentContainerStyle, ...scrollViewProps }: ScrollViewProps) {
  const { bottom } = useSafeAreaInsets();
  return (
    <ScrollView
      showsVerticalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom: bottom + spacing.lg }, contentContainerStyle]}
      {...scrollViewProps}
    />
  );
}
