import type { TestEntry } from '@plinth/domain/pack/library';
import CirclePlus from 'lucide-react-native/icons/circle-plus';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Text } from '@/components/ui';
import { DetailCard, TextList } from './DetailParts';

export function TestDetails({ entry }: { entry: TestEntry }) {
  return (
    <>
      <Text>{entry.summary}</Text>
      <DetailCard title="How to do it" icon={ListOrdered}>
        <TextList items={entry.steps} isNumbered />
      </DetailCard>
      <DetailCard title="Positive when" icon={CirclePlus} tone="success">
        <Text>{entry.positiveCriteria}</Text>
      </DetailCard>
      <DetailCard title="Interpretation" icon={Lightbulb} tone="info">
        <Text>{entry.interpretation}</Text>
      </DetailCard>
      <DetailCard title="Cautions" icon={TriangleAlert} tone="danger">
        <Text>{entry.cautions}</Text>
      </DetailCard>
    </>
  );
}
