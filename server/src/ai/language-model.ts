import type { FastifyInstance } from 'fastify';
import { z } from 'zod';

/** Leaves time for the library's answer to reach the app within its 15-second timeout. */
const LANGUAGE_MODEL_TIMEOUT_MS = 12_000;

export interface ChatMessage {
  role: 'system' | 'user' | 'assistant';
  content: string;
}

interface CompletionRequest {
  messages: ChatMessage[];
  /** The JSON Schema of the expected reply. */
  jsonSchema: object;
  signal: AbortSignal;
}

export interface LanguageModel {
  /** Returns the reply's text. Rejects on any failure and when `signal` aborts. */
  completeChat(request: CompletionRequest): Promise<string>;
}

/**
 * Returns the language model's reply, validated against `schema`. Returns null when no model is
 * configured or no valid reply arrives in time: the caller then answers from the library.
 */
export async function generateReply<Reply>(
  { services, log }: Pick<FastifyInstance, 'services' | 'log'>,
  schema: z.ZodType<Reply>,
  messages: ChatMessage[],
): Promise<Reply | null> {
  if (!services.languageModel) return null;
  try {
    const text = await services.languageModel.completeChat({
      messages,
      jsonSchema: z.toJSONSchema(schema),
      signal: AbortSignal.timeout(LANGUAGE_MODEL_TIMEOUT_MS),
    });
    return schema.parse(JSON.parse(text));
  } catch (error) {
    // The message of a parse error quotes the reply, which can hold clinical text.
    const isInvalidReply = error instanceof SyntaxError || error instanceof z.ZodError;
    log.warn(
      { reason: isInvalidReply ? 'Invalid reply' : String(error) },
      'Language model request failed',
    );
    return null;
  }
}
