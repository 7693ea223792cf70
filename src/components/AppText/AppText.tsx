import { Text, type TextProps } from 'react-native';

import { bindUnitsToNumbers } from '../../localization/bindUnitsToNumbers';
import { colors, fonts, textVariants } from '../../styles/tokens';

export interface AppTextProps extends TextProps {
  variant?: keyof typeof textVariants;
  weight?: keyof typeof fonts;
  color?: string;
  align?: 'center' | 'right';
}

export function AppText({
  variant = 'body',
  weight,
  color = colors.text,
  align,
  style,
  children,
  ...textProps
}: AppTextProps) {
  const { fontSize, lineHeight, maxScale, weight: defaultWeight } = textVariants[variant];
  return (
    <Text
      maxFontSizeMultiplier={maxScale}
      style={[
        { fontSize, lineHeight, color, fontFamily: fonts[weight ?? defaultWeight], textAlign: align },
        style,
      ]}
      {...textProps}
    >
      {typeof children === 'string' ? bindUnitsToNumbers(children) : children}
    </Text>
  );
}
