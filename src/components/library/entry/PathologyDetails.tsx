import type { PathologyEntry } from '@plinth/domain/pack/library';
import { router } from 'expo-router';
import GitBranch from 'lucide-react-native/icons/git-branch';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { View } from 'react-native';
import { Card, ListRow, Section, Text } from '@/components/ui';
import { useCatalogue } from '@/lib/content/queries';
import { formatCount } from '@/lib/format';
import { getItemHref } from '@/lib/navigation';
import { DetailCard, TextList } from './DetailParts';

function Differentials({ entry }: { entry: PathologyEntry }) {
  return (
    <Section title="Differential diagnosis">
      <Card isFlush>
        {entry.differentials.map((name, index) => {
          const id = entry.differentialIds[index];
          return (
            <View key={name} className={index > 0 ? 'border-t border-line' : ''}>
              {id ? (
                <ListRow
                  title={name}
                  onPress={() => router.navigate(getItemHref({ type: 'pathology', id }))}
                />
              ) : (
                <Text className="p-gutter">{name}</Text>
              )}
            </View>
          );
        })}
      </Card>
    </Section>
  );
}

function SharedSymptoms({ symptomIds }: { symptomIds: string[] }) {
  const allSymptoms = useCatalogue().data?.symptoms ?? [];
  const symptoms = symptomIds
    .flatMap((symptomId) => allSymptoms.find(({ id }) => id === symptomId) ?? [])
    .filter(({ pathologyIds }) => pathologyIds.length > 1);
  if (symptoms.length === 0) return null;
  return (
    <Section title="Related symptoms">
      <Card isFlush>
        {symptoms.map(({ id, name, pathologyIds }, index) => (
          <ListRow
            key={id}
            title={name}
            detail={`Also in ${formatCount(pathologyIds.length - 1, 'other pathology', 'other pathologies')}`}
            hasDivider={index > 0}
            onPress={() => router.navigate(`/symptom/${id}`)}
          />
        ))}
      </Card>
    </Section>
  );
}

export function PathologyDetails({ entry }: { entry: PathologyEntry }) {
  return (
    <>
      <Text>{entry.summary}</Text>
      <DetailCard title="Symptoms" icon={MessageCircle}>
        <View className="rounded-md bg-surface-muted p-3">
          <Text color="muted">“{entry.presentation}”</Text>
        </View>
        <TextList items={entry.symptoms} />
      </DetailCard>
      <DetailCard title="Signs" icon={Stethoscope}>
        <TextList items={entry.signs} />
      </DetailCard>
      <DetailCard title="Causes" icon={GitBranch} tone="info">
        <TextList items={entry.causes} />
      </DetailCard>
      <DetailCard title="Risk factors" icon={TrendingUp} tone="info">
        <TextList items={entry.riskFactors} />
      </DetailCard>
      <DetailCard title="Treatment" icon={HeartHandshake} tone="success">
        <Text>{entry.treatment}</Text>
      </DetailCard>
      <Differentials entry={entry} />
      <SharedSymptoms symptomIds={entry.symptomIds} />
    </>
  );
}
