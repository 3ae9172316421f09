import { ATTACHMENT_COLOURS } from '@plinth/domain/anatomy/picture';
import { PICTURE_ASPECT_RATIO, type AnatomyEntry } from '@plinth/domain/pack/library';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import { View } from 'react-native';
import { PackImage } from '@/components/shell/PackImage';
import { Card, Text } from '@/components/ui';
import { DetailCard, Fact } from './DetailParts';

export function MuscleFacts({ muscle }: { muscle: Extract<AnatomyEntry, { type: 'muscle' }> }) {
  return (
    <View className="gap-3">
      <Fact label="Origin" value={muscle.origin} />
      <Fact label="Insertion" value={muscle.insertion} />
      <Fact label="Innervation" value={muscle.innervation} />
      <Fact label="Action" value={muscle.action} />
    </View>
  );
}

function LegendKey({ label, color }: { label: string; color: string }) {
  return (
    <View className="flex-row items-center gap-1.5">
      <View className="h-3 w-3 rounded-full" style={{ backgroundColor: color }} />
      <Text variant="caption">{label}</Text>
    </View>
  );
}

export function AnatomyDetails({ entry }: { entry: AnatomyEntry }) {
  return (
    <>
      {entry.imageUrls.map((path) => (
        <Card key={path} className="gap-2.5">
          <PackImage
            path={path}
            aspectRatio={PICTURE_ASPECT_RATIO}
            label={`Drawing: ${entry.name}`}
          />
          <View className="flex-row flex-wrap gap-x-3">
            <Text variant="caption" color="muted" className="grow">
              Schematic
            </Text>
            {entry.type === 'muscle' && (
              <>
                <LegendKey label="Origin" color={ATTACHMENT_COLOURS.origin} />
                <LegendKey label="Insertion" color={ATTACHMENT_COLOURS.insertion} />
              </>
            )}
          </View>
        </Card>
      ))}
      {entry.type === 'muscle' && (
        <Card>
          <MuscleFacts muscle={entry} />
        </Card>
      )}
      <DetailCard title="Clinical relevance" icon={Stethoscope} tone="info">
        <Text>{entry.description}</Text>
      </DetailCard>
    </>
  );
}
