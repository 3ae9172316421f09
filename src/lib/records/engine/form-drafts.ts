import type { RecordKey } from '@plinth/domain/records/record';
import { uniq } from 'es-toolkit/array';
import pLimit from 'p-limit';
import { UNREADABLE, type SealedFiles } from './sealed-files';

const DIRECTORY = 'drafts';

export interface FormDraftKey {
  /** Deleting this record removes the draft. It is absent for a new patient. */
  owner?: Pick<RecordKey, 'id' | 'patientId'>;
  formName: string;
}

function getOwnerDirectory(owner: FormDraftKey['owner']): string {
  return owner ? [DIRECTORY, ...uniq([owner.patientId, owner.id])].join('/') : DIRECTORY;
}

const getDraftPath = ({ owner, formName }: FormDraftKey) =>
  `${getOwnerDirectory(owner)}/${formName}`;

/** The unvalidated values of forms that were not submitted. They are sealed and never synced. */
export function createFormDrafts(files: SealedFiles) {
  // Calls run in order, so that a slow write cannot recreate a removed draft.
  const runExclusively = pLimit(1);

  async function readDraft<Draft>(key: FormDraftKey): Promise<Draft | null> {
    const draft = await runExclusively(() => files.readJson<Draft>(getDraftPath(key)));
    return draft === UNREADABLE ? null : draft;
  }

  /** A null `draft` removes the stored one. */
  function writeDraft(key: FormDraftKey, draft: object | null): Promise<void> {
    const path = getDraftPath(key);
    return runExclusively(() => (draft ? files.writeJson(path, draft) : files.remove(path)));
  }

  function removeSubtree(root: RecordKey): Promise<void> {
    return runExclusively(() => files.remove(getOwnerDirectory(root)));
  }

  return { readDraft, writeDraft, removeSubtree };
}
