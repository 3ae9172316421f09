import { router } from 'expo-router';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import { Card, IconTile, ListRow } from '@/components/ui';

export function ConsultationCard() {
  return (
    <Card isFlush>
      <ListRow
        title="Consultation"
        detail="Red flags, hypotheses and tests for your findings"
        leading={<IconTile icon={Stethoscope} tone="info" />}
        onPress={() => router.push('/consultation')}
      />
    </Card>
  );
}
