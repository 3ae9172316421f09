import { AUDIO_EXTENSIONS } from '@plinth/domain/records/audio';
import type { RecordOf } from '@plinth/domain/records/record';
import type { Account } from '../../account/open-account';
import { getRecordsDirectory } from '../account-records';

const getPlaybackDirectory = (account: Account) => `${getRecordsDirectory(account.id)}/playback`;

export function removePlaybackFile(account: Account): Promise<void> {
  return account.services.files.remove(getPlaybackDirectory(account));
}

/** Unseals `part` for the player, which reads only plain files, in place of the previous part. */
export async function writePlaybackFile(
  account: Account,
  part: RecordOf<'audioPart'>,
): Promise<string> {
  const { files } = account.services;
  const bytes = await account.records.loadAudio(part);
  const path = `${getPlaybackDirectory(account)}/${part.id}.${AUDIO_EXTENSIONS[part.fields.mimeType]}`;
  await removePlaybackFile(account);
  await files.write(path, bytes);
  return files.getUri(path);
}
