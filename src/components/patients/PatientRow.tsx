import type { RecordOf } from '@plinth/domain/records/record';
import { compact } from 'es-toolkit/array';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Flag from 'lucide-react-native/icons/flag';
import { View } from 'react-native';
import { Avatar } from '@/components/shell/Avatar';
import { Badge, Card, Icon, Text } from '@/components/ui';
import { formatCount } from '@/lib/format';
import { ConflictBadge } from './sync/ConflictCards';

interface PatientRowProps {
  patient: RecordOf<'patient'>;
  onPress(): void;
}

export function PatientRow({ patient, onPress }: PatientRowProps) {
  const { name, birthYear, complaint, pain, redFlags } = patient.fields;
  const detail = compact([birthYear && `Born ${birthYear}`, complaint]).join(' · ');
  const hasBadges = pain !== null || redFlags.length > 0 || patient.conflicts.length > 0;
  return (
    <Card
      testID="patient-row"
      onPress={onPress}
      className="mx-gutter mb-2 flex-row items-center gap-3"
    >
      <Avatar name={name} size={44} />
      <View className="flex-1 gap-0.5">
        <Text variant="strong" numberOfLines={3}>
          {name}
        </Text>
        {detail !== '' && (
          <Text variant="small" color="muted" numberOfLines={2}>
            {detail}
          </Text>
        )}
        {hasBadges && (
          <View className="flex-row flex-wrap gap-1.5 pt-1">
            {redFlags.length > 0 && (
              <Badge tone="danger" icon={Flag} label={formatCount(redFlags.length, 'red flag')} />
            )}
            {pain !== null && <Badge tone="info" label={`Intake pain ${pain}/10`} />}
            <ConflictBadge record={patient} />
          </View>
        )}
      </View>
      <Icon icon={ChevronRight} color="muted" size={18} />
    </Card>
  );
}
