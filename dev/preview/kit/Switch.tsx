import styles from './kit.module.css';

interface Props {
  label: string;
  on: boolean;
  onChange: (on: boolean) => void;
}

export function Switch({ label, on, onChange }: Props) {
  return (
    <label className={styles.row}>
      {label}
      <input
        type="checkbox"
        role="switch"
        className={styles.toggle}
        checked={on}
        onChange={event => onChange(event.target.checked)}
      />
    </label>
  );
}
