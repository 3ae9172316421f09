import { noop } from 'es-toolkit/function';
import pLimit from 'p-limit';
import { createStore } from 'zustand';
import { openPersistedStore } from '../stores/persisted-store';
import type { ContentStore, SyncProgress } from './content-store';

export interface PackSettings {
  /** The user's choice. While it is `on`, every sync downloads what the device lacks. */
  mode: 'off' | 'on' | 'paused';
  /** Set while a whole pack is on the device. */
  completePack: { version: number; sizeBytes: number; downloadedAt: string } | null;
}

export interface PackTransfer {
  isActive: boolean;
  /** Null when no download is known to be unfinished. */
  progress: SyncProgress | null;
  error: unknown;
}

export type PackState = 'none' | 'downloading' | 'paused' | 'failed' | 'ready';

const IDLE_TRANSFER: PackTransfer = { isActive: false, progress: null, error: null };

export function getPackState(
  { mode, completePack }: PackSettings,
  transfer: PackTransfer,
): PackState {
  if (mode === 'off') return 'none';
  if (mode === 'paused') return 'paused';
  // Checking for an update, or failing to, leaves a complete pack ready.
  if (completePack && !transfer.progress) return 'ready';
  if (transfer.isActive) return 'downloading';
  return transfer.error ? 'failed' : 'paused';
}

/** Schedules the content store's syncs, and widens them to the whole pack on request. */
export async function openOfflinePack(prefix: string, content: ContentStore, isPro: () => boolean) {
  const settings = await openPersistedStore<PackSettings>(
    { name: `${prefix}/offline-pack`, version: 1 },
    { mode: 'off', completePack: null },
  );
  const transfer = createStore(() => IDLE_TRANSFER);
  const runExclusively = pLimit(1);
  let abortController = new AbortController();

  async function syncAllFiles(): Promise<void> {
    abortController = new AbortController();
    const { signal } = abortController;
    transfer.setState({ isActive: true, error: null });
    try {
      const { version, sizeBytes } = await content.sync({
        scope: 'all',
        signal,
        onProgress: (progress) => transfer.setState({ progress }),
      });
      if (settings.getState().completePack?.version !== version) {
        settings.setState({
          completePack: { version, sizeBytes, downloadedAt: new Date().toISOString() },
        });
      }
      transfer.setState(IDLE_TRANSFER);
    } catch (error) {
      transfer.setState({ isActive: false, error: signal.aborted ? null : error });
      if (!signal.aborted) throw error;
    }
  }

  async function syncFiles(): Promise<void> {
    // The sync below removes paid files. `mode` stays, so a renewal restores the pack.
    if (!isPro() && settings.getState().completePack) settings.setState({ completePack: null });

    const { mode, completePack } = settings.getState();
    if (mode === 'on' && isPro()) return syncAllFiles();
    // Updating only the installed files would leave a complete pack without the new ones.
    if (!completePack) await content.sync({ scope: 'installed' });
  }

  const sync = () => runExclusively(syncFiles);

  /** Starts or resumes the download. Never rejects: a failure is reported through `transfer`. */
  async function startDownload(): Promise<void> {
    settings.setState({ mode: 'on' });
    // Set here too, because this sync can be queued behind another.
    transfer.setState({ isActive: true });
    await Promise.allSettled([sync()]);
  }

  /** Resolves once the running and the queued syncs have ended. */
  function pauseDownload(): Promise<void> {
    settings.setState({ mode: 'paused' });
    abortController.abort();
    return runExclusively(noop);
  }

  async function removeDownload(): Promise<void> {
    await pauseDownload();
    settings.setState({ mode: 'off', completePack: null });
    transfer.setState(IDLE_TRANSFER);
    await runExclusively(content.clear);
  }

  return { settings, transfer, sync, startDownload, pauseDownload, removeDownload };
}
