import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { TYPE_SCALE } from '@/constants/theme';
import { usePalette } from '@/lib/theme/ThemeScope';
import { IconButton } from './IconButton';
import { Text } from './Text';

export type InputProps = TextInputProps & { ref?: Ref<TextInput> };

/** A themed text input without a frame or label. */
export function BareInput({ className = '', ...props }: InputProps) {
  const palette = usePalette();
  // No lineHeight: it misaligns a single-line input on iOS.
  const { fontFamily, fontSize } = TYPE_SCALE.body;
  return (
    <TextInput
      placeholderTextColor={palette.muted}
      className={`min-w-0 flex-1 web:outline-none ${className}`}
      style={{ fontFamily, fontSize, color: palette.ink }}
      {...props}
    />
  );
}

export interface TextFieldProps extends InputProps {
  label: string;
  hint?: string;
  error?: string;
}

export function TextField({
  label,
  hint,
  error,
  secureTextEntry,
  onBlur,
  ...props
}: TextFieldProps) {
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const idleBorder = isFocused ? 'border-accent' : 'border-line-strong';

  return (
    <View className="gap-1.5">
      <Text variant="label">{label}</Text>
      <View
        className={`flex-row items-center rounded-md bg-surface ${isFocused ? 'border-2' : 'border p-px'} ${error ? 'border-danger' : idleBorder}`}
      >
        <BareInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          secureTextEntry={secureTextEntry && !isRevealed}
          // The field grows with its text. iOS scrolls the page to the caret of a multiline input
          // only when that input cannot scroll.
          scrollEnabled={false}
          // The default blurs first, so the keyboard would close and reopen between two fields.
          submitBehavior={props.returnKeyType === 'next' ? 'submit' : undefined}
          textAlignVertical={props.multiline ? 'top' : 'center'}
          className={`px-3 py-2.5 ${props.multiline ? 'min-h-28' : 'min-h-11'}`}
          onFocus={() => setIsFocused(true)}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...props}
        />
        {secureTextEntry && (
          <IconButton
            icon={isRevealed ? EyeOff : Eye}
            label={isRevealed ? 'Hide characters' : 'Show characters'}
            color="muted"
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
      </View>
      {error || hint ? (
        <Text variant="small" color={error ? 'danger' : 'muted'} role={error ? 'alert' : undefined}>
          {error ?? hint}
        </Text>
      ) : null}
    </View>
  );
}
