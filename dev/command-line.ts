import { InvalidArgumentError, Option } from 'commander';

const DEFAULT_PORT = 3000;

function parsePort(text: string): number {
  if (!/^\d+$/.test(text) || Number(text) > 65_535) {
    throw new InvalidArgumentError('A port is a whole number up to 65535.');
  }
  return Number(text);
}

export const portOption = () =>
  new Option('--port <number>', 'the port of the demo')
    .default(DEFAULT_PORT)
    .argParser(parsePort);

/** A failure that the person at the terminal can mend. Its message says how. */
export class Advice extends Error {}

/** Runs a command's work. Advice ends it with its message alone, a bug with its stack. */
export async function runCommand(work: () => Promise<void>): Promise<void> {
  try {
    await work();
  } catch (error) {
    console.error(error instanceof Advice ? error.message : error);
    process.exit(1);
  }
}

/** Resolves on Ctrl-C or a request to end. It keeps listening, as npm passes the terminal's signal on again. */
export const interruption = () =>
  new Promise(resolve => process.on('SIGINT', resolve).on('SIGTERM', resolve));

export const messageOf = (error: unknown) =>
  error instanceof Error ? error.message : String(error);
