import type { Role } from '@plinth/domain/account/profile';
import { View } from 'react-native';
import { ChoiceRow } from '@/components/ui';

const ROLES = [
  { value: 'student', label: 'Student', detail: 'Studying for a degree or an entrance test' },
  { value: 'pro_user', label: 'Professional', detail: 'Seeing patients and keeping up to date' },
] as const;

export function RolePicker({ role, onChange }: { role: Role; onChange(role: Role): void }) {
  return (
    <View role="radiogroup" aria-label="Role" className="gap-2">
      {ROLES.map(({ value, ...text }) => (
        <ChoiceRow
          key={value}
          {...text}
          isSelected={role === value}
          onPress={() => onChange(value)}
        />
      ))}
    </View>
  );
}
