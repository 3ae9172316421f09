import type { ExerciseEntry } from '@plinth/domain/pack/library';
import { getLibraryPath } from '@plinth/domain/pack/paths';
import type { PatientChart } from '@plinth/domain/records/chart';
import { renderExerciseSheet } from '@plinth/domain/records/exercise-sheet';
import type { Account } from '../account/open-account';
import { createPackQuery } from '../content/queries';

async function loadPictureUri({ content, services }: Account, path: string): Promise<string> {
  const bytes = await services.files.readBytes(await content.locateFile(path));
  const binaryText = Array.from(bytes ?? [], (byte) => String.fromCharCode(byte)).join('');
  return `data:image/webp;base64,${btoa(binaryText)}`;
}

/** Returns the patient's home-exercise sheet as self-contained HTML. */
export async function buildExerciseSheet(account: Account, chart: PatientChart): Promise<string> {
  const entries = await account.queryClient.fetchQuery(
    createPackQuery<ExerciseEntry[]>(account, getLibraryPath('exercise')),
  );
  const exercises = await Promise.all(
    chart.prescriptions.map(async ({ fields: prescription }) => {
      const entry = entries.find(({ id }) => id === prescription.exerciseId);
      const pictureUris = await Promise.all(
        (entry?.photos ?? []).map((path) => loadPictureUri(account, path)),
      );
      return { prescription, technique: entry?.technique ?? '', pictureUris };
    }),
  );
  return renderExerciseSheet(chart.patient.fields.name, exercises);
}
