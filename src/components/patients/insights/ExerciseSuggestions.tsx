import type { Insights, SuggestedExercise } from '@plinth/domain/ai/insights';
import type { PatientChart } from '@plinth/domain/records/chart';
import { createDefaultPrescription, formatDose } from '@plinth/domain/records/prescription';
import { router } from 'expo-router';
import { View } from 'react-native';
import { Thumbnail } from '@/components/library/Thumbnail';
import { Card, ListRow, Notice, Section, Text } from '@/components/ui';
import { useAccount } from '@/lib/account/context';
import { useCatalogue } from '@/lib/content/queries';
import { findSummary } from '@/lib/library/catalogue-lookup';
import { getItemHref } from '@/lib/navigation';
import { AddToRecordButton } from './AddToRecordButton';

function SuggestionCard({
  suggestion,
  chart,
}: {
  suggestion: SuggestedExercise;
  chart: PatientChart;
}) {
  const { records } = useAccount();
  const catalogue = useCatalogue().data;
  const exercise =
    catalogue && findSummary(catalogue, { type: 'exercise', id: suggestion.exerciseId });
  if (!exercise) return null;

  const prescription = createDefaultPrescription(exercise);
  return (
    <Card testID="suggested-exercise" isFlush>
      <ListRow
        title={exercise.title}
        detail={formatDose(prescription)}
        leading={exercise.thumbnail ? <Thumbnail path={exercise.thumbnail} /> : null}
        onPress={() => router.navigate(getItemHref(exercise))}
      />
      <View className="gap-2.5 px-gutter pb-gutter">
        <Text variant="small" color="muted">
          For: {suggestion.hypothesisName}
        </Text>
        <AddToRecordButton
          label="Add to prescription"
          addedLabel="In the prescription"
          itemName={exercise.title}
          isAdded={chart.prescriptions.some(({ fields }) => fields.exerciseId === exercise.id)}
          addItem={() =>
            records.createRecord(
              { kind: 'prescription', patientId: chart.patient.id },
              prescription,
            )
          }
        />
      </View>
    </Card>
  );
}

export function ExerciseSuggestions({
  insights,
  chart,
}: {
  insights: Insights;
  chart: PatientChart;
}) {
  const { exercises, redFlags } = insights;
  const isWithheld = redFlags.length > 0;
  return (
    <Section title="Suggested exercises">
      {isWithheld && (
        <Notice tone="warning" message="Exercises are withheld while a red flag stands." />
      )}
      {!isWithheld && exercises.length === 0 && (
        <Notice message="None to suggest yet. Add to the history, or choose from the library under Prescription." />
      )}
      {exercises.map((suggestion) => (
        <SuggestionCard key={suggestion.exerciseId} suggestion={suggestion} chart={chart} />
      ))}
    </Section>
  );
}
