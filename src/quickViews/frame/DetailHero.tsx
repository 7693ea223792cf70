import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/AppText/AppText';
import { Card } from '../../components/Card/Card';
import { colors } from '../../styles/tokens';
import { styles } from './DetailHero.styles';

/** A longer value is a word or a phrase, which would not fit at the size of a number. */
const MAX_LARGE_VALUE_LENGTH = 7;

interface DetailHeroProps {
  /** When or where the value applies. */
  caption: string;
  value: string;
  unit?: string;
  /** `value` and `unit` spelled out. */
  spokenValue?: string;
  description: string;
  /** A picture at the right, at most 96 pt wide. */
  picture?: ReactNode;
}

/** The gradient card at the top of a detail. */
export function DetailHero({
  caption,
  value,
  unit,
  spokenValue = `${value} ${unit ?? ''}`.trim(),
  description,
  picture,
}: DetailHeroProps) {
  return (
    <Card
      variant="main"
      accessible
      aria-label={`${caption}: ${spokenValue}. ${description}`}
      style={styles.card}
    >
      <View style={styles.texts}>
        <AppText variant="label" weight="regular" color={colors.textOnGradient}>
          {caption}
        </AppText>
        <AppText variant="hero" style={value.length > MAX_LARGE_VALUE_LENGTH && styles.phrase}>
          {value}
          {unit !== undefined && <AppText variant="title" weight="medium">{` ${unit}`}</AppText>}
        </AppText>
        <AppText variant="label">{description}</AppText>
      </View>
      {picture}
    </Card>
  );
}
