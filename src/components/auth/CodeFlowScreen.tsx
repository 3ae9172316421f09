import {
  CODE_LIFETIME_MINUTES,
  codeRequestSchema,
  type CodeRequest,
} from '@plinth/domain/account/credentials';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { Controller } from 'react-hook-form';
import { Button, FormField, FormSubmit, SegmentedControl } from '@/components/ui';
import { useValidatedForm } from '@/lib/hooks/use-validated-form';
import { AuthScreen } from './AuthScreen';
import { EMAIL_FIELD_PROPS } from './field-props';

const CHANNEL_OPTIONS = [
  { value: 'email', label: 'By email' },
  { value: 'sms', label: 'By text' },
] as const;

function describeSentCode({ email, channel }: CodeRequest): string {
  const condition =
    channel === 'sms' ? 'has a phone number confirmed in Profile' : 'has an account';
  return `If ${email} ${condition}, a code is on its way. It works for ${CODE_LIFETIME_MINUTES} minutes.`;
}

interface CodeFlowScreenProps {
  title: string;
  /** Shown until a code is sent. */
  subtitle: string;
  isSmsOffered?: boolean;
  requestCode(request: CodeRequest): Promise<unknown>;
  renderCodeForm(email: string): ReactNode;
}

/** Asks for an email address, requests a one-time code, then shows the form that takes the code. */
export function CodeFlowScreen({
  title,
  subtitle,
  isSmsOffered,
  requestCode,
  renderCodeForm,
}: CodeFlowScreenProps) {
  const [sentRequest, setSentRequest] = useState<CodeRequest | null>(null);
  const form = useValidatedForm(
    codeRequestSchema,
    { email: '', channel: 'email' },
    async (request) => {
      await requestCode(request);
      setSentRequest(request);
    },
  );

  const links = (
    <>
      {sentRequest && (
        <Button variant="plain" label="Get a new code" onPress={() => setSentRequest(null)} />
      )}
      <Button
        variant="plain"
        label="Back to sign in"
        onPress={() => router.dismissTo('/sign-in')}
      />
    </>
  );

  if (sentRequest) {
    return (
      <AuthScreen title={title} subtitle={describeSentCode(sentRequest)} links={links}>
        {renderCodeForm(sentRequest.email)}
      </AuthScreen>
    );
  }
  return (
    <AuthScreen title={title} subtitle={subtitle} links={links}>
      <FormField
        control={form.control}
        name="email"
        {...EMAIL_FIELD_PROPS}
        returnKeyType="send"
        onSubmitEditing={form.submit}
      />
      {isSmsOffered && (
        <Controller
          control={form.control}
          name="channel"
          render={({ field: { value, onChange } }) => (
            <SegmentedControl
              label="Delivery"
              options={CHANNEL_OPTIONS}
              value={value}
              onChange={onChange}
            />
          )}
        />
      )}
      <FormSubmit form={form} label="Send me a code" />
    </AuthScreen>
  );
}
