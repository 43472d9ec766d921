import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton } from './IconButton';
import { Input } from './Input';

interface SearchInputProps {
  label: string;
  value: string;
  onChange: (text: string) => void;
}

export function SearchInput({ label, value, onChange }: SearchInputProps): ReactNode {
  const clearButton = (
    <View className="-mr-3">
      <IconButton icon={X} label="Clear search" onPress={() => onChange('')} />
    </View>
  );
  return (
    <Input
      icon={Search}
      aria-label={label}
      placeholder={label}
      value={value}
      onChangeText={onChange}
      maxLength={100}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      trailing={value === '' ? null : clearButton}
    />
  );
}
