import { router, type Href } from 'expo-router';
import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button, Card, Heading, Text } from '@/components/ui';

const INITIAL_ROW_COUNT = 4;
const PAGE_ROW_COUNT = 20;

interface DetailSectionProps extends PropsWithChildren {
  title: string;
  /** Shown as `verb`, and read by screen readers as `verb` and `noun`. */
  action?: { verb: string; noun: string; href: Href };
}

export function DetailSection({ title, action, children }: DetailSectionProps) {
  return (
    <View>
      <View className="min-h-12 flex-row items-center">
        <Heading className="flex-1">{title}</Heading>
        {action && (
          <Button
            variant="plain"
            label={action.verb}
            aria-label={`${action.verb} ${action.noun}`}
            onPress={() => router.navigate(action.href)}
          />
        )}
      </View>
      <View className="gap-2.5">{children}</View>
    </View>
  );
}

export function SectionHint({ text }: { text: string }) {
  return (
    <Card>
      <Text variant="small" color="muted">
        {text}
      </Text>
    </Card>
  );
}

interface RecordRowsProps<Item> {
  records: Item[];
  emptyHint: string;
  renderRow(record: Item): ReactNode;
  initialRowCount?: number;
}

/** A card of rows that reveals a long list page by page. */
export function RecordRows<Item extends { id: string }>({
  records,
  emptyHint,
  renderRow,
  initialRowCount = INITIAL_ROW_COUNT,
}: RecordRowsProps<Item>) {
  const [rowCount, setRowCount] = useState(initialRowCount);
  if (records.length === 0) return <SectionHint text={emptyHint} />;
  return (
    <Card isFlush>
      {records.slice(0, rowCount).map((record, index) => (
        <View key={record.id} className={`border-line ${index > 0 ? 'border-t' : ''}`}>
          {renderRow(record)}
        </View>
      ))}
      {records.length > rowCount && (
        <View className="border-t border-line">
          <Button
            variant="plain"
            label={`Show earlier (${records.length - rowCount})`}
            onPress={() => setRowCount(rowCount + PAGE_ROW_COUNT)}
          />
        </View>
      )}
    </Card>
  );
}
