import { useEffect, useEffectEvent, type PropsWithChildren } from 'react';
import { Screen, ScreenScroll } from '@/components/shell/Screen';
import { Button, Notice } from '@/components/ui';
import { navigateBack } from '@/lib/navigation';
import { LeaveGuard } from './LeaveGuard';

interface FormScreenProps extends PropsWithChildren {
  title: string;
  submitLabel: string;
  /** From `useValidatedForm`. */
  form: {
    formState: { isDirty: boolean; isSubmitSuccessful: boolean };
    isSubmitting: boolean;
    submitError?: string;
    submit(): void;
  };
  /** Defaults to going back. */
  onSaved?(): void;
}

export function FormScreen({
  title,
  submitLabel,
  form,
  onSaved = navigateBack,
  children,
}: FormScreenProps) {
  const { isDirty, isSubmitSuccessful } = form.formState;

  // In an effect, so that LeaveGuard is already inactive when the screen closes.
  const closeScreen = useEffectEvent(onSaved);
  useEffect(() => {
    if (isSubmitSuccessful) closeScreen();
  }, [isSubmitSuccessful]);

  const footer = (
    <>
      <Notice tone="danger" message={form.submitError} />
      <Button
        testID="submit"
        label={submitLabel}
        isLoading={form.isSubmitting || isSubmitSuccessful}
        onPress={form.submit}
      />
    </>
  );
  return (
    <Screen title={title} footer={footer}>
      <ScreenScroll>{children}</ScreenScroll>
      <LeaveGuard hasUnsavedWork={isDirty && !isSubmitSuccessful} />
    </Screen>
  );
}
