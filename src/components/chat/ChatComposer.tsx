import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import { Pressable, View } from 'react-native';
import { BareInput, Icon } from '@/components/ui';

interface ChatComposerProps {
  label: string;
  value: string;
  canSend: boolean;
  onChangeText(text: string): void;
  onSend(): void;
}

export function ChatComposer({ label, value, canSend, onChangeText, onSend }: ChatComposerProps) {
  return (
    <View className="flex-row items-end gap-2">
      <View className="flex-1 flex-row rounded-md border border-line-strong bg-surface">
        <BareInput
          testID="chat-input"
          aria-label={label}
          placeholder={label}
          value={value}
          onChangeText={onChangeText}
          multiline
          returnKeyType="send"
          submitBehavior="submit"
          onSubmitEditing={() => canSend && onSend()}
          className="max-h-28 min-h-11 px-3 py-2.5"
        />
      </View>
      <Pressable
        role="button"
        aria-label="Send"
        disabled={!canSend}
        onPress={() => onSend()}
        className={`h-12 w-12 items-center justify-center rounded-md bg-accent active:opacity-70 ${canSend ? '' : 'opacity-40'}`}
      >
        <Icon icon={SendHorizontal} color="onAccent" />
      </Pressable>
    </View>
  );
}
