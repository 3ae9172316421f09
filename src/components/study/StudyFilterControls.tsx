import { DIFFICULTY_LABELS, difficultySchema } from '@plinth/domain/content/vocabulary';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import {
  Card,
  ChoiceRow,
  Icon,
  ListRow,
  QueryState,
  SegmentedControl,
  Sheet,
  Text,
} from '@/components/ui';
import { useAccount } from '@/lib/account/context';
import { useCatalogue } from '@/lib/content/queries';

const ALL_SUBJECTS = { id: undefined, name: 'All subjects' };
const ANY_DIFFICULTY = 'any';
const DIFFICULTY_OPTIONS = [
  { value: ANY_DIFFICULTY, label: 'Mixed' },
  ...Object.entries(DIFFICULTY_LABELS).map(([value, label]) => ({ value, label })),
];

export function StudyFilterControls() {
  const { filters } = useAccount().study;
  const { category, difficulty } = useStore(filters);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const catalogueQuery = useCatalogue();
  const subject = catalogueQuery.data?.subjects.find(({ id }) => id === category) ?? ALL_SUBJECTS;

  function selectCategory(subjectId: string | undefined): void {
    filters.setState({ category: subjectId });
    setIsSheetOpen(false);
  }

  function selectDifficulty(value: string): void {
    filters.setState({
      difficulty: value === ANY_DIFFICULTY ? undefined : difficultySchema.parse(Number(value)),
    });
  }

  return (
    <>
      <Card isFlush>
        <ListRow
          title={subject.name}
          aria-label={`Subject: ${subject.name}`}
          leading={
            <Text variant="small" color="muted">
              Subject
            </Text>
          }
          trailing={<Icon icon={ChevronDown} color="muted" size={18} />}
          onPress={() => setIsSheetOpen(true)}
        />
      </Card>
      <SegmentedControl
        label="Difficulty"
        options={DIFFICULTY_OPTIONS}
        value={String(difficulty ?? ANY_DIFFICULTY)}
        onChange={selectDifficulty}
      />
      <Sheet title="Subject" isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)}>
        <QueryState query={catalogueQuery} className="">
          {({ subjects }) => (
            <View role="radiogroup" aria-label="Subject" className="gap-2">
              {[ALL_SUBJECTS, ...subjects].map(({ id, name }) => (
                <ChoiceRow
                  key={name}
                  label={name}
                  isSelected={id === category}
                  onPress={() => selectCategory(id)}
                />
              ))}
            </View>
          )}
        </QueryState>
      </Sheet>
    </>
  );
}
