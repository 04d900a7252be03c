import Feather from '@expo/vector-icons/Feather';
import styles from './SystemBars.module.css';
import { useTimeOfDay } from '../time';

/** A status bar and a home bar over the app, which gets their safe-area insets. */
export function SystemBars() {
  const time = useTimeOfDay();
  return (
    <div className={styles.bars} aria-hidden>
      <div className={styles.status} data-time={time}>
        <Feather name="wifi" size={16} color="#0F172A" />
        <Feather name="battery" size={20} color="#0F172A" />
      </div>
      <div className={styles.home} />
    </div>
  );
}
