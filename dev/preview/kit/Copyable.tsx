import Feather from '@expo/vector-icons/Feather';
import { useState } from 'react';
import styles from './kit.module.css';

export function Copyable({ text }: { text: string }) {
  const [copied, setCopied] = useState(false);

  async function copy() {
    await navigator.clipboard.writeText(text);
    setCopied(true);
  }

  return (
    <button
      type="button"
      title="Copy"
      className={styles.copyable}
      onClick={() => void copy()}
      onBlur={() => setCopied(false)}
    >
      <span>{text}</span>
      <Feather
        name={copied ? 'check' : 'copy'}
        size={12}
        color="#64748B"
        aria-hidden
      />
    </button>
  );
}
