import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';

import { IconButton } from '../../components/IconButton/IconButton';
import { useLocalizer } from '../../hooks/useLocalizer';
import { colors } from '../../styles/tokens';
import { styles } from './SearchField.styles';
import { TextField } from './TextField';

interface SearchFieldProps {
  text: string;
  onChangeText: (text: string) => void;
  autoFocus: boolean;
}

export function SearchField({ text, onChangeText, autoFocus }: SearchFieldProps) {
  const { translate } = useLocalizer();
  return (
    <View style={styles.field}>
      <Search size={20} color={colors.textSecondary} />
      <TextField
        label={translate('places.search.label')}
        value={text}
        onChangeText={onChangeText}
        autoFocus={autoFocus}
        autoCapitalize="words"
        enterKeyHint="search"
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
