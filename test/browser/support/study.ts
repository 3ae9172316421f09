import { expect, type Page } from '@playwright/test';
import { getQuizPath } from '@plinth/domain/pack/paths';
import type { QuizItem } from '@plinth/domain/pack/quiz';
import { readBuiltCatalogue, readPackJson } from '../../support/built-pack';

export const QUIZ_ITEMS: QuizItem[] = readBuiltCatalogue().subjects.flatMap(({ id }) =>
  readPackJson(getQuizPath(id)),
);

/** Returns the item on screen. */
export async function getShownItem(page: Page): Promise<QuizItem> {
  const prompt = await page.getByTestId('question-prompt').textContent();
  return QUIZ_ITEMS.find((item) => item.prompt === prompt);
}

/** Answers the item on screen, continues to the next one, and returns the answered item. */
export async function answerItem(page: Page, { isCorrect = true } = {}): Promise<QuizItem> {
  const tapButton = (name) => page.getByRole('button', { name, exact: true }).click();
  const item = await getShownItem(page);
  if (item.type === 'card') {
    await tapButton(isCorrect ? 'I know it' : 'Review');
  } else {
    await tapButton(item.options[(item.answerIndex + (isCorrect ? 0 : 1)) % item.options.length]);
    await tapButton(/Next question|See my score/);
  }
  await expect(page.getByTestId('question-prompt').filter({ hasText: item.prompt })).toBeHidden();
  return item;
}

export async function answerItems(page: Page, itemCount: number): Promise<QuizItem[]> {
  const items = [];
  while (items.length < itemCount) items.push(await answerItem(page));
  return items;
}
