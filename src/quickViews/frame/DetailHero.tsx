import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/AppText/AppText';
import { Card } from '../../components/Card/Card';
import { useIsNarrowLayout, useIsStackedLayout } from '../../hooks/useScaledWidth';
import { colors } from '../../styles/tokens';
import { styles } from './DetailHero.styles';

/** A word or a phrase, which would not fit at the size of a number. */
const PHRASE_PATTERN = /.{8}|[a-zäö]{5}/i;
const SINGLE_LINE_PROPS = { numberOfLines: 1, adjustsFontSizeToFit: true };
/** Gives an empty line its height. */
const NO_BREAK_SPACE = '\u00A0';

interface DetailHeroProps {
  /** When or where the value applies. */
  caption: string;
  /** `caption` with abbreviations and units spelled out. */
  spokenCaption?: string;
  value: string;
  unit?: string;
  /** `value` and `unit` spelled out. */
  spokenValue?: string;
  /** With an array, each item and the caption take exactly one line, so that scrubbing cannot change the height. */
  description: string | readonly string[];
  /** A picture at the right, at most 96 pt wide. Large text takes its space. */
  picture?: ReactNode;
}

/** The gradient card at the top of a detail. */
export function DetailHero({
  caption,
  spokenCaption = caption,
  value,
  unit,
  spokenValue = `${value} ${unit ?? ''}`.trim(),
  description,
  picture,
}: DetailHeroProps) {
  const isNarrow = useIsNarrowLayout();
  const isStacked = useIsStackedLayout();
  const lines = [description].flat();
  const lineProps = typeof description === 'string' ? undefined : SINGLE_LINE_PROPS;
  return (
    <Card
      variant="main"
      accessible
      aria-label={`${spokenCaption}: ${spokenValue}. ${lines.filter(Boolean).join('. ')}`}
      style={styles.card}
    >
      <View style={styles.texts}>
        <AppText variant="label" weight="regular" color={colors.textOnGradient} {...lineProps}>
          {caption}
        </AppText>
        <AppText
          variant="hero"
          style={[isNarrow && styles.narrowValue, PHRASE_PATTERN.test(value) && styles.phrase]}
          {...lineProps}
        >
          {value}
          {unit !== undefined && <AppText variant="title" weight="medium">{` ${unit}`}</AppText>}
        </AppText>
        {lines.map((line, lineIndex) => (
          <AppText
            key={lineIndex}
            variant={isNarrow && lineProps ? 'caption' : 'label'}
            weight="medium"
            {...lineProps}
          >
            {line || NO_BREAK_SPACE}
          </AppText>
        ))}
      </View>
      {!isStacked && picture}
    </Card>
  );
}
