import { z } from 'zod';

export const MAX_CHAT_TEXT_LENGTH = 500;

/** What a user may send in the Simulator and in Case Chat. */
export const chatTextSchema = z
  .string()
  .trim()
  .min(1, 'Type a question first.')
  .max(MAX_CHAT_TEXT_LENGTH, `Keep your message to ${MAX_CHAT_TEXT_LENGTH} characters or fewer.`);
