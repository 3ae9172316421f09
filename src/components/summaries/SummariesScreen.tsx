import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import { xor } from 'es-toolkit/array';
import { router } from 'expo-router';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import { useState } from 'react';
import { View } from 'react-native';
import { SavedButton } from '@/components/saved/SavedButton';
import { AdSlot } from '@/components/shell/AdSlot';
import { TabScreen } from '@/components/shell/TabScreen';
import { Button, Heading, QueryState } from '@/components/ui';
import { GUTTER } from '@/constants/theme';
import { useCatalogue } from '@/lib/content/queries';
import { SubjectRow } from './SubjectRow';
import { TopicRow } from './TopicRow';
import { listTreeRows, type TreeRow } from './tree-rows';

export function SummariesScreen() {
  const [expandedSubjectIds, setExpandedSubjectIds] = useState<string[]>([]);

  function renderRow({ item: row }: ListRenderItemInfo<TreeRow>) {
    switch (row.kind) {
      case 'axis':
        return (
          <Heading variant="overline" color="muted" className="px-1 pt-5">
            {row.name}
          </Heading>
        );
      case 'subject':
        return (
          <SubjectRow row={row} onToggle={(id) => setExpandedSubjectIds((ids) => xor(ids, [id]))} />
        );
      case 'topic':
        return (
          <View className="border-x border-line bg-surface">
            <TopicRow topic={row.topic} hasDivider />
          </View>
        );
      case 'exam-points':
        return (
          <View className="rounded-b-lg border border-line bg-surface-muted">
            <Button
              variant="plain"
              icon={GraduationCap}
              label="Exam points only"
              onPress={() => router.navigate(`/exam-points/${row.subjectId}`)}
            />
          </View>
        );
    }
  }

  return (
    <TabScreen title="Summaries" actions={<SavedButton />}>
      <View className="flex-1">
        <QueryState query={useCatalogue()}>
          {(catalogue) => (
            <FlashList
              testID="summaries-list"
              data={listTreeRows(catalogue, expandedSubjectIds)}
              renderItem={renderRow}
              keyExtractor={(row) => row.key}
              getItemType={(row) => row.kind}
              contentContainerStyle={{ paddingHorizontal: GUTTER, paddingBottom: 2 * GUTTER }}
            />
          )}
        </QueryState>
      </View>
      <AdSlot />
    </TabScreen>
  );
}
