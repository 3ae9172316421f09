import { FIELD_LABELS } from '@plinth/domain/records/labels';
import type { RecordOf } from '@plinth/domain/records/record';
import { Card, Text } from '@/components/ui';
import { LabelledValue } from '../LabelledValue';
import { DetailSection, SectionHint } from './DetailSection';

const TEXT_FIELDS = ['chief', 'onset', 'aggravating', 'relieving'] as const;

export function HistorySection({ patient: { id, fields } }: { patient: RecordOf<'patient'> }) {
  return (
    <DetailSection
      title="History"
      action={{ verb: 'Edit', noun: 'history', href: `/patient/${id}/edit` }}
    >
      <Card testID="history" className="gap-3">
        <LabelledValue
          label={FIELD_LABELS.pain}
          value={fields.pain === null ? null : `${fields.pain} out of 10`}
        />
        {TEXT_FIELDS.filter((field) => fields[field] !== '').map((field) => (
          <LabelledValue key={field} label={FIELD_LABELS[field]} value={fields[field]} />
        ))}
      </Card>
    </DetailSection>
  );
}

export function HypothesesSection({ patient: { id, fields } }: { patient: RecordOf<'patient'> }) {
  const isEmpty = fields.hypotheses.length === 0;
  return (
    <DetailSection
      title={FIELD_LABELS.hypotheses}
      action={{
        verb: isEmpty ? 'Add' : 'Edit',
        noun: 'hypotheses',
        href: `/patient/${id}/hypotheses`,
      }}
    >
      {isEmpty ? (
        <SectionHint text="Note the diagnoses that you are considering." />
      ) : (
        <Card testID="hypothesis-list" className="gap-1.5">
          {fields.hypotheses.map((hypothesis, index) => (
            <Text key={hypothesis}>
              {index + 1}. {hypothesis}
            </Text>
          ))}
        </Card>
      )}
    </DetailSection>
  );
}
