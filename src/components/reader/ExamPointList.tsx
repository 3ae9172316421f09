import { findHeadingAt, listExamPoints } from '@plinth/domain/reader/document';
import { Pressable, ScrollView } from 'react-native';
import { Text } from '@/components/ui';
import { useReader } from '@/lib/reader/reader-session';

export function ExamPointList({ onSelect }: { onSelect(blockIndex: number): void }) {
  const { blocks, title } = useReader().document;
  return (
    <ScrollView className="web:touch-pan-y" contentContainerClassName="gap-2.5 px-gutter">
      {listExamPoints(blocks).map(({ blockIndex, block }) => (
        <Pressable
          key={blockIndex}
          role="button"
          onPress={() => onSelect(blockIndex)}
          className="gap-1 rounded-md bg-warning-soft p-3 active:opacity-70"
        >
          <Text variant="caption" color="warning">
            {findHeadingAt(blocks, blockIndex)?.text ?? title}
          </Text>
          <Text variant="small">{block.text}</Text>
        </Pressable>
      ))}
    </ScrollView>
  );
}
