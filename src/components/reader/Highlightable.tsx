import { selectionAsync } from 'expo-haptics';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import type { PropsWithChildren } from 'react';
import { Pressable, View } from 'react-native';
import { Icon } from '@/components/ui';
import { useBlockHighlight } from '@/lib/reader/use-block-highlight';

interface HighlightableProps extends PropsWithChildren {
  blockIndex: number;
  onAnnotate(blockIndex: number): void;
}

/** The highlight and note marks are positioned absolutely, so adding them moves no text. */
export function Highlightable({ blockIndex, onAnnotate, children }: HighlightableProps) {
  const highlight = useBlockHighlight(blockIndex);

  function openEditor(): void {
    void selectionAsync();
    onAnnotate(blockIndex);
  }

  // Not an accessibility element, because that would hide the links inside it.
  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      onLongPress={openEditor}
      onPress={highlight && openEditor}
    >
      {highlight && (
        <View
          testID="highlight"
          className="absolute -inset-x-2 -inset-y-1 rounded-md bg-highlight"
        />
      )}
      {children}
      {highlight?.note ? (
        <View
          accessible
          role="img"
          aria-label={`Your note: ${highlight.note}`}
          className="absolute -right-4 -top-3.5 rounded-full bg-success p-1"
        >
          <Icon icon={StickyNote} color="successSoft" size={14} />
        </View>
      ) : null}
    </Pressable>
  );
}
