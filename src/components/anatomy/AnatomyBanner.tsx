import { router } from 'expo-router';
import Rotate3d from 'lucide-react-native/icons/rotate-3d';
import { Card, IconTile, ListRow } from '@/components/ui';

export function AnatomyBanner() {
  return (
    <Card isFlush>
      <ListRow
        leading={<IconTile icon={Rotate3d} tone="info" />}
        title="Anatomy 3D"
        detail="Turn the body and tap a structure"
        onPress={() => router.navigate('/anatomy')}
      />
    </Card>
  );
}
