import type { PropsWithChildren } from 'react';
import { Screen, ScreenScroll } from '@/components/shell/Screen';
import { FormSubmit, type FormSubmitProps } from '@/components/ui';

export interface FormScreenProps extends PropsWithChildren {
  title: string;
  submitLabel: string;
  submitVariant?: FormSubmitProps['variant'];
  form: FormSubmitProps['form'];
}

/** A screen with one form, whose submit button stays above the keyboard. */
export function FormScreen({ title, submitLabel, submitVariant, form, children }: FormScreenProps) {
  const footer = <FormSubmit form={form} label={submitLabel} variant={submitVariant} />;
  return (
    <Screen title={title} footer={footer}>
      <ScreenScroll>{children}</ScreenScroll>
    </Screen>
  );
}
