import { formatRecordDate } from '@plinth/domain/records/labels';
import type { RecordOf } from '@plinth/domain/records/record';
import { compact } from 'es-toolkit/array';
import Flag from 'lucide-react-native/icons/flag';
import { View } from 'react-native';
import { Heading, HeroCard, Icon, Text } from '@/components/ui';

export function PatientHeader({ patient }: { patient: RecordOf<'patient'> }) {
  const { name, birthYear, complaint, redFlags } = patient.fields;
  const facts = compact([
    birthYear && `Born ${birthYear}`,
    `Added ${formatRecordDate(patient.createdAt)}`,
  ]);
  return (
    <>
      <HeroCard>
        <View className="gap-1">
          <Heading variant="title" color="onHero">
            {name}
          </Heading>
          {complaint !== '' && <Text color="onHero">{complaint}</Text>}
          <Text variant="small" color="onHeroMuted">
            {facts.join(' · ')}
          </Text>
        </View>
      </HeroCard>
      {redFlags.length > 0 && (
        <View testID="red-flags" className="gap-1.5 rounded-lg bg-danger-soft p-gutter">
          <Heading variant="overline" color="danger">
            Red flags
          </Heading>
          {redFlags.map((flag) => (
            <View key={flag} className="flex-row gap-2">
              <Icon icon={Flag} color="danger" size={18} />
              <Text variant="label" className="flex-1">
                {flag}
              </Text>
            </View>
          ))}
        </View>
      )}
    </>
  );
}
