import { deburr } from 'es-toolkit';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';

import { IconButton } from './IconButton';
import { TextField } from './TextField';

/** Whether `text` contains every word of `searchText`, ignoring case and accents. */
export function isSearchMatch(text: string, searchText: string): boolean {
  const normalizedText = deburr(text).toLowerCase();
  const words = deburr(searchText).toLowerCase().split(/\s+/);
  return words.every((word) => normalizedText.includes(word));
}

interface SearchFieldProps {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ label, value, onChangeText }: SearchFieldProps) {
  return (
    <TextField
      label={label}
      isLabelHidden
      placeholder={label}
      icon={Search}
      value={value}
      onChangeText={onChangeText}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      trailing={
        value !== '' && (
          <IconButton
            label="Clear search"
            icon={X}
            variant="plain"
            onPress={() => onChangeText('')}
          />
        )
      }
    />
  );
}
