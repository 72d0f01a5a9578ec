import type { ReactElement } from 'react';
import { useDevList } from './useDevList';

export function Logins(): ReactElement {
  const logins = useDevList<{ role: string; email: string; password: string }>('/dev/logins');
  return (
    <section>
      <h2>Test logins</h2>
      {logins.map(({ role, email, password }) => (
        <div key={email} className="row">
          <span className="chip role">{role}</span>
          <code>{email}</code>
          <code>{password}</code>
        </div>
      ))}
    </section>
  );
}
