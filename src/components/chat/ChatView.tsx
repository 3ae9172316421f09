import { useRef, type ReactNode } from 'react';
import { View, type ScrollView } from 'react-native';
import { ScreenScroll } from '@/components/shell/Screen';
import { ErrorNotice, Notice } from '@/components/ui';
import { OFFLINE_MESSAGE } from '@/constants/messages';
import { GUTTER } from '@/constants/theme';
import type { Chat } from '@/lib/hooks/use-chat';
import { useIsOnline } from '@/lib/hooks/use-is-online';
import { ExchangeView, PendingBubble, type ChatExchange } from './ChatBubble';
import { ChatComposer } from './ChatComposer';

interface ChatViewProps {
  chat: Chat;
  introduction: ReactNode;
  exchanges: ChatExchange[];
  inputLabel: string;
  /** Pinned above the input. */
  accessory?: ReactNode;
}

/** A conversation that scrolls to its newest question, so a long reply is read from its start. */
export function ChatView({ chat, introduction, exchanges, inputLabel, accessory }: ChatViewProps) {
  const scrollViewRef = useRef<ScrollView>(null);
  const exchangeOffsetsRef = useRef<number[]>([]);
  const isOnline = useIsOnline();
  const visibleExchanges =
    chat.pendingText === null
      ? exchanges
      : [...exchanges, { question: chat.pendingText, reply: <PendingBubble /> }];

  function scrollToNewestQuestion(): void {
    const offset = exchangeOffsetsRef.current[visibleExchanges.length - 1];
    if (offset) scrollViewRef.current?.scrollTo({ y: offset - GUTTER / 2, animated: false });
  }

  return (
    <>
      <ScreenScroll
        ref={scrollViewRef}
        tabIndex={0}
        onContentSizeChange={scrollToNewestQuestion}
        onLayout={scrollToNewestQuestion}
      >
        {introduction}
        {visibleExchanges.map((exchange, index) => (
          <ExchangeView
            key={index}
            {...exchange}
            onLayout={({ nativeEvent }) => {
              exchangeOffsetsRef.current[index] = nativeEvent.layout.y;
              scrollToNewestQuestion();
            }}
          />
        ))}
      </ScreenScroll>
      <View className="gap-2 border-t border-line py-2.5">
        {accessory}
        <View className="gap-2 px-gutter">
          {isOnline ? (
            <ErrorNotice error={chat.error} />
          ) : (
            <Notice tone="warning" message={OFFLINE_MESSAGE} />
          )}
          <ChatComposer
            label={inputLabel}
            value={chat.draft}
            canSend={chat.draft.trim() !== '' && chat.pendingText === null}
            onChangeText={chat.setDraft}
            onSend={chat.sendDraft}
          />
        </View>
      </View>
    </>
  );
}
