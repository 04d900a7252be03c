import type { PanelMail } from '../../demo/panel-protocol';
import { Card } from '../kit/Card';
import kit from '../kit/kit.module.css';
import { timeOfDay } from '../time';
import { MailText } from './MailText';

export function Mailbox({ mails }: { mails: PanelMail[] }) {
  return (
    <Card icon="mail" title="Mailbox" note={mails.length || undefined}>
      {mails.length === 0 ? (
        <p className={kit.muted}>What the server mails to anyone lands here.</p>
      ) : (
        <ul className={kit.list}>
          {mails.map(mail => (
            <li key={mail.id}>
              <details name="mail">
                <summary>
                  <p className={kit.strong}>{mail.subject}</p>
                  <p className={kit.muted}>
                    {timeOfDay(mail.receivedAt)} · {mail.to}
                  </p>
                </summary>
                <MailText text={mail.text} />
              </details>
            </li>
          ))}
        </ul>
      )}
    </Card>
  );
}
