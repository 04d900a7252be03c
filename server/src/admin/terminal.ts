import { SECOND } from '@mitaine/contract';

export function say(line: string): void {
  process.stdout.write(`${line}\n`);
}

/** Shows a growing count at most once a second, so that short work stays silent. */
export function progress(unit: string): (count: number) => void {
  let shownAt = performance.now();
  return count => {
    if (performance.now() - shownAt < SECOND) return;
    shownAt = performance.now();
    process.stderr.write(`${count.toLocaleString('en-CA')} ${unit}…\n`);
  };
}
