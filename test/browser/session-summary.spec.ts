import {
  AUDIO_SKIP_REASON,
  createDraftSession,
  encodeRecording,
  HUMAN_SPEECH,
  HUMAN_SPEECH_PHRASE,
} from '../support/recordings';
import { expect, test } from './support/fixtures';
import { inspectScreen } from './support/inspect-screen';

async function openDraftSession({ page, app, server }, notes: string, recording?: Buffer) {
  const session = await createDraftSession(server, (await app.signIn()).token, notes);
  if (recording) await session.uploadAudio(recording);
  await page.goto(`/patient/${session.patientId}`);
  await page.getByTestId('session-row').click();
}

async function saveAndReopenSession(page, app) {
  await app.tapButton('Save session');
  await page.getByTestId('session-row').click();
}

test('saving a session summarises its notes', async ({ page, app, server }) => {
  await openDraftSession({ page, app, server }, 'Left knee is less swollen. No night pain.');

  await saveAndReopenSession(page, app);

  await expect(page.getByTestId('session-summary')).toContainText('No night pain.');
  await expect(page.getByTestId('summary-card')).toContainText(
    'Educational support, not a diagnosis',
  );
});

test.describe('with a recording', () => {
  test.skip(AUDIO_SKIP_REASON !== '', AUDIO_SKIP_REASON);
  test.use({ permissions: ['microphone'] });

  test('the transcript appears, and a correction updates the summary', async ({
    page,
    app,
    server,
  }) => {
    await openDraftSession(
      { page, app, server },
      'Flexion 110 degrees. Review next week.',
      await encodeRecording(HUMAN_SPEECH),
    );
    await saveAndReopenSession(page, app);
    await expect(page.getByTestId('session-transcript')).toContainText(HUMAN_SPEECH_PHRASE, {
      timeout: 60_000,
    });

    await app.tapButton('Correct transcript');
    await page.getByTestId('transcript').fill('Nice day. My right knee does not lock any more.');
    await app.tapButton('Done');

    await expect(page.getByTestId('session-summary')).toContainText(
      '• My right knee does not lock any more.',
    );
    await page.getByText('Delete session').scrollIntoViewIfNeeded();
    await inspectScreen(page, 'session-summary');
  });

  test('a failure names its cause, and Retry transcribes the recording', async ({
    page,
    app,
    server,
  }) => {
    const { services } = server.fastify;
    const { transcriber } = services;
    await openDraftSession({ page, app, server }, 'Walked 200 m.');
    await app.tapButton('Record');
    await expect(page.getByTestId('recorded-time')).toHaveText(/^0:0[2-9]/);
    try {
      services.transcriber = undefined;
      await saveAndReopenSession(page, app);
      await expect(page.getByTestId('summary-card')).toContainText('no speech server');
    } finally {
      services.transcriber = transcriber;
    }
    await page.getByText('Delete session').scrollIntoViewIfNeeded();
    await inspectScreen(page, 'session-summary-failed');

    await app.tapButton('Retry');

    await expect(page.getByRole('button', { name: 'Correct transcript' })).toBeVisible();
  });
});
