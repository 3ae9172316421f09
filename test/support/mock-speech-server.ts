import { startMockServer } from './mock-server';

export async function startMockSpeechServer() {
  const server = await startMockServer('audio/transcriptions');
  return {
    ...server,
    /** Answers with the transcript `text`, and clears `requests`. */
    setText(text: string) {
      server.requests.length = 0;
      server.setResponse(200, { text });
    },
  };
}
