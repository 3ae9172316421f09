import { MAX_TRANSCRIPT_LENGTH } from '@plinth/domain/records/fields';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { Button, Card, Heading, Text, TextField } from '@/components/ui';
import type { SessionDraft } from '@/lib/records/use-session-draft';

const COLLAPSED_LINE_COUNT = 6;
const MAX_UNCOLLAPSED_LENGTH = 400;

function TranscriptText({ transcript }: { transcript: string }) {
  const [isExpanded, setIsExpanded] = useState(false);
  const isLong = transcript.length > MAX_UNCOLLAPSED_LENGTH;
  if (transcript === '') return <Text color="muted">No speech was transcribed.</Text>;
  return (
    <>
      <Text
        selectable
        testID="session-transcript"
        numberOfLines={isLong && !isExpanded ? COLLAPSED_LINE_COUNT : undefined}
      >
        {transcript}
      </Text>
      {isLong && (
        <Button
          variant="plain"
          label={isExpanded ? 'Show less' : 'Show all'}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
      <Text variant="small" color="muted">
        Speech recognition makes mistakes. Check sides, numbers and every “no”.
      </Text>
    </>
  );
}

/** Corrections are saved automatically, like the notes. */
export function TranscriptCard({ draft }: { draft: SessionDraft }) {
  const [isEditing, setIsEditing] = useState(false);
  const { transcript } = draft.fields;
  if (transcript === null) return null;

  function finishEditing(): void {
    // Lets the text of a later recording appear.
    draft.resetField('transcript');
    setIsEditing(false);
  }

  if (isEditing) {
    return (
      <Card className="gap-3">
        <TextField
          testID="transcript"
          label="Transcript"
          hint="The summary follows your corrections."
          multiline
          maxLength={MAX_TRANSCRIPT_LENGTH}
          className="min-h-56 px-3 py-2.5"
          value={transcript}
          onChangeText={(text) => draft.setValues({ transcript: text })}
        />
        <Button
          variant="secondary"
          label="Done"
          disabled={draft.hasUnsavedEdits}
          onPress={finishEditing}
        />
      </Card>
    );
  }
  return (
    <Card className="gap-3">
      <Heading>Transcript</Heading>
      <TranscriptText transcript={transcript} />
      <Button
        variant="secondary"
        icon={Pencil}
        label="Correct transcript"
        onPress={() => setIsEditing(true)}
      />
    </Card>
  );
}
