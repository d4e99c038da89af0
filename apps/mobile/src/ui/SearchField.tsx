import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';

import { IconButton } from './IconButton.tsx';
import { TextField } from './TextField.tsx';

interface SearchFieldProps {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ label, value, onChangeText }: SearchFieldProps): ReactNode {
  const clearButton = value !== '' && (
    <IconButton icon={X} label="Clear search" variant="plain" onPress={() => onChangeText('')} />
  );

  return (
    <TextField
      label={label}
      isLabelHidden
      placeholder={label}
      icon={Search}
      accessory={clearButton}
      value={value}
      onChangeText={onChangeText}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
    />
  );
}
