import Feather from '@expo/vector-icons/Feather';
import styles from './call.module.css';

interface Props {
  icon: 'phone' | 'video' | 'phone-off';
  label: string;
  onClick: () => void;
}

export function RoundKey({ icon, label, onClick }: Props) {
  return (
    <button
      aria-label={label}
      title={label}
      className={styles.key}
      style={{ background: icon === 'phone-off' ? '#C81E1E' : '#15803D' }}
      onClick={onClick}
    >
      <Feather name={icon} size={17} color="white" aria-hidden />
    </button>
  );
}
