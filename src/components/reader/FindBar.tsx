import { MIN_QUERY_LENGTH } from '@plinth/domain/reader/find';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { BareInput, IconButton, Text } from '@/components/ui';
import { useReader } from '@/lib/reader/reader-session';

export function FindBar({ onClose }: { onClose(): void }) {
  const { find } = useReader();
  const { query, matches, activeIndex } = useStore(find);
  const hasMatches = matches.length > 0;

  return (
    <>
      <IconButton
        icon={X}
        label="Close find"
        onPress={() => {
          find.setQuery('');
          onClose();
        }}
      />
      <View className="flex-1 flex-row items-center rounded-md bg-surface-muted pr-2">
        <BareInput
          role="searchbox"
          aria-label="Find in topic"
          placeholder="Find in topic"
          autoFocus
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="search"
          value={query}
          onChangeText={find.setQuery}
          className="h-11 pl-3 pr-1"
        />
        {query.trim().length >= MIN_QUERY_LENGTH && (
          <Text testID="match-count" aria-live="polite" variant="caption" color="muted">
            {hasMatches ? `${activeIndex + 1} of ${matches.length}` : 'No match'}
          </Text>
        )}
      </View>
      <IconButton
        icon={ChevronUp}
        label="Previous match"
        disabled={!hasMatches}
        onPress={() => find.stepMatch(-1)}
      />
      <IconButton
        icon={ChevronDown}
        label="Next match"
        disabled={!hasMatches}
        onPress={() => find.stepMatch(1)}
      />
    </>
  );
}
