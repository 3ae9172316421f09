import { computeOffset } from '@plinth/domain/reader/anchor';
import { estimateMinutesLeft } from '@plinth/domain/reader/progress';
import { round } from 'es-toolkit/math';
import ALargeSmall from 'lucide-react-native/icons/a-large-small';
import List from 'lucide-react-native/icons/list';
import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { BackButton } from '@/components/shell/BackButton';
import { FavouriteButton } from '@/components/shell/FavouriteButton';
import { IconButton, ProgressBar, Text } from '@/components/ui';
import { useReader } from '@/lib/reader/reader-session';
import { FindBar } from './FindBar';

/** Rounded, so that a scroll event re-renders its subscribers only when the percentage changes. */
function useRoundedOffset(): number {
  const { store, document } = useReader();
  return useStore(store, ({ position, isAtEnd }) =>
    isAtEnd ? 1 : round(computeOffset(document.blocks, position), 2),
  );
}

function TimeLeft() {
  const { blocks } = useReader().document;
  const offset = useRoundedOffset();
  return (
    <Text variant="caption" color="muted" numberOfLines={1} className="flex-1">
      {offset === 1 ? 'Finished' : `${estimateMinutesLeft(blocks, offset)} min left`}
    </Text>
  );
}

function ProgressLine() {
  return (
    <ProgressBar
      label="Reading progress"
      fraction={useRoundedOffset()}
      trackClassName="h-[3px] bg-accent-soft"
      fillClassName="bg-info"
    />
  );
}

interface ReaderTopBarProps {
  onOpenIndex(): void;
  onOpenTextSettings(): void;
}

export function ReaderTopBar({ onOpenIndex, onOpenTextSettings }: ReaderTopBarProps) {
  const { id, title } = useReader().document;
  const [isFinding, setIsFinding] = useState(false);
  return (
    <View>
      <View className="h-14 flex-row items-center px-1.5">
        {isFinding ? (
          <FindBar onClose={() => setIsFinding(false)} />
        ) : (
          <>
            <BackButton />
            <TimeLeft />
            <IconButton icon={Search} label="Find in topic" onPress={() => setIsFinding(true)} />
            <IconButton icon={ALargeSmall} label="Text settings" onPress={onOpenTextSettings} />
            <FavouriteButton item={{ type: 'topic', id }} title={title} />
            <IconButton icon={List} label="Index" onPress={onOpenIndex} />
          </>
        )}
      </View>
      <ProgressLine />
    </View>
  );
}
