import { findPartAt } from '@plinth/domain/records/chart';
import type { RecordOf } from '@plinth/domain/records/record';
import { useMutation } from '@tanstack/react-query';
import { withTimeout } from 'es-toolkit/promise';
import { useEventListener } from 'expo';
import { setAudioModeAsync, useAudioPlayer, type AudioPlayer } from 'expo-audio';
import { useEffect, useRef, useState } from 'react';
import { useAccount } from '../../account/context';
import { AppError } from '../../api/errors';
import { removePlaybackFile, writePlaybackFile } from './playback-file';

const LOAD_TIMEOUT_MS = 10_000;

function loadSource(player: AudioPlayer, uri: string): Promise<void> {
  return new Promise((resolve, reject) => {
    const subscription = player.addListener('playbackStatusUpdate', ({ isLoaded, error }) => {
      if (!isLoaded && !error) return;
      subscription.remove();
      if (error)
        reject(new AppError('playback_failed', 'This recording cannot be played on this phone.'));
      else resolve();
    });
    player.replace({ uri });
  });
}

/** Plays `parts` as one recording. */
export function usePlayback(parts: RecordOf<'audioPart'>[]) {
  const account = useAccount();
  const player = useAudioPlayer(null, {
    updateInterval: 250,
    // Otherwise iOS deactivates the session 100 ms after a pause, as the next part is starting.
    keepAudioSessionActive: true,
  });
  const isMounted = useRef(false);
  const loadedPart = useRef<ReturnType<typeof findPartAt>>(null);
  const [{ isPlaying, positionMs }, setProgress] = useState({ isPlaying: false, positionMs: 0 });

  async function playFrom(targetMs: number): Promise<void> {
    const target = findPartAt(parts, targetMs);
    loadedPart.current = null;
    player.pause();
    setProgress({ isPlaying: false, positionMs: target ? targetMs : 0 });
    if (!target) return removePlaybackFile(account);

    const uri = await writePlaybackFile(account, target.part);
    // The player was unmounted during the download, after its cleanup had run.
    if (!isMounted.current) return removePlaybackFile(account);
    await withTimeout(() => loadSource(player, uri), LOAD_TIMEOUT_MS);
    if (targetMs > target.startMs) await player.seekTo((targetMs - target.startMs) / 1000);
    await setAudioModeAsync({ allowsRecording: false, playsInSilentMode: true });
    loadedPart.current = target;
    player.play();
  }
  const { mutate: startPlayback, isPending, error } = useMutation({ mutationFn: playFrom });

  useEventListener(player, 'playbackStatusUpdate', ({ playing, currentTime, didJustFinish }) => {
    if (!loadedPart.current) return;
    const { part, startMs } = loadedPart.current;
    if (didJustFinish) {
      loadedPart.current = null;
      startPlayback(startMs + part.fields.durationMs);
    } else {
      setProgress({ isPlaying: playing, positionMs: startMs + currentTime * 1000 });
    }
  });

  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
      void removePlaybackFile(account);
    };
  }, [account]);

  return {
    isPlaying,
    positionMs,
    isLoading: isPending,
    error,
    play: () => (loadedPart.current ? player.play() : startPlayback(positionMs)),
    pause: () => player.pause(),
    skip: (offsetMs: number) => startPlayback(Math.max(0, positionMs + offsetMs)),
  };
}
