import type { CaseChatReply } from '@plinth/domain/case-chat/case-chat';
import { getItemKey } from '@plinth/domain/content/vocabulary';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Pressable, View } from 'react-native';
import { AiNotice } from '@/components/ai/AiNotice';
import { ReplyBubble } from '@/components/chat/ChatBubble';
import { Icon, Text } from '@/components/ui';
import { getItemHref } from '@/lib/navigation';

export const ASSISTANT_NAME = 'Plinth AI';

export function CaseReply({ reply: { text, links, source } }: { reply: CaseChatReply }) {
  return (
    <View className="gap-2">
      <ReplyBubble sender={ASSISTANT_NAME} text={text}>
        {links.map((link) => (
          <Pressable
            key={getItemKey(link)}
            role="link"
            onPress={() => router.navigate(getItemHref(link))}
            className="mt-1 min-h-11 flex-row items-center justify-between gap-2 rounded-md bg-accent-soft px-3 py-1.5 active:opacity-70"
          >
            <Text variant="label" color="accent" className="shrink">
              {link.title}
            </Text>
            <Icon icon={ChevronRight} color="accent" size={16} />
          </Pressable>
        ))}
      </ReplyBubble>
      <AiNotice source={source} />
    </View>
  );
}
