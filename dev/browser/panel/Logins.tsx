import type { ReactElement } from 'react';
import { DEV_PROCTOR_CODE, logins } from '../../logins';

export function Logins(): ReactElement {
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
      <div className="row">
        <span className="chip">Proctor code</span>
        <code>{DEV_PROCTOR_CODE}</code>
      </div>
    </section>
  );
}
