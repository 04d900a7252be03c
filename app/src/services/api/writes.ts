import { TIMING } from '../../config/timing';
import type { Files } from '../../device/parts';
import type { OutboxItem } from '../outbox/edit';
import { bodyOf, type Http } from './client';

/** Sends one item of the outbox, as JSON or, with a file, as multipart. */
export async function sendWrite(
  { http, files }: { http: Http; files: Files },
  { write, idempotencyKey }: OutboxItem,
  signal: AbortSignal,
): Promise<unknown> {
  const { method, path, body, upload } = write;
  const headers = { 'Idempotency-Key': idempotencyKey };
  if (!upload) {
    return http(path, { method, headers, signal, data: body }).then(bodyOf);
  }

  const form = new FormData();
  for (const [field, value] of Object.entries(body ?? {})) {
    if (value !== undefined) form.append(field, String(value));
  }
  await files.attach(form, upload.field, upload.file);
  return http(path, {
    method,
    signal,
    data: form,
    // Left alone, axios calls a phone's form URL-encoded, which Android refuses to send.
    headers: { ...headers, 'Content-Type': 'multipart/form-data' },
    timeout: TIMING.uploadTimeoutMs,
  }).then(bodyOf);
}
