import { StyleSheet } from 'react-native';

import { colors, fonts, textVariants } from '../../styles/tokens';

export const styles = StyleSheet.create({
  input: {
    minHeight: 48,
    color: colors.text,
    fontFamily: fonts.regular,
    fontSize: textVariants.body.fontSize,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
