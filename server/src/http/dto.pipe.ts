import { rulesOf, uuid, type DtoClass } from '@mitaine/contract';
import {
  Param,
  type ArgumentMetadata,
  type PipeTransform,
} from '@nestjs/common';
import { Refusal, validated } from './refusal';

/** Runs each body and query through the DTO class that the app's form also runs. */
export class DtoPipe implements PipeTransform {
  transform(value: unknown, { type, metatype }: ArgumentMetadata): unknown {
    if (type !== 'body' && type !== 'query') return value;
    const Dto = metatype as DtoClass | undefined;
    // A compiler that drops decorator metadata must not turn validation off.
    if (!Dto || rulesOf(Dto).size === 0) {
      throw new Error(`This route's ${type} has no DTO class`);
    }
    return validated(Dto, value);
  }
}

/** An id from a path. One that is no UUID names nothing. */
export function recordId(value: unknown): string {
  if (uuid.check(value)) throw new Refusal('not_found');
  return uuid.clean(value) as string;
}

export const IdParam = (name: string) => Param(name, { transform: recordId });
