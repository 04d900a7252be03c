import Feather from '@expo/vector-icons/Feather';
import styles from './SystemBars.module.css';
import { useInkAt } from './useInkAt';
import { useTimeOfDay } from '../time';

/** A status bar and a home bar over the app, which gets their safe-area insets. */
export function SystemBars() {
  const time = useTimeOfDay();
  const color = useInkAt('top');
  const background = useInkAt('bottom');
  return (
    <div className={styles.bars} aria-hidden>
      <div className={styles.status} data-time={time} style={{ color }}>
        <Feather name="wifi" size={16} color={color} />
        <Feather name="battery" size={20} color={color} />
      </div>
      <div className={styles.home} style={{ background }} />
    </div>
  );
}
