import { ITEM_TYPE_LABELS } from '@plinth/domain/content/vocabulary';
import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import Highlighter from 'lucide-react-native/icons/highlighter';
import Star from 'lucide-react-native/icons/star';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { Pressable, View } from 'react-native';
import { useStore } from 'zustand';
import { FavouriteButton } from '@/components/shell/FavouriteButton';
import { Screen } from '@/components/shell/Screen';
import { Card, EmptyState, IconButton, ListRow, SegmentedControl, Text } from '@/components/ui';
import { GUTTER } from '@/constants/theme';
import { useAccount } from '@/lib/account/context';
import { getItemHref, getTopicHref } from '@/lib/navigation';
import type { Favourite } from '@/lib/stores/favourites-store';
import type { Highlight } from '@/lib/stores/highlights-store';

const TABS = [
  { value: 'favourites', label: 'Favourites' },
  { value: 'highlights', label: 'Highlights' },
] as const;

function FavouriteCard({ favourite: { itemType, itemId, title } }: { favourite: Favourite }) {
  const item = { type: itemType, id: itemId };
  return (
    <Card isFlush className="mb-2 flex-row items-center pr-1.5">
      <ListRow
        title={title}
        detail={ITEM_TYPE_LABELS[itemType]}
        trailing={null}
        className="flex-1"
        onPress={() => router.navigate(getItemHref(item))}
      />
      <FavouriteButton item={item} title={title} />
    </Card>
  );
}

function HighlightCard({ highlight }: { highlight: Highlight }) {
  const { removeHighlight } = useAccount().highlights;
  const { id, topicId, topicTitle, excerpt, note } = highlight;
  return (
    <Card isFlush className="mb-2">
      <View className="flex-row items-center pl-gutter pr-1">
        <Text variant="label" numberOfLines={1} className="flex-1">
          {topicTitle}
        </Text>
        <IconButton
          icon={Trash}
          label="Remove highlight"
          color="muted"
          onPress={() => removeHighlight(highlight)}
        />
      </View>
      <Pressable
        role="button"
        onPress={() => router.navigate(getTopicHref(topicId, { highlight: id }))}
        className="gap-2.5 px-gutter pb-gutter active:opacity-70"
      >
        <View className="rounded-md bg-highlight p-3">
          <Text variant="small">{excerpt}</Text>
        </View>
        {note ? <Text>{note}</Text> : null}
      </Pressable>
    </Card>
  );
}

export function SavedScreen() {
  const account = useAccount();
  const { favourites } = useStore(account.favourites);
  const { highlights } = useStore(account.highlights);
  const [tab, setTab] = useState<(typeof TABS)[number]['value']>('favourites');

  const emptyState =
    tab === 'favourites' ? (
      <EmptyState
        icon={Star}
        tone="warning"
        title="No favourites yet"
        description="Tap the star on a topic or a Library entry to keep it here."
      />
    ) : (
      <EmptyState
        icon={Highlighter}
        tone="success"
        title="No highlights yet"
        description="Press and hold a paragraph while reading to highlight it or add a note."
      />
    );

  return (
    <Screen title="Saved">
      <View className="px-gutter pt-2">
        <SegmentedControl label="Saved items" options={TABS} value={tab} onChange={setTab} />
      </View>
      <FlashList<Favourite | Highlight>
        key={tab}
        data={tab === 'favourites' ? favourites : highlights}
        renderItem={({ item }) =>
          'anchor' in item ? <HighlightCard highlight={item} /> : <FavouriteCard favourite={item} />
        }
        ListEmptyComponent={emptyState}
        contentContainerStyle={{ padding: GUTTER }}
      />
    </Screen>
  );
}
