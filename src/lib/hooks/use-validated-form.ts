import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type DefaultValues, type FieldValues, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';
import { getErrorMessage } from '../api/errors';

/** A form validated by `schema`. When `onSubmit` rejects, the typed values are kept. */
export function useValidatedForm<Input extends FieldValues, Output extends FieldValues>(
  schema: z.ZodType<Output, Input>,
  defaultValues: DefaultValues<Input>,
  onSubmit: (values: Output, form: UseFormReturn<Input, unknown, Output>) => Promise<void>,
) {
  const form = useForm<Input, unknown, Output>({ resolver: zodResolver(schema), defaultValues });
  const { errors, isSubmitting } = form.formState;

  const handleSubmit = form.handleSubmit((values) =>
    onSubmit(values, form).catch((error: unknown) =>
      form.setError('root', { message: getErrorMessage(error) }),
    ),
  );

  return {
    ...form,
    isSubmitting,
    submitError: errors.root?.message,
    submit() {
      if (!isSubmitting) void handleSubmit();
    },
  };
}
