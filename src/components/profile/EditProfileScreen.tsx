import { profileUpdateSchema } from '@plinth/domain/account/profile';
import { Controller } from 'react-hook-form';
import { DISPLAY_NAME_FIELD_PROPS } from '@/components/auth/field-props';
import { GuardedFormScreen } from '@/components/shell/GuardedFormScreen';
import { FormField, Section } from '@/components/ui';
import { useAccount, useProfile } from '@/lib/account/context';
import { updateProfile } from '@/lib/account/profile-actions';
import { useValidatedForm } from '@/lib/hooks/use-validated-form';
import { showToast } from '@/lib/toast';
import { InterestPicker } from './InterestPicker';
import { RolePicker } from './RolePicker';

const formSchema = profileUpdateSchema.required();

export function EditProfileScreen() {
  const account = useAccount();
  const { displayName, role, interests } = useProfile();
  const form = useValidatedForm(
    formSchema,
    { displayName, role: role ?? 'student', interests },
    async (values) => {
      await updateProfile(account, values);
      showToast('Profile saved');
    },
  );

  return (
    <GuardedFormScreen title="Edit profile" submitLabel="Save" form={form}>
      <FormField control={form.control} name="displayName" {...DISPLAY_NAME_FIELD_PROPS} />
      <Section title="Role">
        <Controller
          control={form.control}
          name="role"
          render={({ field: { value, onChange } }) => (
            <RolePicker role={value} onChange={onChange} />
          )}
        />
      </Section>
      <Controller
        control={form.control}
        name="interests"
        render={({ field: { value, onChange } }) => (
          <InterestPicker interests={value} onChange={onChange} />
        )}
      />
    </GuardedFormScreen>
  );
}
