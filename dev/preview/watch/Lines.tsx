import face from './face.module.css';
import styles from './lines.module.css';

interface Props {
  lines: { id: string; title: string; detail: string }[];
  whenEmpty: string;
}

export function Lines({ lines, whenEmpty }: Props) {
  if (lines.length === 0) {
    return <p className={`${face.centered} ${face.dim}`}>{whenEmpty}</p>;
  }
  return (
    <ul className={styles.lines}>
      {lines.map(({ id, title, detail }) => (
        <li key={id}>
          <strong>{title}</strong>
          <span className={face.dim}>{detail}</span>
        </li>
      ))}
    </ul>
  );
}
