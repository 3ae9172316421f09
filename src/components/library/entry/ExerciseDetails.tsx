import { DIFFICULTY_LABELS } from '@plinth/domain/content/vocabulary';
import { formatHoldTime } from '@plinth/domain/library/labels';
import { PICTURE_ASPECT_RATIO, type ExerciseEntry } from '@plinth/domain/pack/library';
import { compact } from 'es-toolkit/array';
import PersonStanding from 'lucide-react-native/icons/person-standing';
import Target from 'lucide-react-native/icons/target';
import { View } from 'react-native';
import { PackImage } from '@/components/shell/PackImage';
import { Card, Text } from '@/components/ui';
import { DetailCard, StatRow } from './DetailParts';

export function ExerciseDetails({ entry }: { entry: ExerciseEntry }) {
  const { difficulty, holdSec, reps } = entry;
  const stats = compact([
    { label: 'Difficulty', value: DIFFICULTY_LABELS[difficulty] },
    holdSec !== undefined && { label: 'Hold', value: formatHoldTime(holdSec) },
    reps !== undefined && { label: 'Repetitions', value: String(reps) },
  ]);
  return (
    <>
      <Card className="flex-row flex-wrap gap-3">
        {entry.photos.map((path, index) => {
          const phaseLabel = index === 0 ? 'Start' : 'End';
          return (
            <View key={path} className="grow basis-56 gap-1.5">
              <Text aria-hidden variant="overline" color="muted">
                {phaseLabel}
              </Text>
              <PackImage
                path={path}
                aspectRatio={PICTURE_ASPECT_RATIO}
                label={`${phaseLabel} position`}
              />
            </View>
          );
        })}
      </Card>
      <StatRow stats={stats} />
      <DetailCard title="Technique" icon={PersonStanding}>
        <Text>{entry.technique}</Text>
      </DetailCard>
      <DetailCard title="Indication" icon={Target} tone="success">
        <Text>{entry.indication}</Text>
      </DetailCard>
    </>
  );
}
