import { expect, test } from './support/fixtures';
import { inspectScreen } from './support/inspect-screen';
import { scrollToEnd, waitForStablePosition } from './support/reader';

const TOPIC_ID = 'forces-torque-and-levers';

async function getCurrentItem(page, user) {
  const { body: items } = await user.request('GET', '/pack/files/quizzes/biomechanics.json');
  const prompt = await page.getByTestId('question-prompt').innerText();
  return items.find((item) => item.prompt === prompt);
}

test('asks multiple choice, then true or false, and scores the answers', async ({ page, app }) => {
  const user = await app.signIn();
  await page.goto(`/topic/${TOPIC_ID}`);
  await scrollToEnd(page);
  await app.tapButton('Take the topic quiz');

  for (let index = 0; index < 9; index += 1) {
    const { type, options, answerIndex } = await getCurrentItem(page, user);
    expect(type).toBe(index < 5 ? 'mcq' : 'tf');
    const isAnsweredWrongly = index < 2;
    await app.tapButton(
      options[isAnsweredWrongly ? (answerIndex + 1) % options.length : answerIndex],
    );
    await app.tapButton(index < 8 ? 'Next question' : 'See my score');
  }

  await expect(page.getByTestId('quiz-score')).toHaveText('7 of 9');
  await inspectScreen(page, 'quiz-result');
});

test('an answer reveals its explanation and links to the passage', async ({ page, app }) => {
  const user = await app.signIn();
  await page.goto(`/quiz/${TOPIC_ID}`);
  const item = await getCurrentItem(page, user);

  await page.getByTestId('answer-option').first().click();
  await expect(page.getByText(item.explanation)).toBeVisible();
  await inspectScreen(page, 'quiz-answer');
  await app.tapButton('Read the passage');

  const heading = (await waitForStablePosition(page)).text;
  expect(heading.toLowerCase().replaceAll(' ', '-')).toBe(item.headingId);
});
