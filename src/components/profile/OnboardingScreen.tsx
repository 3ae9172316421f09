import type { Role } from '@plinth/domain/account/profile';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { View } from 'react-native';
import { ScreenFrame, ScreenScroll } from '@/components/shell/Screen';
import { Button, ErrorNotice, Heading, Text } from '@/components/ui';
import { useAccount } from '@/lib/account/context';
import { updateProfile } from '@/lib/account/profile-actions';
import { InterestPicker } from './InterestPicker';
import { RolePicker } from './RolePicker';

export function OnboardingScreen() {
  const account = useAccount();
  const [role, setRole] = useState<Role>('student');
  const [interests, setInterests] = useState<string[]>([]);
  const saveMutation = useMutation({
    mutationFn: () => updateProfile(account, { role, interests }),
  });

  return (
    <ScreenFrame
      footer={
        <>
          <ErrorNotice error={saveMutation.error} />
          <Button
            testID="submit"
            label="Start"
            isLoading={saveMutation.isPending}
            onPress={saveMutation.mutate}
          />
        </>
      }
    >
      <ScreenScroll>
        <View className="gap-1.5 pt-5">
          <Heading level={1} variant="display">
            Make Plinth yours
          </Heading>
          <Text color="muted">
            Your interests decide what Home suggests. You can change them later in Profile.
          </Text>
        </View>
        <RolePicker role={role} onChange={setRole} />
        <InterestPicker interests={interests} onChange={setInterests} />
      </ScreenScroll>
    </ScreenFrame>
  );
}
