import { pairingLink } from '@mitaine/contract';
import QRCode from 'react-native-qrcode-svg';
import { Copyable } from '../../kit/Copyable';
import kit from '../../kit/kit.module.css';
import { signalPhone } from '../../phone/signals';
import type { WatchProps } from '../types';
import styles from './Label.module.css';

export function Label({ watch }: WatchProps) {
  const link = pairingLink(watch);
  return (
    <details open={!watch.pairing.paired} className={styles.back}>
      <summary>Back of the watch</summary>
      <div className={styles.label}>
        <button
          aria-label="Show the QR code to the phone"
          className={styles.code}
          onClick={() => signalPhone('scan', link)}
        >
          <QRCode value={link} size={76} />
        </button>
        <dl>
          <dt className={kit.muted}>IMEI</dt>
          <dd>
            <Copyable text={watch.imei} />
          </dd>
          <dt className={kit.muted}>Pairing code</dt>
          <dd>
            <Copyable text={watch.pairingCode} />
          </dd>
        </dl>
      </div>
      <p className={kit.muted}>Click the code while the phone scans.</p>
    </details>
  );
}
