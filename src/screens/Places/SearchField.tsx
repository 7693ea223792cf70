import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { TextInput, View } from 'react-native';

import { IconButton } from '../../components/IconButton/IconButton';
import { useLocalizer } from '../../hooks/useLocalizer';
import { colors, textVariants } from '../../styles/tokens';
import { styles } from './SearchField.styles';

interface SearchFieldProps {
  text: string;
  onChangeText: (text: string) => void;
  autoFocus: boolean;
}

export function SearchField({ text, onChangeText, autoFocus }: SearchFieldProps) {
  const { translate } = useLocalizer();
  const label = translate('places.search.label');
  return (
    <View style={styles.field}>
      <Search size={20} color={colors.textSecondary} />
      <TextInput
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.textSecondary}
        value={text}
        onChangeText={onChangeText}
        autoFocus={autoFocus}
        autoCorrect={false}
        autoComplete="off"
        autoCapitalize="words"
        enterKeyHint="search"
        keyboardAppearance="dark"
        selectionColor={colors.accentLight}
        maxFontSizeMultiplier={textVariants.body.maxScale}
        style={styles.input}
      />
      {text !== '' && (
        <IconButton
          icon={X}
          label={translate('places.search.clear')}
          color={colors.textSecondary}
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}
