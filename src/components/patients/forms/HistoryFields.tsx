import { patientFieldsSchema } from '@plinth/domain/records/fields';
import {
  parseIntegerText,
  type PatientFormInput,
  type PatientFormOutput,
} from '@plinth/domain/records/forms';
import { COMMON_RED_FLAGS, FIELD_LABELS } from '@plinth/domain/records/labels';
import { union, xor } from 'es-toolkit/array';
import { useState } from 'react';
import { useController, type Control } from 'react-hook-form';
import { View } from 'react-native';
import { Card, ChoiceRow, FormField, Notice, Section, Text } from '@/components/ui';
import { PainSlider } from './PainSlider';

interface FieldProps {
  control: Control<PatientFormInput, unknown, PatientFormOutput>;
}

function PainField({ control }: FieldProps) {
  const { field } = useController({ control, name: 'pain' });
  const validPain = patientFieldsSchema.shape.pain.safeParse(parseIntegerText(field.value)).data;
  return (
    <View className="gap-1">
      <FormField
        control={control}
        name="pain"
        label="Pain (0–10)"
        placeholder="Not recorded"
        inputMode="numeric"
      />
      <PainSlider value={validPain ?? null} onChange={(pain) => field.onChange(String(pain))} />
    </View>
  );
}

function RedFlagChecklist({ control }: FieldProps) {
  const { field, fieldState } = useController({ control, name: 'redFlags' });
  // Fixed at mount, so that a flag in the user's own words stays listed after it is unticked.
  const [options] = useState(() => union(COMMON_RED_FLAGS, field.value));
  return (
    <View className="gap-2">
      {options.map((flag) => (
        <ChoiceRow
          key={flag}
          role="checkbox"
          label={flag}
          isSelected={field.value.includes(flag)}
          onPress={() => field.onChange(xor(field.value, [flag]))}
        />
      ))}
      <Notice tone="danger" message={fieldState.error?.message} />
    </View>
  );
}

export function HistoryFields({ control }: FieldProps) {
  return (
    <>
      <Section title="History">
        <Card className="gap-4">
          <PainField control={control} />
          <FormField
            control={control}
            name="chief"
            label={FIELD_LABELS.chief}
            placeholder="Site, nature and daily pattern"
            multiline
          />
          <FormField
            control={control}
            name="onset"
            label={FIELD_LABELS.onset}
            placeholder="When and how it began"
            multiline
          />
          <FormField
            control={control}
            name="aggravating"
            label={FIELD_LABELS.aggravating}
            multiline
          />
          <FormField control={control} name="relieving" label={FIELD_LABELS.relieving} multiline />
        </Card>
      </Section>
      <Section title={FIELD_LABELS.redFlags}>
        <Text variant="small" color="muted">
          Tick any that are present.
        </Text>
        <RedFlagChecklist control={control} />
        <FormField control={control} name="otherRedFlag" label="Another red flag" />
      </Section>
    </>
  );
}
