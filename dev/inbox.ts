import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';
import type { Mail } from '../server/src/mail/mailer';

export interface Inbox {
  smtpUrl: string;
  /** Oldest first. */
  received: (Mail & { at: number })[];
  close(): Promise<void>;
}

/** A real SMTP listener on loopback that keeps what it is sent. */
export async function openInbox(port: number = 0): Promise<Inbox> {
  const received: Inbox['received'] = [];
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    async onData(stream, { envelope }, done) {
      const { subject = '', text = '' } = await PostalMime.parse(await buffer(stream));
      received.push({
        to: envelope.rcptTo.map(({ address }) => address).join(),
        subject,
        text,
        at: Date.now(),
      });
      done();
    },
  });
  await once(smtp.listen(port, '127.0.0.1'), 'listening');
  return {
    smtpUrl: `smtp://127.0.0.1:${(smtp.server.address() as AddressInfo).port}`,
    received,
    close: () => new Promise(resolve => smtp.close(resolve)),
  };
}
