import { sessionFieldsSchema } from '@plinth/domain/records/fields';
import { FIELD_LABELS } from '@plinth/domain/records/labels';
import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';
import { Card, ErrorNotice, IconButton, Text, TextField } from '@/components/ui';
import type { SessionDraft } from '@/lib/records/use-session-draft';
import { PainSlider } from '../forms/PainSlider';

export function NotesCard({ draft }: { draft: SessionDraft }) {
  const { notes } = draft.fields;
  const validationMessage =
    sessionFieldsSchema.shape.notes.safeParse(notes).error?.issues[0]?.message;
  return (
    <Card className="gap-3">
      <TextField
        testID="notes"
        label={FIELD_LABELS.notes}
        placeholder="Findings, treatment, response and plan"
        multiline
        className="min-h-48 px-3 py-2.5"
        value={notes}
        error={validationMessage}
        onChangeText={(text) => draft.setValues({ notes: text })}
      />
      {!validationMessage && <ErrorNotice error={draft.error} />}
    </Card>
  );
}

export function PainCard({ draft }: { draft: SessionDraft }) {
  const { pain } = draft.fields;
  return (
    <Card>
      <View className="min-h-11 flex-row items-center">
        <Text variant="label" className="flex-1">
          Pain today
        </Text>
        {pain === null ? (
          <Text variant="small" color="muted">
            Not recorded
          </Text>
        ) : (
          <>
            <Text variant="title" color="accent">
              {pain}/10
            </Text>
            <IconButton
              icon={X}
              label="Clear pain level"
              color="muted"
              onPress={() => draft.setValues({ pain: null })}
            />
          </>
        )}
      </View>
      <PainSlider value={pain} onChange={(value) => draft.setValues({ pain: value })} />
    </Card>
  );
}
