import { countWords, estimateMinutes, listExamPoints } from '@plinth/domain/reader/document';
import Clock from 'lucide-react-native/icons/clock';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { Badge, Heading, Text } from '@/components/ui';
import { formatCount } from '@/lib/format';
import { useReader } from '@/lib/reader/reader-session';
import { useTypography } from './markdown/typography';

export function TitleBlock({ children }: PropsWithChildren) {
  const { title, subjectName, blocks } = useReader().document;
  const { getHeadingStyle } = useTypography();
  return (
    <View className="gap-2.5 border-b border-line pb-5 pt-4">
      <Text variant="overline" color="info">
        {subjectName}
      </Text>
      <Heading level={1} style={getHeadingStyle('title', title)}>
        {children}
      </Heading>
      <View className="flex-row flex-wrap gap-2 pt-1">
        <Badge icon={Clock} label={`${estimateMinutes(countWords(blocks))} min read`} />
        <Badge
          icon={GraduationCap}
          tone="warning"
          label={formatCount(listExamPoints(blocks).length, 'exam point')}
        />
      </View>
    </View>
  );
}
