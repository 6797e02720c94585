import { View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { PrivateTextInput } from '../../../components/PrivateTextInput';
import { getText } from '../../../i18n/text';

interface SearchFieldProps {
  query: string;
  onChange(query: string): void;
  onFocus(): void;
}

export function SearchField({
  query,
  onChange,
  onFocus,
}: SearchFieldProps): React.JSX.Element {
  return (
    <View className="mx-4 mt-3 flex-row items-center gap-2 rounded-xl bg-control pl-3">
      <Icon name="search" color="muted" size={18} />
      <PrivateTextInput
        role="searchbox"
        aria-label={getText('home.search')}
        placeholder={getText('home.search')}
        enterKeyHint="search"
        autoCapitalize="none"
        autoCorrect={false}
        value={query}
        onChangeText={onChange}
        onFocus={onFocus}
        className="flex-1"
      />
      {query !== '' && (
        <IconButton
          icon="close"
          color="muted"
          label={getText('home.search.clear')}
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
}
