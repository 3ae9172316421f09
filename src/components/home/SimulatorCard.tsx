import { router } from 'expo-router';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import { Card, IconTile, ListRow } from '@/components/ui';

export function SimulatorCard() {
  return (
    <Card isFlush>
      <ListRow
        title="Simulator"
        detail="Take a history from a virtual patient"
        leading={<IconTile icon={MessagesSquare} tone="success" />}
        onPress={() => router.push('/simulator')}
      />
    </Card>
  );
}
