import { Button } from './Button';
import { Notice } from './Notice';

export interface FormSubmitProps {
  label: string;
  variant?: 'primary' | 'danger';
  /** The result of `useValidatedForm`. */
  form: { isSubmitting: boolean; submitError?: string; submit(): void };
}

/** The submit button of `form`, below the error of its last submission. */
export function FormSubmit({ label, variant, form }: FormSubmitProps) {
  return (
    <>
      <Notice tone="danger" message={form.submitError} />
      <Button
        testID="submit"
        variant={variant}
        label={label}
        isLoading={form.isSubmitting}
        onPress={form.submit}
      />
    </>
  );
}
