import type { ReactNode } from 'react';
import { createRoot } from 'react-dom/client';
import styles from './SystemDialog.module.css';
import type { Question } from '@mitaine/app/src/device/parts';

type Wording = Omit<Question, 'message'>;

interface Props extends Wording {
  children: ReactNode;
  onAnswer: (fields: FormData | null) => void;
}

function SystemDialog({ children, onAnswer, ...wording }: Props) {
  return (
    <dialog
      ref={dialog => dialog?.showModal()}
      role="alertdialog"
      aria-label={wording.title}
      className={styles.dialog}
      onCancel={() => onAnswer(null)}
    >
      <form action={onAnswer}>
        <div className={styles.body}>
          <h2>{wording.title}</h2>
          {children}
        </div>
        <div className={styles.answers}>
          <button type="button" onClick={() => onAnswer(null)}>
            {wording.cancelLabel}
          </button>
          <button type="submit" data-destructive={wording.destructive}>
            {wording.confirmLabel}
          </button>
        </div>
      </form>
    </dialog>
  );
}

/** Shows a phone-like dialog over the app. Resolves with the fields in `content`, or null if cancelled. */
export function showSystemDialog(wording: Wording, content: ReactNode) {
  const host = document.body.appendChild(document.createElement('div'));
  const root = createRoot(host);
  return new Promise<FormData | null>(resolve =>
    root.render(
      <SystemDialog {...wording} onAnswer={resolve}>
        {content}
      </SystemDialog>,
    ),
  ).finally(() => {
    root.unmount();
    host.remove();
  });
}
