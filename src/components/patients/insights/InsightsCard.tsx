import { router } from 'expo-router';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { Card, IconTile, ListRow } from '@/components/ui';

export function InsightsCard({ patientId }: { patientId: string }) {
  return (
    <Card isFlush>
      <ListRow
        title="AI insights"
        detail="Hypotheses, exercises and a summary"
        leading={<IconTile icon={Sparkles} tone="info" />}
        onPress={() => router.navigate(`/patient/${patientId}/insights`)}
      />
    </Card>
  );
}
