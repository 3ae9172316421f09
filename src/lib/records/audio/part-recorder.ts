import { MAX_RECORDING_MS } from '@plinth/domain/records/audio';
import { noop } from 'es-toolkit/function';
import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';
import { AppError } from '../../api/errors';

/** An unfinished m4a is unplayable. This leaves time to seal each part within two minutes. */
export const PART_DURATION_MS = 110_000;
const POLL_INTERVAL_MS = 250;

export interface Microphone {
  startFile(): Promise<void>;
  /** Returns the URI of the finished file. */
  finishFile(): Promise<string>;
  getStatus(): { isRecording: boolean; durationMillis: number };
}

export interface FinishedPart {
  uri: string;
  durationMs: number;
}

interface RecorderState {
  isRecording: boolean;
  /** The length of the whole recording, including earlier parts. */
  elapsedMs: number;
  /** Finished parts that `savePart` has not stored yet. */
  unsavedParts: FinishedPart[];
  error: unknown;
}

/** Records a session as consecutive parts, so that a kill loses only the part in progress. */
export function createPartRecorder(
  microphone: Microphone,
  savePart: (part: FinishedPart) => Promise<void>,
) {
  const store = createStore<RecorderState>(() => ({
    isRecording: false,
    elapsedMs: 0,
    unsavedParts: [],
    error: null,
  }));
  const runExclusively = pLimit(1);
  let pollTimer: ReturnType<typeof setInterval> | undefined;
  /** The value of `elapsedMs` when the open file began, or null while no file is open. */
  let partStartMs: number | null = null;

  async function startPart(): Promise<void> {
    await microphone.startFile();
    partStartMs = store.getState().elapsedMs;
  }

  /** Never decreases: iOS reports a duration of 0 once the system has stopped the recorder. */
  function updateElapsedMs(startMs: number): number {
    const reportedMs = Math.min(
      startMs + Math.round(microphone.getStatus().durationMillis),
      MAX_RECORDING_MS,
    );
    const elapsedMs = Math.max(reportedMs, store.getState().elapsedMs);
    store.setState({ elapsedMs });
    return elapsedMs;
  }

  async function finishPart(): Promise<void> {
    if (partStartMs === null) return;
    const durationMs = updateElapsedMs(partStartMs) - partStartMs;
    partStartMs = null;
    const part = { uri: await microphone.finishFile(), durationMs };
    store.setState(({ unsavedParts }) => ({ unsavedParts: [...unsavedParts, part] }));
  }

  function dequeuePart(): void {
    store.setState(({ unsavedParts }) => ({ unsavedParts: unsavedParts.slice(1) }));
  }

  async function saveParts(): Promise<void> {
    for (const part of store.getState().unsavedParts) {
      try {
        await savePart(part);
      } catch (error) {
        // A file that is not audio can never be saved, and would block every later part.
        if (error instanceof AppError && error.code === 'audio_unsupported') dequeuePart();
        throw error;
      }
      dequeuePart();
    }
  }

  async function stopAndSave(): Promise<void> {
    clearInterval(pollTimer);
    try {
      await finishPart();
      await saveParts();
      store.setState({ error: null });
    } finally {
      store.setState({ isRecording: false });
    }
  }

  async function pollMicrophone(): Promise<void> {
    if (partStartMs === null) return;
    const elapsedMs = updateElapsedMs(partStartMs);
    // The system pauses the recorder for a call.
    const isInterrupted = !microphone.getStatus().isRecording;
    if (isInterrupted || elapsedMs >= MAX_RECORDING_MS) return stopAndSave();
    if (elapsedMs - partStartMs < PART_DURATION_MS) return;
    await finishPart();
    await startPart();
    await saveParts();
  }

  /** Runs one step at a time. A failing step stops the recording and keeps what it can. */
  function runStep(step: () => Promise<void>): Promise<void> {
    return runExclusively(async () => {
      try {
        await step();
      } catch (error) {
        await stopAndSave().catch(noop);
        store.setState({ error });
        throw error;
      }
    });
  }

  async function startRecording(recordedMs: number): Promise<void> {
    if (store.getState().isRecording) return;
    store.setState({ elapsedMs: recordedMs, error: null });
    await saveParts();
    await startPart();
    store.setState({ isRecording: true });
    pollTimer = setInterval(() => runStep(pollMicrophone).catch(noop), POLL_INTERVAL_MS);
  }

  return {
    store,
    /** Continues a recording that is already `recordedMs` long. */
    start: (recordedMs: number) => runStep(() => startRecording(recordedMs)),
    /** Resolves once everything recorded is stored. It also retries the parts that failed. */
    pause: () => runStep(stopAndSave),
  };
}

export type PartRecorder = ReturnType<typeof createPartRecorder>;
