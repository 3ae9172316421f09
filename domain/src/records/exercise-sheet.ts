import { escape as escapeHtml } from 'es-toolkit/string';
import type { FieldsOf } from './fields';
import { formatRecordDate } from './labels';
import { formatDose } from './prescription';

export const SHEET_TITLE = 'Home exercises';

export interface SheetExercise {
  prescription: FieldsOf<'prescription'>;
  technique: string;
  /** Data URIs, because iOS cannot print HTML that refers to local files. */
  pictureUris: string[];
}

const PICTURE_CAPTIONS = ['Start', 'End'];

// For paper, so it is black on white in every theme.
const STYLES = `
  @page { margin: 14mm; }
  body { font: 12pt/1.45 -apple-system, Roboto, sans-serif; margin: 0; overflow-wrap: anywhere; }
  h1 { font-size: 22pt; margin: 0; }
  h2 { font-size: 14pt; margin: 0; }
  p { margin: 4pt 0; }
  section { display: flex; gap: 10pt; padding: 12pt 0; break-inside: avoid; }
  section, header { border-bottom: 1px solid silver; }
  section > div { flex: 1; }
  figure { width: 25%; margin: 0; font-size: 10pt; text-align: center; }
  img { width: 100%; border-radius: 6pt; }
  .note { padding-left: 8pt; border-left: 3px solid gray; white-space: pre-wrap; }
  footer { padding-top: 12pt; font-weight: bold; }
`;

function renderExercise(
  { prescription, technique, pictureUris }: SheetExercise,
  index: number,
): string {
  const figures = pictureUris.map(
    (uri, pictureIndex) => `<figure>
      <img src="${escapeHtml(uri)}" alt="">
      <figcaption>${PICTURE_CAPTIONS[pictureIndex] ?? ''}</figcaption>
    </figure>`,
  );
  return `<section>
    <div>
      <h2>${index + 1}. ${escapeHtml(prescription.exerciseName)}</h2>
      <p><strong>${formatDose(prescription)}</strong></p>
      <p>${escapeHtml(technique)}</p>
      ${prescription.note && `<p class="note">${escapeHtml(prescription.note)}</p>`}
    </div>
    ${figures.join('')}
  </section>`;
}

export function renderExerciseSheet(patientName: string, exercises: SheetExercise[]): string {
  return `<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>${SHEET_TITLE}</title>
    <style>${STYLES}</style>
  </head>
  <body>
    <header>
      <h1>${SHEET_TITLE}</h1>
      <p>${escapeHtml(patientName)} · ${formatRecordDate(Date.now())}</p>
    </header>
    ${exercises.map(renderExercise).join('')}
    <footer>
      Stop and contact your physiotherapist if an exercise causes sharp or worsening pain,
      numbness or dizziness.
    </footer>
  </body>
</html>`;
}
