import { createAnchor, getBlockStart } from '@plinth/domain/reader/anchor';
import { createExcerpt } from '@plinth/domain/reader/progress';
import { randomUUID } from 'expo-crypto';
import Highlighter from 'lucide-react-native/icons/highlighter';
import { View } from 'react-native';
import { Button, Sheet, Text, TextField } from '@/components/ui';
import { useAccount } from '@/lib/account/context';
import { useReader } from '@/lib/reader/reader-session';
import { useBlockHighlight } from '@/lib/reader/use-block-highlight';
import { MAX_NOTE_LENGTH } from '@/lib/stores/highlights-store';

interface HighlightSheetProps {
  blockIndex: number;
  isOpen: boolean;
  onClose(): void;
}

/** Saves the note on each keystroke, so dismissing the sheet cannot lose it. */
export function HighlightSheet({ blockIndex, isOpen, onClose }: HighlightSheetProps) {
  const { highlights } = useAccount();
  const { document } = useReader();
  const highlight = useBlockHighlight(blockIndex);
  const excerpt = createExcerpt(document.blocks[blockIndex]?.text ?? '');
  const note = highlight?.note ?? '';

  function saveNote(text: string): void {
    highlights.saveHighlight({
      id: highlight?.id ?? randomUUID(),
      createdAt: highlight?.createdAt ?? new Date().toISOString(),
      topicId: document.id,
      topicTitle: document.title,
      anchor: createAnchor(document, getBlockStart(blockIndex)),
      excerpt,
      note: text,
    });
  }

  const footer = (
    <View className="flex-row gap-2">
      {highlight && (
        <Button
          variant="danger"
          label="Remove"
          onPress={() => {
            onClose();
            highlights.removeHighlight(highlight);
          }}
        />
      )}
      <Button
        icon={Highlighter}
        label={highlight ? 'Done' : 'Highlight'}
        className="flex-1"
        onPress={() => {
          saveNote(note);
          onClose();
        }}
      />
    </View>
  );

  return (
    <Sheet title="Highlight and note" isOpen={isOpen} onClose={onClose} footer={footer}>
      <View className="rounded-md bg-highlight p-3">
        <Text variant="small" numberOfLines={3}>
          {excerpt}
        </Text>
      </View>
      <TextField
        label="Note"
        placeholder="Optional"
        multiline
        maxLength={MAX_NOTE_LENGTH}
        error={
          note.length >= MAX_NOTE_LENGTH
            ? `A note holds up to ${MAX_NOTE_LENGTH} characters`
            : undefined
        }
        value={note}
        onChangeText={saveNote}
      />
    </Sheet>
  );
}
