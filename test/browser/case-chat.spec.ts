import { askQuestion } from './support/chat';
import { answerCase } from './support/daily-case';
import { expect, test } from './support/fixtures';
import { inspectScreen } from './support/inspect-screen';

test.use({ timezoneId: 'UTC' });

async function openCaseChat(page, app) {
  await app.signIn();
  await page.goto('/daily-case');
  const answeredCase = await answerCase(page);
  await app.tapButton('Ask AI');
  return answeredCase;
}

test('Ask AI answers a question from the case', async ({ page, app }) => {
  const { management } = await openCaseChat(page, app);

  expect(await askQuestion(page, 'how would you treat this?')).toContain(management);
  await expect(page.getByTestId('user-message')).toBeInViewport();
  await expect(page.getByText('Educational support, not a diagnosis')).toBeVisible();
  await inspectScreen(page, 'case-chat');
});

test('the conversation is kept after going back to the case', async ({ page, app }) => {
  const { rebuttals } = await openCaseChat(page, app);
  await app.tapButton('Why not the others?');
  await expect(page.getByTestId('reply-message')).toHaveCount(2);

  await app.tapButton('Back');
  await app.tapButton('Ask AI');

  await expect(page.getByTestId('reply-message').last()).toContainText(rebuttals[0]);
});

test('Case Chat shows the offline message', async ({ page, app }) => {
  await openCaseChat(page, app);

  await app.setAirplaneMode(true);

  await expect(
    page.getByText("You're offline — try again when connected").filter({ visible: true }),
  ).toBeVisible();
});
