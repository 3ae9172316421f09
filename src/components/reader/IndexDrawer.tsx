import { getBlockStart } from '@plinth/domain/reader/anchor';
import { router } from 'expo-router';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button, Heading, IconButton, SegmentedControl, SlidePanel, Text } from '@/components/ui';
import { useReader } from '@/lib/reader/reader-session';
import { ExamPointList } from './ExamPointList';
import { SectionList } from './SectionList';

const TABS = [
  { value: 'sections', label: 'Sections' },
  { value: 'exam-points', label: 'Exam points' },
] as const;

export function IndexDrawer({ isOpen, onClose }: { isOpen: boolean; onClose(): void }) {
  const { document, jumpToPosition } = useReader();
  const [tab, setTab] = useState<(typeof TABS)[number]['value']>('sections');
  const { top, bottom, right } = useSafeAreaInsets();

  function jumpToBlock(blockIndex: number): void {
    jumpToPosition(getBlockStart(blockIndex));
    onClose();
  }

  function openExamPoints(): void {
    onClose();
    router.navigate(`/exam-points/${document.subjectId}?topic=${document.id}`);
  }

  return (
    <SlidePanel
      edge="right"
      label="Index"
      isOpen={isOpen}
      onClose={onClose}
      style={{ width: '86%', maxWidth: 380 }}
    >
      {(dismissGesture) => (
        <GestureDetector gesture={dismissGesture} touchAction="pan-y">
          <View
            collapsable={false}
            className="flex-1 rounded-l-lg bg-surface"
            style={{ paddingTop: top, paddingBottom: bottom, paddingRight: right }}
          >
            <View className="flex-row pl-5 pr-1.5 pt-1.5">
              <View className="flex-1 gap-1 pt-3">
                <Text variant="overline" color="info" numberOfLines={1}>
                  {document.subjectName}
                </Text>
                <Heading numberOfLines={2}>{document.title}</Heading>
              </View>
              <IconButton icon={X} label="Close index" color="muted" onPress={onClose} />
            </View>
            <View className="p-gutter">
              <SegmentedControl label="Index" options={TABS} value={tab} onChange={setTab} />
            </View>
            {tab === 'sections' ? (
              <SectionList onSelect={jumpToBlock} />
            ) : (
              <>
                <ExamPointList onSelect={jumpToBlock} />
                <Button
                  variant="secondary"
                  label="Revise exam points only"
                  onPress={openExamPoints}
                  className="m-gutter"
                />
              </>
            )}
          </View>
        </GestureDetector>
      )}
    </SlidePanel>
  );
}
