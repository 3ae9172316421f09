import type { RecordKey } from '@plinth/domain/records/record';
import { noop } from 'es-toolkit/function';
import { useAudioRecorder } from 'expo-audio';
import { useEffect, useMemo } from 'react';
import { useAccount } from '../../account/context';
import { createMicrophone, SPEECH_RECORDING_OPTIONS } from './microphone';
import { createPartRecorder } from './part-recorder';

/** Android leaves an unplayable file when it is stopped sooner than this. */
const MIN_PART_DURATION_MS = 300;

/** Records into the session that `ensureSession` resolves with. `ensureSession` must be stable. */
export function usePartRecorder(ensureSession: () => Promise<RecordKey>) {
  const { records, services } = useAccount();
  const audioRecorder = useAudioRecorder(SPEECH_RECORDING_OPTIONS);

  const recorder = useMemo(
    () =>
      createPartRecorder(createMicrophone(audioRecorder), async ({ uri, durationMs }) => {
        if (durationMs >= MIN_PART_DURATION_MS) {
          const bytes = await services.temporaryFiles.readBytes(uri);
          await records.addAudioPart(await ensureSession(), bytes, durationMs);
        }
        // A failure must not repeat the save. The file is then removed at the next launch.
        await services.temporaryFiles.remove(uri).catch(noop);
      }),
    [audioRecorder, records, ensureSession, services],
  );

  useEffect(() => () => void recorder.pause().catch(noop), [recorder]);
  return recorder;
}
