import { chatTextSchema } from '@plinth/domain/ai/chat';
import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { AppError } from '../api/errors';

export interface OutgoingMessage {
  /** Unchanged when a failed message is sent again, since the server may have stored it. */
  id: string;
  text: string;
}

/** The draft and the request of a chat. `requestReply` resolves with the reply's text. */
export function useChat(requestReply: (message: OutgoingMessage) => Promise<string>) {
  const [draft, setDraft] = useState('');

  const { mutate, variables, isPending, isError, error } = useMutation({
    async mutationFn({ id, text }: OutgoingMessage) {
      const result = chatTextSchema.safeParse(text);
      if (!result.success) throw new AppError('invalid_text', result.error.issues[0]!.message);
      return requestReply({ id, text: result.data });
    },
    onSuccess: (replyText) => AccessibilityInfo.announceForAccessibility(replyText),
    onError: (_error, { text }) => setDraft((newerText) => `${text} ${newerText}`.trim()),
  });

  function sendText(text: string): void {
    mutate(isError && variables.text === text ? variables : { id: randomUUID(), text });
  }

  function sendDraft(): void {
    setDraft('');
    sendText(draft.trim());
  }

  return {
    draft,
    setDraft,
    sendText,
    sendDraft,
    error,
    pendingText: isPending ? variables.text : null,
  };
}

export type Chat = ReturnType<typeof useChat>;
