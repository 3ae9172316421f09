import { z } from 'zod';
import type { LanguageModel } from './language-model';

const MAX_REPLY_TOKENS = 700;

const completionSchema = z.object({
  choices: z.array(
    z.object({
      message: z.object({ content: z.string().nullish() }),
      finish_reason: z.string().nullish(),
    }),
  ),
});

interface ChatCompletionsOptions {
  /** Includes the version segment, for example `http://localhost:11434/v1`. */
  baseUrl: string;
  model?: string;
  apiKey?: string;
}

/** A client for the chat-completions protocol of llama.cpp, Ollama and vLLM. */
export function createChatCompletionsClient({
  baseUrl,
  model,
  apiKey,
}: ChatCompletionsOptions): LanguageModel {
  const url = `${baseUrl.replace(/\/+$/, '')}/chat/completions`;
  const headers = {
    'content-type': 'application/json',
    ...(apiKey && { authorization: `Bearer ${apiKey}` }),
  };

  return {
    async completeChat({ messages, jsonSchema, signal }) {
      const body = JSON.stringify({
        model,
        messages,
        stream: false,
        temperature: 0.2,
        max_tokens: MAX_REPLY_TOKENS,
        response_format: {
          type: 'json_schema',
          json_schema: { name: 'reply', schema: jsonSchema },
        },
      });
      // A redirect would send clinical text to a host that the operator did not configure.
      const response = await fetch(url, {
        method: 'POST',
        headers,
        body,
        signal,
        redirect: 'error',
      });
      const responseText = await response.text();
      // An error body can quote the prompt, so only the status is reported.
      if (!response.ok) throw new Error(`Chat completion failed with status ${response.status}`);

      const [choice] = completionSchema.parse(JSON.parse(responseText)).choices;
      if (choice?.finish_reason === 'length') {
        throw new Error(`Chat completion was truncated at max_tokens=${MAX_REPLY_TOKENS}`);
      }
      if (!choice?.message.content) throw new Error('Chat completion has no message content');
      return choice.message.content;
    },
  };
}
