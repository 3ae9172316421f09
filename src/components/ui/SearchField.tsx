import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { BareInput, type InputProps } from './TextField';

interface SearchFieldProps extends InputProps {
  label: string;
  value: string;
  onChangeText(text: string): void;
}

export function SearchField({ label, className = '', ...props }: SearchFieldProps) {
  return (
    <View
      className={`flex-row items-center rounded-md border border-line-strong bg-surface pl-3 ${className}`}
    >
      <Icon icon={Search} color="muted" size={18} />
      <BareInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        className="min-h-11 px-2"
        {...props}
      />
      {props.value !== '' && (
        <IconButton icon={X} label="Clear" color="muted" onPress={() => props.onChangeText('')} />
      )}
    </View>
  );
}
