import type { Catalogue } from '@plinth/domain/pack/catalogue';
import { sortBy } from 'es-toolkit/array';
import { View } from 'react-native';
import { AdSlot } from '@/components/shell/AdSlot';
import { NotFoundState } from '@/components/shell/NotFound';
import { Screen, ScreenScroll } from '@/components/shell/Screen';
import { Heading, QueryState, Text } from '@/components/ui';
import { useCatalogue } from '@/lib/content/queries';
import { findSummary } from '@/lib/library/catalogue-lookup';
import { ItemLinks } from './ItemLinks';

const REFERRAL_RANKS = { emergency: 0, urgent: 1, routine: 2 };

function SymptomPage({ catalogue, symptomId }: { catalogue: Catalogue; symptomId: string }) {
  const symptom = catalogue.symptoms.find(({ id }) => id === symptomId);
  if (!symptom) return <NotFoundState />;

  const pathologies = sortBy(
    symptom.pathologyIds.flatMap((id) => findSummary(catalogue, { type: 'pathology', id }) ?? []),
    [({ referral = 'routine' }) => REFERRAL_RANKS[referral], 'title'],
  );
  return (
    <ScreenScroll>
      <View className="gap-1.5">
        <Heading variant="title">{symptom.name}</Heading>
        <Text color="muted">The most urgent causes come first, not the most common.</Text>
      </View>
      <ItemLinks title="Seen in" items={pathologies} collapsedCount={Infinity} />
    </ScreenScroll>
  );
}

/** The pathologies that share a symptom. */
export function SymptomScreen({ symptomId }: { symptomId: string }) {
  return (
    <Screen title="Symptom">
      <View className="flex-1">
        <QueryState query={useCatalogue()}>
          {(catalogue) => <SymptomPage catalogue={catalogue} symptomId={symptomId} />}
        </QueryState>
      </View>
      <AdSlot />
    </Screen>
  );
}
