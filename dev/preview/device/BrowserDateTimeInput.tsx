import type { DateTimeInputProps } from '@mitaine/app/src/device/dateTime';
import { localDate, localHour } from '@mitaine/contract';
import { useState } from 'react';
import styles from './BrowserDateTimeInput.module.css';

const RULES = { time: localHour, date: localDate };

/** The browser's own field writes AM and PM whatever the page's language, so only its picker is used. */
export function BrowserDateTimeInput({
  mode,
  label,
  value,
  onChange,
}: DateTimeInputProps) {
  const [typed, setTyped] = useState<string>();

  // A phone's picker never gives half a value.
  function offer(text: string) {
    const padded = text.trim().padStart('HH:mm'.length, '0');
    if (!RULES[mode].check(padded)) onChange(padded);
  }

  return (
    <div className={styles.field}>
      <input
        aria-label={label}
        className={styles.input}
        value={typed ?? value}
        onChange={({ target }) => {
          setTyped(target.value);
          offer(target.value);
        }}
        onBlur={() => setTyped(undefined)}
      />
      <input
        aria-hidden
        tabIndex={-1}
        type={mode}
        className={styles.picker}
        value={value}
        onChange={({ target }) => offer(target.value)}
      />
    </div>
  );
}
