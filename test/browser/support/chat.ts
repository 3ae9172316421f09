import { expect, type Page } from '@playwright/test';

export async function sendChatMessage(page: Page, text: string): Promise<void> {
  await page.getByTestId('chat-input').fill(text);
  await page.getByRole('button', { name: 'Send', exact: true }).click();
}

/** Sends `text` and returns the text of the reply. */
export async function askQuestion(page: Page, text: string): Promise<string> {
  const replies = page.getByTestId('reply-message');
  await expect(page.getByTestId('chat-input')).toBeVisible();
  const replyCount = await replies.count();
  await sendChatMessage(page, text);
  return replies.nth(replyCount).innerText();
}
