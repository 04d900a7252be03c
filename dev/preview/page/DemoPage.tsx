import { Logo } from '@mitaine/app/src/components/Logo';
import { fonts } from '@mitaine/app/src/styles/fonts';
import { useFonts } from 'expo-font';
import { FRAMED_PHONE_PATH } from '../phone/protocol';
import { WatchCard } from '../watch/WatchCard';
import styles from './DemoPage.module.css';
import { Logins } from './Logins';
import { Mailbox } from './Mailbox';
import { PhoneSwitches } from './PhoneSwitches';
import { PushTray } from './PushTray';
import { usePanel } from './usePanel';

export function DemoPage() {
  useFonts(fonts);
  const { state, refusal, send } = usePanel();

  return (
    <main className={styles.page}>
      <div className={styles.people}>
        <header className={styles.masthead}>
          <Logo size={48} />
          <div>
            <h1>Mitaine</h1>
            <p>The real app and server, with simulated watches.</p>
          </div>
        </header>
        {state && (
          <>
            <Logins logins={state.logins} />
            <PushTray pushes={state.pushes} send={send} />
            <Mailbox mails={state.mails} />
          </>
        )}
        <PhoneSwitches />
      </div>

      <iframe className={styles.phone} title="Phone" src={FRAMED_PHONE_PATH} />

      <div className={styles.watches}>
        {state?.watches.map(watch => (
          <WatchCard key={watch.imei} watch={watch} send={send} />
        )) ?? (
          <p role="status">
            Waiting for the demo. It runs as long as <code>npm run dev</code>{' '}
            does.
          </p>
        )}
      </div>

      {refusal && (
        <p role="alert" className={styles.refusal}>
          {refusal}
        </p>
      )}
    </main>
  );
}
