import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';

export interface ReceivedMessage {
  to: string;
  text: string;
}

/** Starts a loopback SMTP server that passes each message to `onMessage` and delivers none. */
export async function startMailCatcher(onMessage: (message: ReceivedMessage) => void) {
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    async onData(stream, _session, callback) {
      const { to, text = '' } = await PostalMime.parse(await buffer(stream));
      onMessage({ to: to?.[0]?.address ?? '', text });
      callback();
    },
  });
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  return {
    url: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    close: () => new Promise<void>((resolve) => smtpServer.close(resolve)),
  };
}
