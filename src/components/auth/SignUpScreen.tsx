import { signUpSchema } from '@plinth/domain/account/credentials';
import { router } from 'expo-router';
import { Button, FormField, FormSubmit } from '@/components/ui';
import { useSession } from '@/lib/account/context';
import { useValidatedForm } from '@/lib/hooks/use-validated-form';
import { AuthScreen } from './AuthScreen';
import {
  DISPLAY_NAME_FIELD_PROPS,
  EMAIL_FIELD_PROPS,
  NEW_PASSWORD_FIELD_PROPS,
} from './field-props';

export function SignUpScreen() {
  const session = useSession();
  const form = useValidatedForm(
    signUpSchema,
    { displayName: '', email: '', password: '' },
    async (values) => session.signIn(await session.publicApi.post('/auth/sign-up', values)),
  );

  return (
    <AuthScreen
      title="Create your account"
      subtitle="Every subject has free topics to start with."
      links={
        <Button
          variant="plain"
          label="I already have an account"
          onPress={() => router.replace('/sign-in')}
        />
      }
    >
      <FormField
        control={form.control}
        name="displayName"
        {...DISPLAY_NAME_FIELD_PROPS}
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('email')}
      />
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
        {...NEW_PASSWORD_FIELD_PROPS}
        returnKeyType="go"
        onSubmitEditing={form.submit}
      />
      <FormSubmit form={form} label="Create account" />
    </AuthScreen>
  );
}
