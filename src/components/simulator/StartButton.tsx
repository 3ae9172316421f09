import { useMutation } from '@tanstack/react-query';
import { Button, ErrorNotice } from '@/components/ui';
import { useAccount } from '@/lib/account/context';
import { startSession } from '@/lib/simulator/queries';

interface StartButtonProps {
  label: string;
  scenarioId: string;
  onStarted(sessionId: string): void;
}

export function StartButton({ label, scenarioId, onStarted }: StartButtonProps) {
  const account = useAccount();
  const { mutate, isPending, error } = useMutation({
    mutationFn: () => startSession(account, scenarioId),
  });
  return (
    <>
      <ErrorNotice error={error} />
      <Button
        label={label}
        isLoading={isPending}
        onPress={() => mutate(undefined, { onSuccess: ({ id }) => onStarted(id) })}
      />
    </>
  );
}
