import type { ComponentProps } from 'react';
import styles from './kit.module.css';

/** A small button. `aria-pressed` fills it. */
export function Chip(props: ComponentProps<'button'>) {
  return <button type="button" className={styles.chip} {...props} />;
}
