import { useQuery } from '@tanstack/react-query';
import axios from 'axios';
import dayjs from 'dayjs';
import type { ReactElement } from 'react';
import type { Inbox } from '../../inbox';

const POLL_MS = 2000;

export function Mail(): ReactElement {
  const { data: mail = [] } = useQuery({
    queryKey: ['mail'],
    queryFn: async () => (await axios.get<Inbox['received']>('/dev/mail')).data,
    refetchInterval: POLL_MS,
  });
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
