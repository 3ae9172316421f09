import {
  CODE_LIFETIME_MINUTES,
  phoneConfirmationSchema,
  phoneRequestSchema,
} from '@plinth/domain/account/credentials';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { CODE_FIELD_PROPS, CURRENT_PASSWORD_FIELD_PROPS } from '@/components/auth/field-props';
import { FormScreen } from '@/components/shell/FormScreen';
import { Screen, ScreenScroll } from '@/components/shell/Screen';
import { Button, ErrorNotice, FormField, Notice, Text } from '@/components/ui';
import { useAccount, useProfile } from '@/lib/account/context';
import { confirmPhoneNumber, removePhoneNumber } from '@/lib/account/profile-actions';
import { useValidatedForm } from '@/lib/hooks/use-validated-form';

const TITLE = 'Phone number';

function NumberStep({
  phoneNumber,
  onSent,
}: {
  phoneNumber: string;
  onSent(phoneNumber: string): void;
}) {
  const { api } = useAccount();
  const form = useValidatedForm(
    phoneRequestSchema,
    { phoneNumber, password: '' },
    async (values) => {
      await api.post('/account/phone', values);
      onSent(values.phoneNumber);
    },
  );
  return (
    <FormScreen title={TITLE} submitLabel="Text me a code" form={form}>
      <Text color="muted">Confirm a number to get your sign-in codes by text.</Text>
      <FormField
        control={form.control}
        name="phoneNumber"
        label="Mobile number"
        hint="Start with + and the country code"
        keyboardType="phone-pad"
        autoComplete="tel"
      />
      <FormField
        control={form.control}
        name="password"
        label="Your password"
        {...CURRENT_PASSWORD_FIELD_PROPS}
        returnKeyType="send"
        onSubmitEditing={form.submit}
      />
    </FormScreen>
  );
}

function CodeStep({ phoneNumber, onRestart }: { phoneNumber: string; onRestart(): void }) {
  const account = useAccount();
  const form = useValidatedForm(phoneConfirmationSchema, { phoneNumber, code: '' }, (values) =>
    confirmPhoneNumber(account, values),
  );
  return (
    <FormScreen title={TITLE} submitLabel="Confirm number" form={form}>
      <Text color="muted">
        We sent a code to {phoneNumber}. It works for {CODE_LIFETIME_MINUTES} minutes.
      </Text>
      <FormField control={form.control} name="code" {...CODE_FIELD_PROPS} autoFocus />
      <Button variant="plain" label="Change the number or send again" onPress={onRestart} />
    </FormScreen>
  );
}

function AddNumberFlow() {
  const [{ phoneNumber, isCodeSent }, setRequest] = useState({
    phoneNumber: '',
    isCodeSent: false,
  });
  if (isCodeSent) {
    return (
      <CodeStep
        phoneNumber={phoneNumber}
        onRestart={() => setRequest({ phoneNumber, isCodeSent: false })}
      />
    );
  }
  return (
    <NumberStep
      phoneNumber={phoneNumber}
      onSent={(sentNumber) => setRequest({ phoneNumber: sentNumber, isCodeSent: true })}
    />
  );
}

export function PhoneNumberScreen() {
  const account = useAccount();
  const { phoneNumber } = useProfile();
  const removal = useMutation({ mutationFn: () => removePhoneNumber(account) });
  if (!phoneNumber) return <AddNumberFlow />;
  return (
    <Screen title={TITLE}>
      <ScreenScroll>
        <Notice tone="success" message={`${phoneNumber} is confirmed for sign-in codes.`} />
        <ErrorNotice error={removal.error} />
        <Button
          variant="secondary"
          label="Remove number"
          isLoading={removal.isPending}
          onPress={removal.mutate}
        />
      </ScreenScroll>
    </Screen>
  );
}
