import { LIMITS } from '@mitaine/contract';
import {
  Injectable,
  type CallHandler,
  type ExecutionContext,
  type NestInterceptor,
} from '@nestjs/common';
import { catchError, finalize, type Observable } from 'rxjs';
import { requestOf, senderOf } from '../auth/caller';
import { Refusal } from '../http/refusal';

const LARGEST_BYTES = LIMITS.photoBytes + LIMITS.bodyBytes;
const BYTES_PER_SENDER = 3 * LARGEST_BYTES;
const BYTES_PER_SERVER = 12 * LARGEST_BYTES;

/** A small file can hold a huge picture, so it counts as this much against its sender. */
const SMALLEST_BYTES = LARGEST_BYTES / 20;

/** Uploads are held in memory. This refuses, before it is read, one that there is no room for. */
@Injectable()
export class UploadBudget implements NestInterceptor {
  private readonly underWay = new Set<{ sender?: string; bytes: number }>();

  intercept(context: ExecutionContext, next: CallHandler): Observable<unknown> {
    const request = requestOf(context);
    if (!request.is('multipart')) return next.handle();
    // It was cut off while its sender was being checked: the parser would wait for it for ever.
    if (request.readableAborted) throw new Refusal('malformed_body');

    const upload = {
      sender: senderOf(request),
      bytes: Number(request.get('Content-Length') ?? LARGEST_BYTES),
    };
    if (upload.bytes > LARGEST_BYTES) throw new Refusal('too_large');

    let [all, own] = [upload.bytes, upload.bytes];
    for (const { sender, bytes } of this.underWay) {
      all += bytes;
      if (sender === upload.sender) own += Math.max(bytes, SMALLEST_BYTES);
    }
    if (own > BYTES_PER_SENDER || all > BYTES_PER_SERVER) {
      throw new Refusal('rate_limited');
    }
    this.underWay.add(upload);
    return next.handle().pipe(
      catchError((error: unknown) => {
        // A phone that loses its network mid-way is no fault of the server's.
        throw request.readableAborted ? new Refusal('malformed_body') : error;
      }),
      finalize(() => this.underWay.delete(upload)),
    );
  }
}
