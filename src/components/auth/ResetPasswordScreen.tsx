import { resetConfirmationSchema } from '@plinth/domain/account/credentials';
import { FormField, FormSubmit } from '@/components/ui';
import { useSession } from '@/lib/account/context';
import { useValidatedForm } from '@/lib/hooks/use-validated-form';
import { CodeFlowScreen } from './CodeFlowScreen';
import { CODE_FIELD_PROPS, NEW_PASSWORD_FIELD_PROPS } from './field-props';

function NewPasswordForm({ email }: { email: string }) {
  const session = useSession();
  const form = useValidatedForm(
    resetConfirmationSchema,
    { email, code: '', password: '' },
    async (values) => session.signIn(await session.publicApi.post('/auth/reset/confirm', values)),
  );
  return (
    <>
      <FormField control={form.control} name="code" {...CODE_FIELD_PROPS} />
      <FormField
        control={form.control}
        name="password"
        label="New password"
        {...NEW_PASSWORD_FIELD_PROPS}
        returnKeyType="go"
        onSubmitEditing={form.submit}
      />
      <FormSubmit form={form} label="Save and sign in" />
    </>
  );
}

export function ResetPasswordScreen() {
  const { publicApi } = useSession();
  return (
    <CodeFlowScreen
      title="Reset your password"
      subtitle="We will email you a code to choose a new one."
      requestCode={({ email }) => publicApi.post('/auth/reset', { email })}
      renderCodeForm={(email) => <NewPasswordForm email={email} />}
    />
  );
}
