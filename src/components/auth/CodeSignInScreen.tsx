import { signInCodeConfirmationSchema } from '@plinth/domain/account/credentials';
import { FormField, FormSubmit } from '@/components/ui';
import { useSession } from '@/lib/account/context';
import { useIsSmsAvailable } from '@/lib/account/use-is-sms-available';
import { useValidatedForm } from '@/lib/hooks/use-validated-form';
import { CodeFlowScreen } from './CodeFlowScreen';
import { CODE_FIELD_PROPS } from './field-props';

function SignInCodeForm({ email }: { email: string }) {
  const session = useSession();
  const form = useValidatedForm(signInCodeConfirmationSchema, { email, code: '' }, async (values) =>
    session.signIn(await session.publicApi.post('/auth/code/confirm', values)),
  );
  return (
    <>
      <FormField
        control={form.control}
        name="code"
        {...CODE_FIELD_PROPS}
        autoFocus
        onSubmitEditing={form.submit}
      />
      <FormSubmit form={form} label="Sign in" />
    </>
  );
}

export function CodeSignInScreen() {
  const { publicApi } = useSession();
  const isSmsAvailable = useIsSmsAvailable();
  return (
    <CodeFlowScreen
      title="Sign in with a code"
      subtitle="We will send you a code to use in place of your password."
      isSmsOffered={isSmsAvailable}
      requestCode={(request) => publicApi.post('/auth/code', request)}
      renderCodeForm={(email) => <SignInCodeForm email={email} />}
    />
  );
}
