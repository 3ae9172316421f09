import { passwordConfirmationSchema } from '@plinth/domain/account/credentials';
import { CURRENT_PASSWORD_FIELD_PROPS } from '@/components/auth/field-props';
import { FormScreen } from '@/components/shell/FormScreen';
import { FormField, Notice, Text } from '@/components/ui';
import { deleteAccount } from '@/lib/account/account-data';
import { useAccount, useProfile, useSession } from '@/lib/account/context';
import { useValidatedForm } from '@/lib/hooks/use-validated-form';
import { showToast } from '@/lib/toast';

export function DeleteAccountScreen() {
  const account = useAccount();
  const session = useSession();
  const { email, isPro } = useProfile();
  const form = useValidatedForm(
    passwordConfirmationSchema,
    { password: '' },
    async ({ password }) => {
      await deleteAccount(account, session, password);
      showToast('Your account has been deleted');
    },
  );

  return (
    <FormScreen
      title="Delete my account"
      submitLabel="Delete everything"
      submitVariant="danger"
      form={form}
    >
      <Text variant="strong">This cannot be undone.</Text>
      <Text>
        The account {email} will be removed from Plinth and from this phone, with all its patients,
        notes, recordings and progress. Export your data first if you need a copy.
      </Text>
      {isPro && (
        <Notice
          tone="warning"
          message="A subscription keeps renewing until you cancel it in your store account."
        />
      )}
      <FormField
        control={form.control}
        name="password"
        label="Your password"
        {...CURRENT_PASSWORD_FIELD_PROPS}
      />
    </FormScreen>
  );
}
