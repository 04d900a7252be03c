import type { DateTimeInputProps } from '@mitaine/app/src/device/dateTime';
import { useState } from 'react';
import styles from './BrowserDateTimeInput.module.css';

export function BrowserDateTimeInput({
  mode,
  label,
  value,
  onChange,
}: DateTimeInputProps) {
  // Half typed, the browser's field has no value. A phone's picker always has one.
  const [isBlank, setBlank] = useState(false);
  return (
    <input
      type={mode}
      required
      aria-label={label}
      className={styles.input}
      value={isBlank ? '' : value}
      onChange={({ target }) => {
        setBlank(!target.value);
        if (target.value) onChange(target.value);
      }}
      onBlur={() => setBlank(false)}
    />
  );
}
