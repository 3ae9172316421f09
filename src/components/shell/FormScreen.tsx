import type { PropsWithChildren } from 'react';
import { Screen, ScreenScroll } from '@/components/shell/Screen';
import { Button, Notice } from '@/components/ui';

export interface FormScreenProps extends PropsWithChildren {
  title: string;
  submitLabel: string;
  submitVariant?: 'primary' | 'danger';
  /** The result of `useValidatedForm`. */
  form: { isSubmitting: boolean; submitError?: string; submit(): void };
}

/** A screen with one form, whose submit button stays above the keyboard. */
export function FormScreen({ title, submitLabel, submitVariant, form, children }: FormScreenProps) {
  const footer = (
    <>
      <Notice tone="danger" message={form.submitError} />
      <Button
        testID="submit"
        variant={submitVariant}
        label={submitLabel}
        isLoading={form.isSubmitting}
        onPress={form.submit}
      />
    </>
  );
  return (
    <Screen title={title} footer={footer}>
      <ScreenScroll>{children}</ScreenScroll>
    </Screen>
  );
}
