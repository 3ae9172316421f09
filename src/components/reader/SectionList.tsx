import { findHeadingAt, listSections, type Section } from '@plinth/domain/reader/document';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import { useRef, useState } from 'react';
import {
  Pressable,
  ScrollView,
  View,
  type LayoutChangeEvent,
  type PressableProps,
} from 'react-native';
import { useStore } from 'zustand';
import { Badge, Icon, ProgressBar, Text } from '@/components/ui';
import { formatCount } from '@/lib/format';
import { useReader } from '@/lib/reader/reader-session';

/** Space kept above the current row, so that the rows before it are visible too. */
const CURRENT_ROW_MARGIN = 110;

interface SectionRowProps extends PressableProps {
  section: Section;
  isCurrent: boolean;
  isRead: boolean;
}

function SectionRow({
  section: { title, level, examPointCount },
  isCurrent,
  isRead,
  ...props
}: SectionRowProps) {
  const labelParts = [
    title,
    isRead && 'read',
    examPointCount > 0 && formatCount(examPointCount, 'exam point'),
    isCurrent && 'current section',
  ];
  const unreadIcon = isCurrent ? (
    <Icon icon={CircleDot} color="accent" size={18} />
  ) : (
    <Icon icon={Circle} color="lineStrong" size={18} />
  );
  return (
    <Pressable
      role="button"
      aria-label={labelParts.filter(Boolean).join(', ')}
      className={`min-h-12 flex-row items-center gap-2.5 rounded-md py-2 pr-2.5 active:opacity-70 ${level === 3 ? 'pl-9' : 'pl-3'} ${isCurrent ? 'bg-accent-soft' : 'bg-surface'}`}
      {...props}
    >
      {isRead ? <Icon icon={CircleCheck} color="success" size={18} /> : unreadIcon}
      <Text
        variant={level === 2 || isCurrent ? 'label' : 'small'}
        color={isCurrent ? 'accent' : 'ink'}
        className="flex-1"
      >
        {title}
      </Text>
      {examPointCount > 0 && (
        <Badge tone="warning" icon={GraduationCap} label={String(examPointCount)} />
      )}
    </Pressable>
  );
}

export function SectionList({ onSelect }: { onSelect(blockIndex: number): void }) {
  const { document, store } = useReader();
  const { position, readHeadingIds } = useStore(store);
  const scrollViewRef = useRef<ScrollView>(null);
  const sections = listSections(document.blocks);
  const readCount = sections.filter(({ headingId }) => readHeadingIds.includes(headingId)).length;
  const currentHeadingId = findHeadingAt(document.blocks, position.blockIndex)?.headingId;
  const [initialHeadingId] = useState(currentHeadingId);

  function scrollRowIntoView({ nativeEvent }: LayoutChangeEvent): void {
    scrollViewRef.current?.scrollTo({
      y: Math.max(0, nativeEvent.layout.y - CURRENT_ROW_MARGIN),
      animated: false,
    });
  }

  return (
    <>
      <ScrollView
        ref={scrollViewRef}
        className="web:touch-pan-y"
        contentContainerClassName="px-2 pb-3"
      >
        {sections.map((section) => (
          <SectionRow
            key={section.headingId}
            section={section}
            isCurrent={section.headingId === currentHeadingId}
            isRead={readHeadingIds.includes(section.headingId)}
            onPress={() => onSelect(section.blockIndex)}
            onLayout={section.headingId === initialHeadingId ? scrollRowIntoView : undefined}
          />
        ))}
      </ScrollView>
      <View className="gap-2 border-t border-line px-5 py-4">
        <Text variant="caption" color="muted">
          {readCount} of {formatCount(sections.length, 'section')} read
        </Text>
        <ProgressBar
          label="Sections read"
          fraction={readCount / Math.max(1, sections.length)}
          fillClassName="bg-success"
        />
      </View>
    </>
  );
}
