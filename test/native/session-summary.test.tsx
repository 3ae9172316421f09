import { randomUUID } from 'node:crypto';
import { BLANK_PATIENT, createBlankSession } from '@plinth/domain/records/fields';
import { expectTextOnScreen, renderApp } from './support/render-app';

const patientId = randomUUID();
const sessionId = randomUUID();

test.each([
  [{ summaryStatus: 'pending' }, /Preparing the summary/],
  [{ summaryStatus: 'failed', summaryError: 'No speech server.' }, /No speech server/],
  [{ summaryStatus: 'done', summary: 'Knee pain.', transcript: '' }, 'No speech was transcribed.'],
])('a session with %j renders its state', async (fields, expectedText) => {
  const sharedValues = { patientId, conflicts: [], createdAt: new Date().toISOString() };
  const changes = [
    {
      ...sharedValues,
      kind: 'patient',
      id: patientId,
      fields: { ...BLANK_PATIENT, name: 'Test Patient' },
    },
    {
      ...sharedValues,
      kind: 'session',
      id: sessionId,
      fields: { ...createBlankSession(), isDraft: false, ...fields },
    },
  ];

  await renderApp(`/patient/${patientId}/session/${sessionId}`, {
    responses: { 'POST /patients/sync': { changes, cursor: 1, hasMore: false } },
  });

  await expectTextOnScreen(expectedText);
});
