import type { PropsWithChildren, ReactNode } from 'react';
import { ActivityIndicator, View, type ViewProps } from 'react-native';
import { Text } from '@/components/ui';
import { usePalette } from '@/lib/theme/ThemeScope';

export interface ChatExchange {
  question: string;
  reply: ReactNode;
}

export function ExchangeView({
  question,
  reply,
  onLayout,
}: ChatExchange & Pick<ViewProps, 'onLayout'>) {
  return (
    <View className="gap-2.5" onLayout={onLayout}>
      <View
        testID="user-message"
        className="max-w-[86%] self-end rounded-lg rounded-br-sm bg-accent px-3.5 py-2.5"
      >
        <Text color="onAccent">{question}</Text>
      </View>
      {reply}
    </View>
  );
}

interface ReplyBubbleProps extends PropsWithChildren {
  sender: string;
  text: string;
}

/** `children` follow the text, for example links. */
export function ReplyBubble({ sender, text, children }: ReplyBubbleProps) {
  return (
    <View className="max-w-[92%] gap-1 self-start rounded-lg rounded-bl-sm border border-line bg-surface px-3.5 py-2.5">
      <Text variant="caption" color="info">
        {sender}
      </Text>
      <Text testID="reply-message">{text}</Text>
      {children}
    </View>
  );
}

export function PendingBubble() {
  return (
    <View className="self-start rounded-lg rounded-bl-sm border border-line bg-surface px-5 py-3">
      <ActivityIndicator
        accessible
        accessibilityLabel="Waiting for the reply"
        color={usePalette().accent}
      />
    </View>
  );
}
