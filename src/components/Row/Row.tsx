import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useIsStackedLayout } from '../../hooks/useScaledWidth';
import { colors } from '../../styles/tokens';
import { AppText } from '../AppText/AppText';
import { Touchable } from '../Touchable/Touchable';
import { styles } from './Row.styles';

interface RowProps {
  title: string;
  subtitle?: string;
  /** An icon or a marker before the title. */
  leading?: ReactNode;
  value?: string;
  valueColor?: string;
  /** A control or a picture after the value. A pressable row without one shows a chevron. */
  trailing?: ReactNode;
  /** The whole row as one spoken sentence. Omit it when `trailing` is a control. */
  spokenLabel?: string;
  onPress?: () => void;
  isSelected?: boolean;
}

/** One row of a RowGroup. */
export function Row({
  title,
  subtitle,
  leading,
  value,
  valueColor,
  trailing,
  spokenLabel,
  onPress,
  isSelected,
}: RowProps) {
  const isStacked = useIsStackedLayout();
  const valueText = value !== undefined && (
    <AppText
      weight="bold"
      color={valueColor}
      align={isStacked ? undefined : 'right'}
      style={!isStacked && styles.value}
    >
      {value}
    </AppText>
  );
  const content = (
    <>
      {leading}
      <View style={styles.titles}>
        <AppText weight="medium">{title}</AppText>
        {!!subtitle && (
          <AppText variant="footnote" color={colors.textSecondary}>
            {subtitle}
          </AppText>
        )}
        {isStacked && valueText}
      </View>
      {!isStacked && valueText}
      {trailing ?? (onPress && <ChevronRight size={18} color={colors.textSecondary} />)}
    </>
  );

  return onPress ? (
    <Touchable aria-label={spokenLabel} aria-selected={isSelected} onPress={onPress} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View accessible={spokenLabel !== undefined} aria-label={spokenLabel} style={styles.row}>
      {content}
    </View>
  );
}
