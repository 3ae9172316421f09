import type { PatientChart } from '@plinth/domain/records/chart';
import { formatRecordDate, SIDE_LABELS } from '@plinth/domain/records/labels';
import type { RecordOf } from '@plinth/domain/records/record';
import { compact } from 'es-toolkit/array';
import { View } from 'react-native';
import { Notice, Text } from '@/components/ui';
import { DeleteRecordButton } from './DeleteRecordButton';
import { DetailSection, RecordRows } from './DetailSection';

function ScaleResultRow({ result }: { result: RecordOf<'scaleResult'> }) {
  const { scaleName, side, date, answers, totalLabel, band, alerts } = result.fields;
  return (
    <View testID="scale-result-row" className="flex-row items-start py-3 pl-gutter pr-1">
      <View className="flex-1 gap-1">
        <Text variant="caption" color="muted">
          {compact([formatRecordDate(date), side && SIDE_LABELS[side]]).join(' · ')}
        </Text>
        <Text variant="strong">{scaleName}</Text>
        <Text variant="label" color="accent">
          Total {totalLabel}: {band}
        </Text>
        {answers.length > 1 && (
          <Text variant="small" color="muted">
            Points by item: {answers.join(', ')}
          </Text>
        )}
        {alerts.map((alert, index) => (
          <Notice key={index} tone="warning" message={alert} />
        ))}
      </View>
      <DeleteRecordButton record={result} name={`${scaleName} result`} />
    </View>
  );
}

export function ScaleResultsSection({ chart }: { chart: PatientChart }) {
  return (
    <DetailSection
      title="Scale results"
      action={{ verb: 'Add', noun: 'a scale result', href: `/patient/${chart.patient.id}/scales` }}
    >
      <RecordRows
        records={chart.scaleResults}
        emptyHint="Score a scale now, and repeat it later to see the change."
        renderRow={(result) => <ScaleResultRow result={result} />}
      />
    </DetailSection>
  );
}
