import dayjs from 'dayjs';
import type { ReactElement } from 'react';
import { useDevList } from './useDevList';

const POLL_MS = 2000;

export function Mail(): ReactElement {
  const mail = useDevList<{ to: string; subject: string; text: string; at: number }>(
    '/dev/mail',
    POLL_MS,
  );
  const messages = mail.map(({ to, subject, text, at }, index) => (
    <details key={index} open={index === mail.length - 1}>
      <summary>{subject}</summary>
      <p>
        To {to} at {dayjs(at).format('HH:mm:ss')}
      </p>
      <pre>{text}</pre>
    </details>
  ));
  return (
    <section>
      <h2>Sent mail</h2>
      {messages.length > 0 ? messages.reverse() : <p>Codes that the server mails appear here.</p>}
    </section>
  );
}
