import { signInSchema } from '@plinth/domain/account/credentials';
import { router } from 'expo-router';
import { useStore } from 'zustand';
import { Button, FormField, FormSubmit, Notice } from '@/components/ui';
import { useSession } from '@/lib/account/context';
import { useValidatedForm } from '@/lib/hooks/use-validated-form';
import { AuthScreen } from './AuthScreen';
import { CURRENT_PASSWORD_FIELD_PROPS, EMAIL_FIELD_PROPS } from './field-props';

export function SignInScreen() {
  const session = useSession();
  const hasExpired = useStore(session, (state) => state.hasExpired);
  const form = useValidatedForm(signInSchema, { email: '', password: '' }, async (values) =>
    session.signIn(await session.publicApi.post('/auth/sign-in', values)),
  );

  return (
    <AuthScreen
      title="Plinth"
      subtitle="Physiotherapy, from your first exam to your last patient of the day."
      links={
        <>
          <Button
            variant="secondary"
            label="Create an account"
            onPress={() => router.replace('/sign-up')}
          />
          <Button
            variant="plain"
            label="Use a one-time code"
            onPress={() => router.navigate('/sign-in-code')}
          />
          <Button
            variant="plain"
            label="Forgot your password?"
            onPress={() => router.navigate('/reset-password')}
          />
        </>
      }
    >
      {hasExpired && (
        <Notice message="You were signed out. Sign in again: everything saved on this phone is still here." />
      )}
      <FormField
        control={form.control}
        name="email"
        {...EMAIL_FIELD_PROPS}
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <FormField
        control={form.control}
        name="password"
        label="Password"
        {...CURRENT_PASSWORD_FIELD_PROPS}
        returnKeyType="go"
        onSubmitEditing={form.submit}
      />
      <FormSubmit form={form} label="Sign in" />
    </AuthScreen>
  );
}
