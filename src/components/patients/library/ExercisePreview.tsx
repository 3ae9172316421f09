import { PICTURE_ASPECT_RATIO } from '@plinth/domain/pack/library';
import { View } from 'react-native';
import { PackImage } from '@/components/shell/PackImage';
import { Card, Text } from '@/components/ui';
import { useLibraryEntry } from '@/lib/library/queries';

/** Renders nothing until the entry is available, because prescribing also works offline. */
export function ExercisePreview({ exerciseId }: { exerciseId: string }) {
  const exercise = useLibraryEntry('exercise', exerciseId).data;
  if (!exercise) return null;
  return (
    <Card className="gap-3">
      <View className="flex-row gap-2">
        {exercise.photos.map((path, index) => (
          <View key={path} className="flex-1">
            <PackImage
              path={path}
              aspectRatio={PICTURE_ASPECT_RATIO}
              label={index === 0 ? 'Start position' : 'End position'}
            />
          </View>
        ))}
      </View>
      <Text variant="small">{exercise.technique}</Text>
    </Card>
  );
}
