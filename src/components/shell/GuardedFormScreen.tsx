import { useEffect, useEffectEvent } from 'react';
import { navigateBack } from '@/lib/navigation';
import { FormScreen, type FormScreenProps } from './FormScreen';
import { LeaveGuard } from './LeaveGuard';

export interface GuardedFormScreenProps extends FormScreenProps {
  form: FormScreenProps['form'] & { formState: { isDirty: boolean; isSubmitSuccessful: boolean } };
  /** Defaults to going back. */
  onSaved?(): void;
  onDiscard?(): void;
}

/** A `FormScreen` that asks before discarding edits, and closes once the form is saved. */
export function GuardedFormScreen({
  form,
  onSaved = navigateBack,
  onDiscard,
  children,
  ...props
}: GuardedFormScreenProps) {
  const { isDirty, isSubmitSuccessful } = form.formState;

  // In an effect, so that LeaveGuard is already inactive when the screen closes.
  const closeScreen = useEffectEvent(onSaved);
  useEffect(() => {
    if (isSubmitSuccessful) closeScreen();
  }, [isSubmitSuccessful]);

  return (
    <>
      <FormScreen
        {...props}
        form={{ ...form, isSubmitting: form.isSubmitting || isSubmitSuccessful }}
      >
        {children}
      </FormScreen>
      <LeaveGuard hasUnsavedWork={isDirty && !isSubmitSuccessful} onDiscard={onDiscard} />
    </>
  );
}
