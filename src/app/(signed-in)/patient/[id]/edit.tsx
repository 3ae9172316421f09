import { useLocalSearchParams } from 'expo-router';
import { ChartLoader } from '@/components/patients/ChartLoader';
import { EditPatientScreen } from '@/components/patients/forms/PatientFormScreens';

export default function EditPatientRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <ChartLoader patientId={id}>
      {(chart) => <EditPatientScreen key={id} patient={chart.patient} />}
    </ChartLoader>
  );
}
