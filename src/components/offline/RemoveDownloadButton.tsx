import { useState } from 'react';
import { useStore } from 'zustand';
import { Button, ConfirmSheet } from '@/components/ui';
import { useAccount } from '@/lib/account/context';
import { getErrorMessage } from '@/lib/api/errors';
import { showToast } from '@/lib/toast';

export function RemoveDownloadButton() {
  const { offlinePack } = useAccount();
  const hasDownload = useStore(offlinePack.settings, ({ mode }) => mode !== 'off');
  const [isConfirming, setIsConfirming] = useState(false);

  function removeDownload(): void {
    setIsConfirming(false);
    offlinePack.removeDownload().then(
      () => showToast('Download removed'),
      (error: unknown) => showToast(getErrorMessage(error)),
    );
  }

  return (
    <>
      {hasDownload && (
        <Button variant="danger" label="Remove download" onPress={() => setIsConfirming(true)} />
      )}
      <ConfirmSheet
        title="Remove the download?"
        message="Topics and pictures will need a connection again. Your progress, notes and patients stay."
        confirmLabel="Remove"
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        onConfirm={removeDownload}
      />
    </>
  );
}
