import { noop } from 'es-toolkit/function';
import { isEqual } from 'es-toolkit/predicate';
import { useEffect, useState } from 'react';
import type { DefaultValues, FieldValues } from 'react-hook-form';
import type { z } from 'zod';
import { useAccount } from '../account/context';
import { useOnBackground } from '../hooks/use-on-background';
import { useValidatedForm } from '../hooks/use-validated-form';
import { createDraftWriter } from './draft-writer';
import type { FormDraftKey } from './engine/form-drafts';

/** Where a form keeps its draft, and how it saves its values. */
export interface FormTarget<Output, Snapshot> {
  draftKey: FormDraftKey;
  /** The record that the form edits, or null when it creates one. */
  record: Snapshot;
  /**
   * `snapshot` is `record` as it was when the edit began. It is stored with the draft, so that a
   * restored form does not overwrite what a sync has delivered since.
   */
  saveValues(values: Output, snapshot: Snapshot): Promise<unknown>;
}

/** A validated form whose values survive a kill, a sign-out and a 401 as a sealed draft. */
export function useRecordForm<Input extends FieldValues, Output extends FieldValues, Snapshot>(
  schema: z.ZodType<Output, Input>,
  defaultValues: DefaultValues<Input>,
  target: FormTarget<Output, Snapshot>,
) {
  const { records } = useAccount();
  const [draftKey] = useState(target.draftKey);
  const [{ snapshot, isRestored }, setOrigin] = useState({
    snapshot: target.record,
    isRestored: false,
  });
  const [draftWriter] = useState(() =>
    createDraftWriter((draft) => records.writeFormDraft(draftKey, draft)),
  );

  const form = useValidatedForm(schema, defaultValues, async (values) => {
    await target.saveValues(values, snapshot);
    await draftWriter.removeDraft();
  });
  const { reset, subscribe } = form;

  useEffect(() => {
    records.readFormDraft<{ values: Input; snapshot: Snapshot }>(draftKey).then((draft) => {
      if (!draft) return;
      setOrigin({ snapshot: draft.snapshot, isRestored: true });
      reset(draft.values, { keepDefaultValues: true });
    }, noop);
  }, [records, draftKey, reset]);

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback({ type, values, defaultValues: initialValues }) {
          if (type !== 'change') return;
          draftWriter.scheduleWrite(isEqual(values, initialValues) ? null : { values, snapshot });
        },
      }),
    [subscribe, draftWriter, snapshot],
  );
  useOnBackground(draftWriter.flushWrite);

  return { ...form, isRestored, discardDraft: draftWriter.removeDraft };
}
