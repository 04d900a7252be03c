import { setImmediate } from 'node:timers/promises';

/** A multiple of 3, so that the slices' base64 joins up. */
const SLICE_BYTES = 48 * 1024;
const CHUNK_LENGTH = 32 * 1024;

/**
 * Named parts of a JSON document. In it, a function stands for what it
 * answers, an async iterable of pages for one list, and a Buffer for its base64.
 */
export type Sections = Record<string, () => unknown>;

type BeforeRead = () => Promise<void>;

const isLazy = (value: unknown): value is object =>
  typeof value === 'function' ||
  (typeof value === 'object' &&
    value !== null &&
    (Buffer.isBuffer(value) ||
      Symbol.asyncIterator in value ||
      Object.values(value).some(isLazy)));

async function* piecesOf(
  value: unknown,
  beforeRead: BeforeRead,
): AsyncGenerator<string> {
  if (!isLazy(value)) {
    yield JSON.stringify(value ?? null);
  } else if (typeof value === 'function') {
    await beforeRead();
    yield* piecesOf(await (value as () => unknown)(), beforeRead);
  } else if (Buffer.isBuffer(value)) {
    yield '"';
    for (let at = 0; at < value.length; at += SLICE_BYTES) {
      yield value.toString('base64', at, at + SLICE_BYTES);
    }
    yield '"';
  } else if (Array.isArray(value)) {
    yield* listOf([value], beforeRead);
  } else if (Symbol.asyncIterator in value) {
    yield* listOf(value as AsyncIterable<unknown[]>, beforeRead);
  } else {
    let separator = '{';
    for (const [name, field] of Object.entries(value)) {
      yield `${separator}${JSON.stringify(name)}:`;
      yield* piecesOf(field, beforeRead);
      separator = ',\n';
    }
    yield '}';
  }
}

async function* listOf(
  pages: AsyncIterable<unknown[]> | unknown[][],
  beforeRead: BeforeRead,
): AsyncGenerator<string> {
  let separator = '\n';
  yield '[';
  for await (const page of pages) {
    for (const item of page) {
      yield separator;
      yield* piecesOf(item, beforeRead);
      separator = ',\n';
    }
    await beforeRead();
  }
  yield ']';
}

/** Writes a document with `Sections` in it, reading each part only once the text before it is taken. */
export async function* lazyJson(
  document: unknown,
  beforeRead: BeforeRead,
): AsyncGenerator<string> {
  let chunk = '';
  for await (const piece of piecesOf(document, beforeRead)) {
    chunk += piece;
    if (chunk.length < CHUNK_LENGTH) continue;
    yield chunk;
    chunk = '';
    // A fast reader never makes this wait, and an SOS must get its turn.
    await setImmediate();
  }
  yield chunk;
}
