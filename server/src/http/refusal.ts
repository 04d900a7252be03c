import {
  ERRORS,
  parseDto,
  type DtoClass,
  type ErrorBody,
  type ErrorCode,
  type FieldErrors,
} from '@mitaine/contract';

/** A request that the server understood and will not carry out. */
export class Refusal extends Error {
  constructor(
    readonly code: ErrorCode,
    readonly fields?: FieldErrors,
  ) {
    super(ERRORS[code][1]);
  }

  get status(): number {
    return ERRORS[this.code][0];
  }

  get body(): ErrorBody {
    return { code: this.code, message: this.message, fields: this.fields };
  }
}

/** What is not yours and what is not there answer alike. */
export function found<T>(record: T | null | undefined): T {
  if (record === null || record === undefined) throw new Refusal('not_found');
  return record;
}

export function validated<T extends object>(
  Dto: DtoClass<T>,
  input: unknown,
): T {
  const { value, fields } = parseDto(Dto, input ?? {});
  if (fields) throw new Refusal('invalid_input', fields);
  return value;
}
