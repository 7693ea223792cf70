import { TextInput, type TextInputProps } from 'react-native';

import { colors, textVariants } from '../../styles/tokens';
import { styles } from './TextField.styles';

/** An input for a place name. `label` is also the placeholder. */
export function TextField({ label, style, ...inputProps }: TextInputProps & { label: string }) {
  return (
    <TextInput
      aria-label={label}
      placeholder={label}
      placeholderTextColor={colors.textSecondary}
      autoCorrect={false}
      autoComplete="off"
      keyboardAppearance="dark"
      selectionColor={colors.accentLight}
      maxFontSizeMultiplier={textVariants.body.maxScale}
      style={[styles.input, style]}
      {...inputProps}
    />
  );
}
