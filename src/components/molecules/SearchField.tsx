import Search from 'lucide-react-native/icons/search';
import Cross from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { IconButton } from '../atoms/IconButton';
import { TextField } from './TextField';

interface SearchFieldProps {
  label: string;
  value: string;
  onChangeText(text: string): void;
}

export function SearchField({ label, value, onChangeText }: SearchFieldProps): ReactElement {
  return (
    <TextField
      pill
      icon={Search}
      label={label}
      value={value}
      onChangeText={onChangeText}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      trailing={
        value !== '' && (
          <IconButton
            icon={Cross}
            label="Clear search"
            color="muted"
            onPress={() => onChangeText('')}
          />
        )
      }
    />
  );
}
