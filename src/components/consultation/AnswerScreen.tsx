import type { ConsultationRecord } from '@plinth/domain/ai/consultation';
import { randomUUID } from 'expo-crypto';
import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { View } from 'react-native';
import { Screen, ScreenScroll } from '@/components/shell/Screen';
import { Button, ErrorNotice, IconButton } from '@/components/ui';
import { useSaveConsultation } from '@/lib/consultation/queries';
import { ConsultationResult, TextSection } from './ConsultationResult';

interface AnswerScreenProps {
  record: ConsultationRecord;
  onEdit(): void;
  onStartNew(): void;
}

export function AnswerScreen({ record, onEdit, onStartNew }: AnswerScreenProps) {
  const [id] = useState(randomUUID);
  const saving = useSaveConsultation(id);

  const actions = <IconButton icon={Plus} label="New consultation" onPress={onStartNew} />;
  const footer = (
    <>
      <ErrorNotice error={saving.error} />
      <View className="flex-row gap-2">
        <Button variant="secondary" label="Edit findings" className="flex-1" onPress={onEdit} />
        <Button
          label={saving.isSuccess ? 'Saved' : 'Save'}
          icon={saving.isSuccess ? Check : undefined}
          className="flex-1"
          disabled={saving.isSuccess}
          isLoading={saving.isPending}
          onPress={() => saving.mutate(record)}
        />
      </View>
    </>
  );
  return (
    <Screen title="Consultation" actions={actions} footer={footer}>
      <ScreenScroll>
        <ConsultationResult result={record.result} />
        <TextSection title="Your findings" text={record.findings} />
      </ScreenScroll>
    </Screen>
  );
}
