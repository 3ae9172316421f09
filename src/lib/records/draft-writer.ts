import { debounce, noop } from 'es-toolkit/function';

export const DRAFT_WRITE_DELAY_MS = 300;

/**
 * Writes a form's draft once typing pauses. A failure is ignored: the form still holds its values,
 * and submitting it reports the same storage error.
 */
export function createDraftWriter(writeDraft: (draft: object | null) => Promise<void>) {
  let isRemoved = false;
  const scheduleWrite = debounce((draft: object | null) => {
    if (!isRemoved) writeDraft(draft).catch(noop);
  }, DRAFT_WRITE_DELAY_MS);

  /** Later writes are ignored, because iOS can commit an autocorrection as the form closes. */
  function removeDraft(): Promise<void> {
    isRemoved = true;
    return writeDraft(null).catch(noop);
  }

  return { scheduleWrite, flushWrite: scheduleWrite.flush, removeDraft };
}
