import { passwordChangeSchema } from '@plinth/domain/account/credentials';
import {
  CURRENT_PASSWORD_FIELD_PROPS,
  NEW_PASSWORD_FIELD_PROPS,
} from '@/components/auth/field-props';
import { GuardedFormScreen } from '@/components/shell/GuardedFormScreen';
import { FormField, Text } from '@/components/ui';
import { useAccount } from '@/lib/account/context';
import { useValidatedForm } from '@/lib/hooks/use-validated-form';
import { showToast } from '@/lib/toast';

export function ChangePasswordScreen() {
  const { api } = useAccount();
  const form = useValidatedForm(
    passwordChangeSchema,
    { password: '', newPassword: '' },
    async (values) => {
      await api.post('/account/password', values);
      showToast('Password changed');
    },
  );

  return (
    <GuardedFormScreen title="Change password" submitLabel="Save password" form={form}>
      <Text color="muted">
        You stay signed in on this phone. Your other devices are signed out.
      </Text>
      <FormField
        control={form.control}
        name="password"
        label="Current password"
        {...CURRENT_PASSWORD_FIELD_PROPS}
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('newPassword')}
      />
      <FormField
        control={form.control}
        name="newPassword"
        label="New password"
        {...NEW_PASSWORD_FIELD_PROPS}
        returnKeyType="done"
        onSubmitEditing={form.submit}
      />
    </GuardedFormScreen>
  );
}
