import { passwordConfirmationSchema } from '@plinth/domain/account/credentials';
import { CURRENT_PASSWORD_FIELD_PROPS } from '@/components/auth/field-props';
import { FormScreen } from '@/components/shell/FormScreen';
import { FormField, Notice, Text } from '@/components/ui';
import { exportAccountData } from '@/lib/account/account-data';
import { useAccount } from '@/lib/account/context';
import { useValidatedForm } from '@/lib/hooks/use-validated-form';

export function ExportDataScreen() {
  const account = useAccount();
  const form = useValidatedForm(
    passwordConfirmationSchema,
    { password: '' },
    async ({ password }, { resetField }) => {
      await exportAccountData(account, password);
      resetField('password');
    },
  );

  return (
    <FormScreen title="Export my data" submitLabel="Export" form={form}>
      <Text>
        One JSON file with your profile, answers and patient records, and the progress, favourites
        and notes kept on this phone. Audio recordings are left out.
      </Text>
      <Notice
        tone="warning"
        message="Anyone who has the file can read it, patients’ details included."
      />
      <FormField
        control={form.control}
        name="password"
        label="Your password"
        {...CURRENT_PASSWORD_FIELD_PROPS}
        returnKeyType="go"
        onSubmitEditing={form.submit}
      />
    </FormScreen>
  );
}
