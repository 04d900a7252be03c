import type { PanelLogin } from '../../demo/panel-protocol';
import { Card } from '../kit/Card';
import { Copyable } from '../kit/Copyable';
import kit from '../kit/kit.module.css';

export function Logins({ logins }: { logins: PanelLogin[] }) {
  return (
    <Card icon="users" title="Demo logins" note="or sign up">
      <ul className={kit.list}>
        {logins.map(login => (
          <li key={login.email} className={kit.stack}>
            <p>
              <span className={kit.strong}>{login.displayName}</span>
              <span className={kit.muted}> · {login.description}</span>
            </p>
            <div className={kit.wrap}>
              <Copyable text={login.email} />
              <Copyable text={login.password} />
            </div>
          </li>
        ))}
      </ul>
    </Card>
  );
}
