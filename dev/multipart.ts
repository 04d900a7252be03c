import { MEDIA_FIELD } from '@mitaine/contract';

/** The body of a voice or photo message. */
export function mediaForm(fields: Record<string, string>, content: Buffer) {
  const form = new FormData();
  for (const field of Object.entries(fields)) form.append(...field);
  form.append(MEDIA_FIELD, new Blob([new Uint8Array(content)]));
  return form;
}
