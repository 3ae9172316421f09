import { getBlockStart } from '@plinth/domain/reader/anchor';
import { router } from 'expo-router';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { TopicLibraryLinks } from '@/components/library/TopicLibraryLinks';
import { NextTopicCard } from '@/components/summaries/NextTopicCard';
import { Button, Heading, IconTile, Text } from '@/components/ui';
import { useReader } from '@/lib/reader/reader-session';
import { useTypography } from './markdown/typography';

const RETURN_CONTROL_CLEARANCE = 72;

export function EndCard() {
  const { document, jumpToPosition } = useReader();
  const { styles } = useTypography();
  const { bottom } = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.block,
        { gap: 12, paddingTop: 28, paddingBottom: bottom + RETURN_CONTROL_CLEARANCE },
      ]}
    >
      <View className="gap-4 rounded-lg bg-page p-4">
        <View className="flex-row items-center gap-3">
          <IconTile icon={ListChecks} />
          <View className="flex-1">
            <Heading>Check what stuck</Heading>
            <Text variant="small" color="muted">
              Multiple choice, then true or false
            </Text>
          </View>
        </View>
        <Button
          label="Take the topic quiz"
          onPress={() => router.navigate(`/quiz/${document.id}`)}
        />
      </View>
      <NextTopicCard topicId={document.id} />
      <Button
        variant="plain"
        icon={ArrowUp}
        label="Read from the start"
        onPress={() => jumpToPosition(getBlockStart(0))}
      />
      <TopicLibraryLinks topicId={document.id} />
    </View>
  );
}
