import { getItemKey, type ItemReference } from '@plinth/domain/content/vocabulary';
import type { Catalogue } from '@plinth/domain/pack/catalogue';
import { useState } from 'react';
import { View } from 'react-native';
import { TopicRow } from '@/components/summaries/TopicRow';
import { Button, Card, Section, Text } from '@/components/ui';
import { useCatalogue } from '@/lib/content/queries';
import { findSummary } from '@/lib/library/catalogue-lookup';
import { EntryRow } from './EntryRow';

interface ItemRowProps {
  catalogue: Catalogue;
  item: ItemReference;
  hasDivider: boolean;
}

function ItemRow({ catalogue, item, hasDivider }: ItemRowProps) {
  if (item.type === 'topic') {
    const topic = catalogue.topics.find(({ id }) => id === item.id);
    return topic && <TopicRow topic={topic} hasDivider={hasDivider} />;
  }
  const entry = findSummary(catalogue, item);
  return entry && <EntryRow entry={entry} hasDivider={hasDivider} />;
}

interface ItemLinksProps {
  title: string;
  caption?: string;
  items: ItemReference[];
  /** The number of rows shown before "Show all" is pressed. */
  collapsedCount?: number;
}

/** A section of links to topics and Library entries. It renders nothing without `items`. */
export function ItemLinks({ title, caption, items, collapsedCount = 4 }: ItemLinksProps) {
  const catalogue = useCatalogue().data;
  const [isExpanded, setIsExpanded] = useState(false);
  if (!catalogue || items.length === 0) return null;

  const visibleItems = isExpanded ? items : items.slice(0, collapsedCount);
  return (
    <Section title={title}>
      {caption ? (
        <Text variant="small" color="muted">
          {caption}
        </Text>
      ) : null}
      <Card isFlush>
        {visibleItems.map((item, index) => (
          <ItemRow
            key={getItemKey(item)}
            catalogue={catalogue}
            item={item}
            hasDivider={index > 0}
          />
        ))}
        {visibleItems.length < items.length && (
          <View className="border-t border-line">
            <Button
              variant="plain"
              label={`Show all ${items.length}`}
              onPress={() => setIsExpanded(true)}
            />
          </View>
        )}
      </Card>
    </Section>
  );
}
