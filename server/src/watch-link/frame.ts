import {
  FRAME_ERRORS,
  isRecord,
  LIMITS,
  parseDto,
  text,
  type DtoClass,
  type ErrorFrame,
  type FieldErrors,
  type FrameErrorCode,
} from '@mitaine/contract';
import { logFailure } from '../logging/unattended';

export interface Frame {
  /** Empty when the watch gave no id that can be kept. */
  id: string;
  type: unknown;
  fields: Record<string, unknown>;
}

export interface PairedWatch {
  imei: string;
  watchId: string;
  familyId: string;
}

export class FrameRefusal extends Error {
  constructor(
    readonly code: FrameErrorCode,
    readonly fields?: FieldErrors,
  ) {
    super(code);
  }
}

const frameId = text(LIMITS.frameIdLength);

/** Undefined if the message is not one JSON object. */
export function readFrame(message: string): Frame | undefined {
  try {
    const fields: unknown = JSON.parse(message);
    if (!isRecord(fields)) return undefined;
    const id = frameId.check(fields.id) ? '' : String(fields.id);
    return { id, type: fields.type, fields };
  } catch {
    return undefined;
  }
}

export function requireId({ fields }: Frame): void {
  const fault = frameId.check(fields.id);
  if (fault) throw new FrameRefusal('malformed_frame', { id: fault });
}

/** Unknown fields are ignored, so that newer firmware can talk to this server. */
export function fieldsOf<T extends object>(frame: Frame, Dto: DtoClass<T>): T {
  const { value, fields } = parseDto(Dto, frame.fields, {
    ignoreUnknown: true,
  });
  if (fields) throw new FrameRefusal('invalid_frame', fields);
  return value;
}

export function errorFrame(id: string, error: unknown): ErrorFrame {
  if (!(error instanceof FrameRefusal)) {
    logFailure("A watch's frame", error);
    return errorFrame(id, new FrameRefusal('server_error'));
  }
  const { code, fields } = error;
  return { type: 'error', id: id || null, code, ...FRAME_ERRORS[code], fields };
}
