import type { PatientChart } from '@plinth/domain/records/chart';
import { SHEET_TITLE } from '@plinth/domain/records/exercise-sheet';
import { formatDose } from '@plinth/domain/records/prescription';
import type { RecordOf } from '@plinth/domain/records/record';
import { useMutation } from '@tanstack/react-query';
import { compact } from 'es-toolkit/array';
import { router } from 'expo-router';
import Printer from 'lucide-react-native/icons/printer';
import Share from 'lucide-react-native/icons/share';
import { View } from 'react-native';
import { Button, ErrorNotice, ListRow, Text } from '@/components/ui';
import { useAccount } from '@/lib/account/context';
import { buildExerciseSheet } from '@/lib/records/exercise-sheet';
import { ConflictCards } from '../sync/ConflictCards';
import { DeleteRecordButton } from './DeleteRecordButton';
import { DetailSection, RecordRows } from './DetailSection';

const SHEET_ACTIONS = [
  { action: 'share', label: 'Share', icon: Share },
  { action: 'print', label: 'Print', icon: Printer },
] as const;

function SheetButtons({ chart }: { chart: PatientChart }) {
  const account = useAccount();
  const { printer } = account.services;
  const output = useMutation({
    async mutationFn(action: 'share' | 'print') {
      const html = await buildExerciseSheet(account, chart);
      await (action === 'print' ? printer.print(html) : printer.sharePdf(html, SHEET_TITLE));
    },
  });
  return (
    <>
      <Text variant="small" color="muted" className="px-1">
        Home-exercise sheet, with pictures
      </Text>
      <View className="flex-row gap-2">
        {SHEET_ACTIONS.map(({ action, label, icon }) => (
          <Button
            key={action}
            variant="secondary"
            icon={icon}
            label={label}
            aria-label={`${label} home-exercise sheet`}
            className="flex-1"
            isLoading={output.isPending && output.variables === action}
            onPress={() => output.mutate(action)}
          />
        ))}
      </View>
      <ErrorNotice error={output.error} />
    </>
  );
}

function PrescriptionRow({ prescription }: { prescription: RecordOf<'prescription'> }) {
  const { id, patientId, fields, conflicts } = prescription;
  return (
    <>
      <View className="flex-row items-center pr-1">
        <ListRow
          testID="prescription-row"
          title={fields.exerciseName}
          detail={compact([formatDose(fields), fields.note]).join('\n')}
          trailing={null}
          className="flex-1"
          onPress={() => router.navigate(`/patient/${patientId}/prescription/${id}`)}
        />
        <DeleteRecordButton record={prescription} name={fields.exerciseName} />
      </View>
      {conflicts.length > 0 && (
        <View className="gap-2 px-2 pb-2">
          <ConflictCards record={prescription} />
        </View>
      )}
    </>
  );
}

export function PrescriptionSection({ chart }: { chart: PatientChart }) {
  return (
    <DetailSection
      title="Prescription"
      action={{ verb: 'Add', noun: 'an exercise', href: `/patient/${chart.patient.id}/exercises` }}
    >
      <RecordRows
        records={chart.prescriptions}
        initialRowCount={Infinity}
        emptyHint="Add exercises from the library, then share or print them as a home sheet."
        renderRow={(prescription) => <PrescriptionRow prescription={prescription} />}
      />
      {chart.prescriptions.length > 0 && <SheetButtons chart={chart} />}
    </DetailSection>
  );
}
