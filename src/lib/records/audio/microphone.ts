import { delay } from 'es-toolkit/promise';
import {
  RecordingPresets,
  setAudioModeAsync,
  type AudioRecorder,
  type RecordingOptions,
} from 'expo-audio';
import type { Microphone } from './part-recorder';

const SPEECH_BIT_RATE = 32_000;
const FINISH_EVENT_TIMEOUT_MS = 500;

/** Mono AAC: 30 minutes take about 7 MB. */
export const SPEECH_RECORDING_OPTIONS: RecordingOptions = {
  ...RecordingPresets.HIGH_QUALITY,
  sampleRate: 22_050,
  numberOfChannels: 1,
  bitRate: SPEECH_BIT_RATE,
  web: { bitsPerSecond: SPEECH_BIT_RATE },
};

function waitForFinishEvent(recorder: AudioRecorder): Promise<void> {
  return new Promise((resolve) => {
    const subscription = recorder.addListener('recordingStatusUpdate', () => {
      subscription.remove();
      resolve();
    });
  });
}

export function createMicrophone(recorder: AudioRecorder): Microphone {
  let finishEvent = Promise.resolve();
  return {
    getStatus: () => ({
      // On iOS, `getStatus().isRecording` is a cached state that stays true when AVAudioRecorder
      // fails to start or is paused by the system. The property reads AVAudioRecorder itself.
      isRecording: recorder.isRecording,
      durationMillis: recorder.getStatus().durationMillis,
    }),
    async startFile() {
      // On iOS, a late finish event of the previous file would mark the next file as stopped.
      await Promise.race([finishEvent, delay(FINISH_EVENT_TIMEOUT_MS)]);
      await setAudioModeAsync({
        allowsRecording: true,
        playsInSilentMode: true,
        interruptionMode: 'doNotMix',
      });
      // Without options, iOS records over the previous file.
      await recorder.prepareToRecordAsync(SPEECH_RECORDING_OPTIONS);
      recorder.record();
    },
    async finishFile() {
      finishEvent = waitForFinishEvent(recorder);
      await recorder.stop();
      if (!recorder.uri) throw new Error('AudioRecorder.uri is null after stop()');
      return recorder.uri;
    },
  };
}
