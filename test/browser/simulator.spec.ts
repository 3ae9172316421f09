import { askQuestion, sendChatMessage } from './support/chat';
import { expect, test } from './support/fixtures';
import { inspectScreen } from './support/inspect-screen';

const OFFLINE_MESSAGE = "You're offline — try again when connected";

async function openInterview(page, app) {
  const user = await app.signIn();
  const { body } = await user.request('POST', '/ai/simulator', {
    scenarioId: 'old-back-trouble-flaring',
  });
  await page.goto(`/simulator/${body.id}`);
  await expect(page.getByTestId('chat-input')).toBeVisible();
}

test('acceptance check 10: simulator assessment', async ({ page, app }) => {
  await app.signIn();
  await page.goto('/');
  await app.tapButton(/^Simulator/);
  await page.getByRole('radio', { name: 'Medical and urgent' }).click();
  await app.tapButton(/A flare unlike the others/);
  await app.tapButton('Start the interview');

  expect(await askQuestion(page, 'when did it start and where does it hurt')).toMatch(
    /evening before last.*The right knee/,
  );
  expect(await askQuestion(page, 'How bad is it out of ten?')).toBe('I must confess to nine.');
  expect(await askQuestion(page, 'Have you been feverish?')).toContain('thirty-eight point six');
  await inspectScreen(page, 'simulator-chat');
  await app.tapButton('Finish');

  await expect(page.getByTestId('simulator-score')).toHaveText('19 out of 100');
  await expect(page.getByTestId('simulator-feedback')).toContainText('something serious');
  await expect(page.getByRole('heading', { name: 'Missed red flags' })).toBeVisible();
  await expect(page.getByTestId('finding-hot-joint')).toContainText('Serious');
  await expect(page.getByText('Educational support, not a diagnosis')).toBeVisible();
  await inspectScreen(page, 'simulator-assessment');
});

test('an interview resumes after a relaunch', async ({ page, app }) => {
  await openInterview(page, app);
  const reply = await askQuestion(page, 'Does it go down your legs?');

  await app.relaunch('/simulator');
  await expect(page.getByTestId('scenario-card').first()).toContainText('In progress');
  await inspectScreen(page, 'simulator-list');
  await page.getByTestId('scenario-card').first().click();

  await expect(page.getByTestId('reply-message').last()).toHaveText(reply);
});

test('the list shows the score and reopens the assessment', async ({ page, app }) => {
  await app.signIn();
  await page.goto('/simulator');
  await app.tapButton(/A back that went at work/);
  await app.tapButton('Start the interview');
  await askQuestion(page, 'Does it spread?');
  await app.tapButton('Finish');
  await expect(page.getByTestId('simulator-score')).toBeVisible();

  await app.tapButton('Back');
  await app.tapButton(/A back that went at work.*Best 8/);
  await expect(page.getByText('See my last assessment')).toBeInViewport({ ratio: 1 });
  await inspectScreen(page, 'simulator-sheet');
  await app.tapButton('See my last assessment');

  await expect(page.getByTestId('simulator-score')).toHaveText('8 out of 100');
});

test('the assessment links to the pathology', async ({ page, app }) => {
  await openInterview(page, app);
  await askQuestion(page, 'Age? Smoker? Does it spread?');
  await app.tapButton('Finish');
  await page.getByText('Try this patient again').scrollIntoViewIfNeeded();
  await inspectScreen(page, 'simulator-teaching-point');

  await app.tapButton(/^Cauda equina syndrome/);

  await expect(page).toHaveURL('/library/pathology/cauda-equina-syndrome');
});

test('a message that fails offline is kept and can be sent again', async ({ page, app }) => {
  await openInterview(page, app);
  await app.setAirplaneMode(true);
  await sendChatMessage(page, 'Do you smoke?');
  await expect(page.getByText(OFFLINE_MESSAGE).filter({ visible: true })).toBeVisible();
  await expect(page.getByTestId('chat-input')).toHaveValue('Do you smoke?');

  await app.setAirplaneMode(false);
  await app.tapButton('Send');

  await expect(page.getByTestId('reply-message').last()).toContainText('never even tried');
});

test('an over-limit message is refused and kept', async ({ page, app }) => {
  const text = 'why '.repeat(150).trim();
  await openInterview(page, app);

  await sendChatMessage(page, text);

  await expect(page.getByRole('alert')).toContainText('500 characters or fewer');
  await expect(page.getByTestId('chat-input')).toHaveValue(text);
});

test('the scenario list shows the offline message', async ({ page, app }) => {
  await app.signIn();
  await app.setAirplaneMode(true);

  await page.goto('/simulator');

  await expect(page.getByText(OFFLINE_MESSAGE).filter({ visible: true })).toBeVisible();
});
