import Feather from '@expo/vector-icons/Feather';
import type { ComponentProps, ReactNode } from 'react';
import styles from './kit.module.css';

interface Props {
  icon: ComponentProps<typeof Feather>['name'];
  title: string;
  /** A few words at the far end of the heading. */
  note?: ReactNode;
  children: ReactNode;
}

export function Card({ icon, title, note, children }: Props) {
  return (
    <section aria-label={title} className={styles.card}>
      <header>
        <Feather name={icon} size={16} color="#0D4C92" aria-hidden />
        <h2>{title}</h2>
        {note}
      </header>
      {children}
    </section>
  );
}
