import type { ReactElement } from 'react';
import { useLinked } from '../useLinked';

export function LastEnvelope(): ReactElement {
  const sent = useLinked('sent');
  const received = useLinked('received');
  return (
    <section>
      <h2>Last envelope</h2>
      {sent ? (
        <>
          <pre>Sent {sent}</pre>
          <pre>Received {received}</pre>
        </>
      ) : (
        <p>Each call appears here as it crosses the network.</p>
      )}
    </section>
  );
}
