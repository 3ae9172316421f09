import { useMutation } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { ChoiceRow, ErrorNotice } from '@/components/ui';
import { useAccount } from '@/lib/account/context';

export function LockSetting() {
  const { patientLock } = useAccount();
  const { isEnabled } = useStore(patientLock.settings);
  const { mutate: setEnabled, error } = useMutation({ mutationFn: patientLock.setEnabled });
  return (
    <>
      <ChoiceRow
        role="checkbox"
        label="Lock patient records"
        detail="Ask for your face, fingerprint or passcode each time you come back to the app."
        isSelected={isEnabled}
        onPress={() => setEnabled(!isEnabled)}
      />
      <ErrorNotice error={error} />
    </>
  );
}
