import {
  CODE_LIFETIME_MINUTES,
  resetConfirmationSchema,
  resetRequestSchema,
} from '@plinth/domain/account/credentials';
import { router } from 'expo-router';
import { useState } from 'react';
import { Button, FormField, Notice } from '@/components/ui';
import { useSession } from '@/lib/account/context';
import { useValidatedForm } from '@/lib/hooks/use-validated-form';
import { AuthScreen, EMAIL_FIELD_PROPS, NEW_PASSWORD_FIELD_PROPS } from './AuthScreen';

function CodeRequestForm({ email, onSent }: { email: string; onSent(email: string): void }) {
  const { publicApi } = useSession();
  const form = useValidatedForm(resetRequestSchema, { email }, async (values) => {
    await publicApi.post('/auth/reset', values);
    onSent(values.email);
  });
  return (
    <>
      <FormField
        control={form.control}
        name="email"
        {...EMAIL_FIELD_PROPS}
        returnKeyType="send"
        onSubmitEditing={form.submit}
      />
      <Notice tone="danger" message={form.submitError} />
      <Button
        testID="submit"
        label="Send me a code"
        isLoading={form.isSubmitting}
        onPress={form.submit}
      />
    </>
  );
}

function NewPasswordForm({ email }: { email: string }) {
  const session = useSession();
  const form = useValidatedForm(
    resetConfirmationSchema,
    { email, code: '', password: '' },
    async (values) => session.signIn(await session.publicApi.post('/auth/reset/confirm', values)),
  );
  return (
    <>
      <FormField
        control={form.control}
        name="code"
        label="Code"
        keyboardType="number-pad"
        autoComplete="one-time-code"
      />
      <FormField
        control={form.control}
        name="password"
        label="New password"
        {...NEW_PASSWORD_FIELD_PROPS}
        returnKeyType="go"
        onSubmitEditing={form.submit}
      />
      <Notice tone="danger" message={form.submitError} />
      <Button
        testID="submit"
        label="Save and sign in"
        isLoading={form.isSubmitting}
        onPress={form.submit}
      />
    </>
  );
}

export function ResetPasswordScreen() {
  const [{ email, isCodeSent }, setRequest] = useState({ email: '', isCodeSent: false });
  return (
    <AuthScreen
      title="Reset your password"
      subtitle={
        isCodeSent
          ? `If ${email} has an account, a code is on its way. It works for ${CODE_LIFETIME_MINUTES} minutes.`
          : 'We will email you a code to choose a new one.'
      }
      links={
        <>
          {isCodeSent && (
            <Button
              variant="plain"
              label="Get a new code"
              onPress={() => setRequest({ email, isCodeSent: false })}
            />
          )}
          <Button
            variant="plain"
            label="Back to sign in"
            onPress={() => router.dismissTo('/sign-in')}
          />
        </>
      }
    >
      {isCodeSent ? (
        <NewPasswordForm email={email} />
      ) : (
        <CodeRequestForm
          email={email}
          onSent={(sentEmail) => setRequest({ email: sentEmail, isCodeSent: true })}
        />
      )}
    </AuthScreen>
  );
}
