import { router, useFocusEffect } from 'expo-router';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { TabScreen } from '@/components/shell/TabScreen';
import { IconButton } from '@/components/ui';
import { useAccount } from '@/lib/account/context';
import { LockedState } from './lock/LockedState';
import { LockGate } from './lock/LockGate';
import { PatientList } from './PatientList';

export function PatientsScreen() {
  useFocusEffect(useAccount().records.requestSync);
  return (
    <TabScreen
      title="Patients"
      actions={
        <IconButton
          icon={ShieldCheck}
          label="Sync and privacy"
          onPress={() => router.navigate('/patient/sync')}
        />
      }
    >
      <LockGate fallback={<LockedState />}>
        <PatientList
          onCreate={() => router.navigate('/patient/new')}
          onSelect={(patient) => router.navigate(`/patient/${patient.id}`)}
        />
      </LockGate>
    </TabScreen>
  );
}
