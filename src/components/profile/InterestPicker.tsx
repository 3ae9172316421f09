import { REGION_LABELS, REGIONS } from '@plinth/domain/content/vocabulary';
import { xor } from 'es-toolkit/array';
import { View } from 'react-native';
import { Chip, QueryState, Section } from '@/components/ui';
import { useCatalogue } from '@/lib/content/queries';

interface InterestPickerProps {
  interests: string[];
  onChange(interests: string[]): void;
}

export function InterestPicker({ interests, onChange }: InterestPickerProps) {
  function renderChips(options: { id: string; name: string }[]) {
    return (
      <View className="flex-row flex-wrap gap-2">
        {options.map(({ id, name }) => (
          <Chip
            key={id}
            label={name}
            isSelected={interests.includes(id)}
            onPress={() => onChange(xor(interests, [id]))}
          />
        ))}
      </View>
    );
  }

  return (
    <>
      <Section title="Body regions">
        {renderChips(REGIONS.map((id) => ({ id, name: REGION_LABELS[id] })))}
      </Section>
      <Section title="Subjects">
        <QueryState query={useCatalogue()} className="">
          {({ subjects }) => renderChips(subjects)}
        </QueryState>
      </Section>
    </>
  );
}
