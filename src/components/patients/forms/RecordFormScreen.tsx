import {
  GuardedFormScreen,
  type GuardedFormScreenProps,
} from '@/components/shell/GuardedFormScreen';
import { Notice } from '@/components/ui';

interface RecordFormScreenProps extends GuardedFormScreenProps {
  /** The result of `useRecordForm`. */
  form: GuardedFormScreenProps['form'] & { isRestored: boolean; discardDraft(): void };
}

export function RecordFormScreen({ form, children, ...props }: RecordFormScreenProps) {
  return (
    <GuardedFormScreen {...props} form={form} onDiscard={form.discardDraft}>
      {form.isRestored && (
        <Notice message="This is what you typed earlier. Save it, or go back to discard it." />
      )}
      {children}
    </GuardedFormScreen>
  );
}
