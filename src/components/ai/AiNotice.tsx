import { AI_NOTICE, type AnswerSource } from '@plinth/domain/ai/notice';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import { View } from 'react-native';
import { Icon, Text } from '@/components/ui';

const SOURCE_LABELS: Record<AnswerSource, string> = {
  library: "From Plinth's library",
  'language-model': "From Plinth's library, with a language model",
};

/** Accompanies every AI output. */
export function AiNotice({ source }: { source?: AnswerSource }) {
  return (
    <View className="flex-row items-center gap-2.5 px-1">
      <Icon icon={GraduationCap} color="muted" size={18} />
      <View className="flex-1">
        <Text variant="caption">{AI_NOTICE}</Text>
        {source && (
          <Text variant="caption" color="muted">
            {SOURCE_LABELS[source]}
          </Text>
        )}
      </View>
    </View>
  );
}
