import { useLocalSearchParams } from 'expo-router';
import { ChartLoader } from '@/components/patients/ChartLoader';
import { EditPrescriptionScreen } from '@/components/patients/forms/PrescriptionScreens';
import { NotFoundScreen } from '@/components/shell/NotFound';

export default function EditPrescriptionRoute() {
  const { id, prescriptionId } = useLocalSearchParams<{ id: string; prescriptionId: string }>();
  return (
    <ChartLoader patientId={id}>
      {(chart) => {
        const prescription = chart.prescriptions.find((record) => record.id === prescriptionId);
        return prescription ? (
          <EditPrescriptionScreen key={prescriptionId} prescription={prescription} />
        ) : (
          <NotFoundScreen />
        );
      }}
    </ChartLoader>
  );
}
