import type { WatchProps } from '../types';
import styles from './SosButton.module.css';

export function SosButton({ watch, act }: WatchProps) {
  if (!watch.pairing.paired) return null;
  return (
    <button
      className={styles.button}
      onClick={() => act({ feature: 'sos', type: 'press' })}
    >
      Press SOS
    </button>
  );
}
